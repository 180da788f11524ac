import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { IntervalPlan, Route } from '@/types/records';

export const routes = sqliteTable('routes', {
  id: text().primaryKey(),
  segments: text({ mode: 'json' }).$type<Route['segments']>().notNull(),
});

export const intervalPlans = sqliteTable('interval_plans', {
  id: text().primaryKey(),
  name: text().notNull(),
  warmUpSec: integer().notNull(),
  repeatCount: integer().notNull(),
  effort: text({ mode: 'json' }).$type<IntervalPlan['effort']>().notNull(),
  recovery: text({ mode: 'json' }).$type<IntervalPlan['recovery']>().notNull(),
  coolDownSec: integer().notNull(),
});

/** The unfiltered points of the recording in progress. They stay on this device. */
export const recordingPoints = sqliteTable('recording_points', {
  offsetSec: real().primaryKey(),
  lat: real().notNull(),
  lon: real().notNull(),
  accuracyM: real(),
});
