import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { Booking } from '@/types/gym';
import type { PersonalBooking } from '@/types/records';
import { type LocalDate, toInstant, toLocalDate } from '../common/dates';
import { addWeeksInZone } from './zonedTime';

export const DEFAULT_DURATION_MIN = 60;
export const EDIT_SCOPES = ['single', 'following'] as const;

const DEFAULT_REMINDER_MIN = 60;
const DEFAULT_START_HOUR = 18;

/** Whether a change applies to one week, or to that week and every later one. */
export type EditScope = (typeof EDIT_SCOPES)[number];

/** One week of a booking. */
export interface Occurrence {
  booking: Booking;
  weekIndex: number;
}

type RequiredFields = Pick<Booking, 'id' | 'type' | 'startAt'>;

/** Completes `fields` as a single session. The queue sets `updatedAt`. */
export function buildBooking(
  fields: RequiredFields & Pick<Booking, 'coachId'> & Partial<Booking>,
): Booking {
  return {
    durationMin: DEFAULT_DURATION_MIN,
    venue: null,
    roundSetup: null,
    fighterIds: [],
    reminderMin: [DEFAULT_REMINDER_MIN],
    weekCount: 1,
    skippedWeeks: [],
    status: 'scheduled',
    updatedAt: 0,
    ...fields,
  };
}

export function buildPersonalBooking(
  fields: RequiredFields & Partial<PersonalBooking>,
): PersonalBooking {
  return {
    localDate: toLocalDate(Date.parse(fields.startAt)),
    venue: null,
    roundSetup: null,
    reminderMin: [DEFAULT_REMINDER_MIN],
    ...fields,
  };
}

/** Returns 18:00 on `localDate`, or the next full hour once today's has passed. */
export function getDefaultStartAt(
  nowMs: number,
  localDate: LocalDate = toLocalDate(nowMs),
): string {
  const evening = setHours(parseISO(localDate), DEFAULT_START_HOUR);
  const hasPassedToday = localDate === toLocalDate(nowMs) && +evening <= nowMs;
  return toInstant(hasPassedToday ? addHours(startOfHour(nowMs), 1) : evening);
}

export function isWeekly(booking: Booking): boolean {
  return booking.weekCount !== 1;
}

/** A booking that is already weekly keeps its last week. */
export function setWeekly(booking: Booking, repeatsWeekly: boolean): Booking {
  if (repeatsWeekly === isWeekly(booking)) return booking;
  return { ...booking, weekCount: repeatsWeekly ? null : 1, skippedWeeks: [] };
}

export function cancelOccurrence({ booking, weekIndex }: Occurrence, scope: EditScope): Booking {
  if (coversWholeBooking({ booking, weekIndex }, scope)) return { ...booking, status: 'cancelled' };
  if (scope === 'following') return { ...booking, weekCount: weekIndex };
  return { ...booking, skippedWeeks: [...booking.skippedWeeks, weekIndex] };
}

/** Returns the booking from week `weekIndex` on, with that week as its first. */
export function getRemainingWeeks({ booking, weekIndex }: Occurrence, timeZone: string): Booking {
  return {
    ...booking,
    startAt: toInstant(addWeeksInZone(Date.parse(booking.startAt), weekIndex, timeZone)),
    weekCount: booking.weekCount === null ? null : booking.weekCount - weekIndex,
    skippedWeeks: booking.skippedWeeks
      .map((index) => index - weekIndex)
      .filter((index) => index > 0),
  };
}

/** Returns the bookings to save. Unless `scope` covers the whole booking, `edited` becomes a new one. */
export function editOccurrence(
  occurrence: Occurrence,
  scope: EditScope,
  edited: Booking,
  newId: string,
): Booking[] {
  if (coversWholeBooking(occurrence, scope)) return [edited];
  const replacement = scope === 'single' ? { ...edited, weekCount: 1, skippedWeeks: [] } : edited;
  return [cancelOccurrence(occurrence, scope), { ...replacement, id: newId }];
}

function coversWholeBooking({ booking, weekIndex }: Occurrence, scope: EditScope): boolean {
  return !isWeekly(booking) || (scope === 'following' && weekIndex === 0);
}
