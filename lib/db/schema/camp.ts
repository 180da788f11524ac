import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Camp, Readiness } from '@/types/records';

export const weighIns = sqliteTable(
  'weigh_ins',
  {
    id: text().primaryKey(),
    measuredAt: text().notNull(),
    localDate: text().notNull(),
    kg: real().notNull(),
  },
  (table) => [index('weigh_ins_by_date').on(table.localDate, table.measuredAt, table.id)],
);

export const camps = sqliteTable('camps', {
  id: text().primaryKey(),
  opponent: text(),
  startDate: text().notNull(),
  weighInDate: text().notNull(),
  fightDate: text().notNull(),
  targetKg: real().notNull(),
  startKg: real().notNull(),
  weightClassId: text(),
  phases: text({ mode: 'json' }).$type<Camp['phases']>().notNull(),
  officialKg: real(),
  result: text().$type<Camp['result']>(),
});

export const readinessDays = sqliteTable('readiness_days', {
  id: text().primaryKey(),
  localDate: text().notNull(),
  score: integer(),
  sleepMin: integer(),
  sleepSource: text().$type<Readiness['sleepSource']>(),
  restingHr: integer(),
  restingHrSource: text().$type<Readiness['restingHrSource']>(),
  hrvMs: real(),
  hrvMetric: text().$type<Readiness['hrvMetric']>(),
  hrvSource: text().$type<Readiness['hrvSource']>(),
});
