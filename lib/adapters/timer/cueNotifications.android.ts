import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';
import { getText } from '@/i18n/getText';
import type { ScheduledCue } from '@/types/services/timer';
import { escapeHtml, NOTIFICATION_STYLE } from './androidNotification';

const DISMISS_AFTER_MS = 30_000;

export function listPendingIds(): Promise<string[]> {
  return notifee.getTriggerNotificationIds();
}

/** Does nothing without the exact-alarm permission, because an inexact alarm can be minutes late. */
export async function scheduleCue(
  id: string,
  { cue, dueAtMs, title }: ScheduledCue,
): Promise<void> {
  const settings = await notifee.getNotificationSettings();
  if (settings.android.alarm === AndroidNotificationSetting.DISABLED) return;
  // A channel's sound is immutable, so each cue has its own channel.
  const channelId = await notifee.createChannel({
    id: `cue-${cue}`,
    name: getText(`timer.cues.${cue}`),
    importance: AndroidImportance.HIGH,
    sound: cue,
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeHtml(title),
      android: { ...NOTIFICATION_STYLE, channelId, timeoutAfter: DISMISS_AFTER_MS },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: dueAtMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}

export function cancelNotification(id: string): Promise<void> {
  return notifee.cancelTriggerNotification(id);
}
