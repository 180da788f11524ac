import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import type { ScheduledCue } from '@/types/services/timer';

export async function listPendingIds(): Promise<string[]> {
  return (await getAllScheduledNotificationsAsync()).map((request) => request.identifier);
}

export async function scheduleCue(
  id: string,
  { cue, dueAtMs, title }: ScheduledCue,
): Promise<void> {
  if (!(await getPermissionsAsync()).granted) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, sound: `${cue}.wav` },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: dueAtMs },
  });
}

export function cancelNotification(id: string): Promise<void> {
  return cancelScheduledNotificationAsync(id);
}
