import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { GymWrite } from '@/types/gym';
import type { PersonalBooking, SessionType } from '@/types/records';

export const personalBookings = sqliteTable(
  'personal_bookings',
  {
    id: text().primaryKey(),
    type: text().$type<SessionType>().notNull(),
    startAt: text().notNull(),
    localDate: text().notNull(),
    reminderMin: text({ mode: 'json' }).$type<number[]>().notNull(),
    venue: text(),
    roundSetup: text({ mode: 'json' }).$type<PersonalBooking['roundSetup']>(),
  },
  (table) => [index('personal_bookings_by_date').on(table.localDate)],
);

/** Responses of the gym routes, kept for use offline. */
export const gymCache = sqliteTable(
  'gym_cache',
  {
    kind: text().notNull(),
    id: text().notNull(),
    fetchedAtMs: integer().notNull(),
    value: text({ mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** Gym writes that the server has not accepted. They never expire. */
export const gymWrites = sqliteTable(
  'gym_writes',
  {
    type: text().$type<GymWrite['type']>().notNull(),
    id: text().notNull(),
    gymId: text().notNull(),
    payload: text({ mode: 'json' }).$type<GymWrite['payload']>().notNull(),
    updatedAt: integer().notNull(),
    syncState: text({ enum: ['pending', 'rejected'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);
