import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Profile } from '@/types/records';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  name: text().notNull(),
  role: text().$type<Profile['role']>().notNull(),
  dob: text().notNull(),
  sex: text().$type<Profile['sex']>(),
  heightCm: real(),
  maxHr: integer().notNull(),
  restingHr: integer(),
  weightUnit: text().$type<Profile['weightUnit']>().notNull(),
  distanceUnit: text().$type<Profile['distanceUnit']>().notNull(),
});
