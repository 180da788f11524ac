import type { Booking, CurrentGym } from '@/types/gym';
import type { PersonalBooking } from '@/types/records';
import { toInstant, toLocalDate } from '../common/dates';
import { isInRange, type Range } from '../common/numbers';
import { DEFAULT_DURATION_MIN, type Occurrence } from './bookings';
import { addWeeksInZone, WEEK_MS } from './zonedTime';

// iOS holds 64 pending notifications, and the timer needs 40 of them.
const MAX_REMINDER_COUNT = 20;

/** One session on the calendar: a personal booking, or one week of a gym booking. */
export interface AgendaEntry extends PersonalBooking {
  isCancelled: boolean;
  /** Null for a personal booking. */
  occurrence: Occurrence | null;
}

export interface DueReminder {
  entry: AgendaEntry;
  dueAtMs: number;
}

/** Lists `personalBookings` with the gym's sessions that start within `rangeMs`, by start time. */
export function listAgenda(
  current: CurrentGym | null,
  personalBookings: PersonalBooking[],
  rangeMs: Range,
): AgendaEntry[] {
  return [
    ...(current?.bookings.flatMap((booking) =>
      expandBooking(booking, current.gym.timeZone, rangeMs),
    ) ?? []),
    ...personalBookings.map((booking) => ({ ...booking, isCancelled: false, occurrence: null })),
  ].sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

/** Reports whether `userId` attends the session, as a fighter or as the coach who booked it. */
export function isAttendedBy({ occurrence }: AgendaEntry, userId: string): boolean {
  if (!occurrence) return true;
  const { coachId, fighterIds } = occurrence.booking;
  return coachId === userId || fighterIds.includes(userId);
}

export function getBookingStatus(
  entry: AgendaEntry,
  nowMs: number,
): 'scheduled' | 'cancelled' | 'done' {
  if (entry.isCancelled) return 'cancelled';
  const durationMin = entry.occurrence?.booking.durationMin ?? DEFAULT_DURATION_MIN;
  return nowMs < Date.parse(entry.startAt) + durationMin * 60_000 ? 'scheduled' : 'done';
}

/** Lists the nearest reminders that are due after `nowMs`. */
export function listDueReminders(entries: AgendaEntry[], nowMs: number): DueReminder[] {
  return entries
    .filter((entry) => !entry.isCancelled)
    .flatMap((entry) =>
      entry.reminderMin.map((leadMin) => ({
        entry,
        dueAtMs: Date.parse(entry.startAt) - leadMin * 60_000,
      })),
    )
    .filter(({ dueAtMs }) => dueAtMs > nowMs)
    .sort((first, second) => first.dueAtMs - second.dueAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}

/** A cancelled booking shows only its first week. */
function expandBooking(booking: Booking, timeZone: string, rangeMs: Range): AgendaEntry[] {
  const { id, type, venue, roundSetup, reminderMin, skippedWeeks } = booking;
  const isCancelled = booking.status === 'cancelled';
  const firstStartMs = Date.parse(booking.startAt);
  const weekCount = isCancelled ? 1 : (booking.weekCount ?? Infinity);
  const firstIndex = Math.max(0, Math.floor((rangeMs.min - firstStartMs) / WEEK_MS));
  const lastIndex = Math.min(weekCount - 1, Math.ceil((rangeMs.max - firstStartMs) / WEEK_MS));
  const entries: AgendaEntry[] = [];
  for (let weekIndex = firstIndex; weekIndex <= lastIndex; weekIndex++) {
    const startMs = addWeeksInZone(firstStartMs, weekIndex, timeZone);
    if (!isInRange(startMs, rangeMs)) continue;
    entries.push({
      id: `${id}-${weekIndex}`,
      type,
      venue,
      roundSetup,
      reminderMin,
      startAt: toInstant(startMs),
      localDate: toLocalDate(startMs),
      isCancelled: isCancelled || skippedWeeks.includes(weekIndex),
      occurrence: { booking, weekIndex },
    });
  }
  return entries;
}
