import type { UseQueryResult } from '@tanstack/react-query';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useStore } from 'zustand';
import { getText } from '@/i18n/getText';
import { AGENDA_TABLES, readAgenda } from '@/lib/db/gym/agenda';
import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';
import type { AgendaEntry } from '@/lib/domain/gym/agenda';
import { cancelOccurrence, type EditScope, type Occurrence } from '@/lib/domain/gym/bookings';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useToday } from '../runtime/useClock';
import { useUserRuntime } from '../runtime/useRuntime';
import { useShowToast } from '../ui/useShowToast';

const UPCOMING_DAY_COUNT = 30;

/** Lists the gym's and the user's own bookings from `startDate` to `endDate`, inclusive. */
export function useAgenda(startDate: LocalDate, endDate: LocalDate): UseQueryResult<AgendaEntry[]> {
  const { userId } = useUserRuntime();
  const rangeMs = { min: +parseISO(startDate), max: +endOfDay(parseISO(endDate)) };
  return useDatabaseQuery({
    queryKey: ['agenda', rangeMs],
    tables: AGENDA_TABLES,
    read: (db) => readAgenda(db, userId, rangeMs),
    keepsPreviousData: true,
  });
}

/** Lists the bookings from the start of today. The list is empty while it loads. */
export function useUpcomingAgenda(): AgendaEntry[] {
  const today = useToday();
  return useAgenda(today, addLocalDays(today, UPCOMING_DAY_COUNT)).data ?? [];
}

/** Returns the permission request while it is unanswered and one of `entries` has a reminder. */
export function useReminderPrompt(entries: AgendaEntry[]): (() => Promise<void>) | null {
  const { permission, requestPermission } = useStore(useUserRuntime().reminderStore);
  const hasReminder = entries.some((entry) => entry.reminderMin.length > 0);
  return permission === 'undetermined' && hasReminder ? requestPermission : null;
}

/** Returns a function that cancels a gym booking and offers Undo. */
export function useCancelBooking(): (occurrence: Occurrence, scope: EditScope) => Promise<void> {
  const { gymWriter } = useUserRuntime();
  const showToast = useShowToast();
  return async (occurrence, scope) => {
    await gymWriter.saveBookings([cancelOccurrence(occurrence, scope)]);
    showToast({
      message: getText('gym.bookings.cancelled'),
      action: {
        label: getText('common.undo'),
        onPress: () => gymWriter.saveBookings([occurrence.booking]),
      },
    });
  };
}
