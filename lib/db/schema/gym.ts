import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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
  (table) => [index('personal_bookings_by_start').on(table.startAt)],
);
