import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AutoSession } from '@/lib/domain/heart-rate/autoSession';
import type { HeartRateSeries, SessionType, Template } from '@/types/records';

export const heartRateSeries = sqliteTable('heart_rate_series', {
  id: text().primaryKey(),
  bpmBySecond: text({ mode: 'json' }).$type<HeartRateSeries['bpmBySecond']>().notNull(),
});

/** The readings of sessions that are not saved yet. They stay on this device. */
export const heartRateSamples = sqliteTable(
  'heart_rate_samples',
  { sessionId: text().notNull(), offsetSec: integer().notNull(), bpm: integer().notNull() },
  (table) => [primaryKey({ columns: [table.sessionId, table.offsetSec] })],
);

/** Sessions that the strap timed, until the fighter confirms them. They stay on this device. */
export const autoSessions = sqliteTable('auto_sessions', {
  id: text().primaryKey(),
  status: text().$type<AutoSession['status']>().notNull(),
  localDate: text().notNull(),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  lowSinceMs: integer(),
});

export const templates = sqliteTable('templates', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text().$type<SessionType>().notNull(),
  roundCount: integer().notNull(),
  workSec: integer().notNull(),
  restSec: integer().notNull(),
  stations: text({ mode: 'json' }).$type<Template['stations']>(),
});
