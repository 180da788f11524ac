import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatRelativeDate, formatRounds, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { AGENDA_TABLES, readAgenda } from '@/lib/db/gym/agenda';
import { toLocalDate } from '@/lib/domain/common/dates';
import { type DueReminder, isAttendedBy, listDueReminders } from '@/lib/domain/gym/agenda';
import { WEEK_MS } from '@/lib/domain/gym/zonedTime';
import { logError } from '@/lib/logError';
import type { BookingReminder, ReminderPermission } from '@/types/services/gym';
import type { UserContext } from '../userContext';

const SCHEDULING_WINDOW_MS = 8 * WEEK_MS;

export interface ReminderStatus {
  /** Null until the system has answered. */
  permission: ReminderPermission | null;
  /** Never rejects. */
  requestPermission(): Promise<void>;
}

/** Keeps the phone's notifications equal to the user's nearest reminders, and removes them at sign-out. */
export function createReminderStore({
  userId,
  database,
  services: { reminderScheduler, clock, appHost },
  addCleanup,
}: UserContext): StoreApi<ReminderStatus> {
  const enqueueTask = createTaskQueue();
  const requestUpdate = (): Promise<void> => enqueueTask(updateReminders).catch(logError);
  let scheduledJson = '';
  const store = createStore<ReminderStatus>(() => ({
    permission: null,
    requestPermission: () => reminderScheduler.requestPermission().then(requestUpdate, logError),
  }));

  async function listReminders(): Promise<BookingReminder[]> {
    const rangeMs = { min: clock.now(), max: clock.now() + SCHEDULING_WINDOW_MS };
    const entries = await database.read((db) => readAgenda(db, userId, rangeMs));
    const ownEntries = entries.filter((entry) => isAttendedBy(entry, userId));
    return listDueReminders(ownEntries, clock.now()).map(formatReminder);
  }

  async function updateReminders(): Promise<void> {
    const permission = await reminderScheduler.getPermission();
    store.setState({ permission });
    const reminders = permission === 'granted' ? await listReminders() : [];
    if (JSON.stringify(reminders) === scheduledJson) return;
    await reminderScheduler.replaceReminders(reminders);
    scheduledJson = JSON.stringify(reminders);
  }

  addCleanup(() => enqueueTask(() => reminderScheduler.replaceReminders([])));
  addCleanup(
    database.subscribeToCommits((wasWritten) => {
      if (AGENDA_TABLES.some(wasWritten)) void requestUpdate();
    }),
  );
  addCleanup(
    appHost.subscribeToVisibility((isForeground) => {
      if (isForeground) void requestUpdate();
    }),
  );
  void requestUpdate();
  return store;
}

function formatReminder({ entry, dueAtMs }: DueReminder): BookingReminder {
  return {
    id: `${entry.id}-${dueAtMs}`,
    dueAtMs,
    title: getText('gym.reminders.title', {
      type: getText(`common.sessionTypes.${entry.type}`),
      time: formatTime(entry.startAt),
    }),
    body: joinDetails(
      formatRelativeDate(entry.localDate, toLocalDate(dueAtMs)),
      entry.venue,
      entry.roundSetup && formatRounds(entry.roundSetup),
    ),
  };
}
