import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  type Notification,
  type NotificationBehavior,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { getText } from '@/i18n/getText';
import type { BookingReminder, ReminderPermission, ReminderScheduler } from '@/types/services/gym';

// Notifications without this prefix belong to the timer.
const ID_PREFIX = 'booking-';
const CHANNEL_ID = 'bookings';

/** Also installs the app's only foreground notification handler. */
export function createReminderScheduler(): ReminderScheduler {
  setNotificationHandler({ handleNotification: getForegroundBehavior });
  return { getPermission, requestPermission, replaceReminders };
}

async function getForegroundBehavior({ request }: Notification): Promise<NotificationBehavior> {
  const isBooking = request.identifier.startsWith(ID_PREFIX);
  return {
    shouldShowBanner: isBooking,
    shouldShowList: isBooking,
    shouldPlaySound: isBooking,
    shouldSetBadge: false,
  };
}

// Android 13 reports the status "denied" before the first request, so canAskAgain decides.
async function getPermission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<void> {
  // Android 13 shows no prompt until the app has a channel.
  await createChannel();
  await requestPermissionsAsync();
}

async function replaceReminders(reminders: BookingReminder[]): Promise<void> {
  const currentIds = new Set(reminders.map(({ id }) => ID_PREFIX + id));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ID_PREFIX) && !currentIds.has(identifier))
      await cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length > 0) await createChannel();
  for (const { id, dueAtMs, title, body } of reminders) {
    await scheduleNotificationAsync({
      identifier: ID_PREFIX + id,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: dueAtMs, channelId: CHANNEL_ID },
    });
  }
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: getText('gym.reminders.channel'),
    importance: AndroidImportance.HIGH,
  });
}
