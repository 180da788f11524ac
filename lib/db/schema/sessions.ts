import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Round, Session, SessionType } from '@/types/records';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    type: text().$type<SessionType>().notNull(),
    startAt: text().notNull(),
    localDate: text().notNull(),
    durationSec: integer().notNull(),
    rpe: integer(),
    notes: text().notNull(),
    source: text().$type<Session['source']>().notNull(),
    rounds: text({ mode: 'json' }).$type<Round[]>().notNull(),
    sparringPartner: text(),
    avgHr: integer(),
    peakHr: integer(),
    maxHr: integer(),
    templateId: text(),
    mode: text().$type<Session['mode']>(),
    distanceM: real(),
    intervals: text({ mode: 'json' }).$type<Session['intervals']>(),
  },
  (table) => [
    index('sessions_by_date').on(table.localDate, table.startAt, table.id),
    index('sessions_by_type').on(table.type, table.localDate, table.startAt, table.id),
  ],
);
