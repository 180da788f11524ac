import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HeartRateSeries, SessionType, Template } from '@/types/records';

export const heartRateSeries = sqliteTable('heart_rate_series', {
  id: text().primaryKey(),
  bpmBySecond: text({ mode: 'json' }).$type<HeartRateSeries['bpmBySecond']>().notNull(),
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
