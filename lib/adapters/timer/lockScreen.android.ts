import { getPermissionsAsync, PermissionStatus } from 'expo-notifications';
import { AppState } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { getText } from '@/i18n/getText';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { logError } from '@/lib/logError';
import type { LockScreen, LockScreenContent, SystemRestriction } from '@/types/services/timer';
import { escapeHtml, NOTIFICATION_STYLE } from './androidNotification';
import { requestNotificationPermission } from './notificationPermission';

const NOTIFICATION_ID = 'activity';

/** The activity and the strap share one notification, because the library has one foreground service. */
export function createLockScreen(): LockScreen {
  const enqueueTask = createTaskQueue();
  let activity: LockScreenContent | null = null;
  let strapNotice: Parameters<LockScreen['setStrapNotice']>[0] = null;
  let isServiceRunning = false;
  let finishServiceTask: (() => void) | undefined;

  // JavaScript timers run in the background while this task is pending.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishServiceTask = resolve)));
  // The library requires a handler. A press only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  function listServiceTypes(): AndroidForegroundServiceType[] {
    const types = [];
    if (activity?.playsCues)
      types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK);
    if (strapNotice)
      types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE);
    return types;
  }

  async function updateNotification(): Promise<void> {
    const foregroundServiceTypes = listServiceTypes();
    const needsService = foregroundServiceTypes.length > 0;
    const content = activity ?? strapNotice;
    const chronometer = getChronometer(activity?.clock);
    if (isServiceRunning && !needsService) {
      await notifee.stopForegroundService();
      finishServiceTask?.();
    }
    isServiceRunning = needsService;
    if (!content) return notifee.cancelNotification(NOTIFICATION_ID);
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: escapeHtml(content.title),
      body: escapeHtml(content.detail),
      android: {
        ...NOTIFICATION_STYLE,
        ...chronometer,
        ...(needsService && { asForegroundService: true, foregroundServiceTypes }),
        channelId: await createSoundlessChannel(),
        ongoing: true,
        onlyAlertOnce: true,
        autoCancel: false,
      },
    });
  }

  // Android refuses to start the service for a strap that connects in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') enqueueTask(updateNotification).catch(logError);
  });
  // Removes the notification of a process that was killed.
  enqueueTask(updateNotification).catch(logError);

  return {
    requestPermission: requestNotificationPermission,
    showActivity(content) {
      activity = content;
      return enqueueTask(updateNotification);
    },
    hideActivity() {
      activity = null;
      return enqueueTask(updateNotification);
    },
    setStrapNotice(notice) {
      strapNotice = notice;
      return enqueueTask(updateNotification);
    },
    listRestrictions,
    openRestrictionSettings,
  };
}

function createSoundlessChannel(): Promise<string> {
  return notifee.createChannel({
    id: 'activity',
    name: getText('timer.lockScreen.channel'),
    // The lock screen hides a lower importance by default.
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
  });
}

function getChronometer(clock: LockScreenContent['clock'] | undefined): NotificationAndroid {
  if (!clock) return {};
  return {
    showChronometer: true,
    chronometerDirection: clock.endMs === null ? 'up' : 'down',
    timestamp: clock.endMs ?? clock.startMs,
  };
}

async function listRestrictions(): Promise<SystemRestriction[]> {
  const restrictions: SystemRestriction[] = [];
  const settings = await notifee.getNotificationSettings();
  if ((await getPermissionsAsync()).status === PermissionStatus.DENIED)
    restrictions.push('notifications');
  if (settings.android.alarm === AndroidNotificationSetting.DISABLED) restrictions.push('alarms');
  if (await notifee.isBatteryOptimizationEnabled()) restrictions.push('battery');
  return restrictions;
}

async function openRestrictionSettings(restriction: SystemRestriction): Promise<void> {
  if (restriction === 'notifications') return notifee.openNotificationSettings();
  if (restriction === 'alarms') return notifee.openAlarmPermissionSettings();
  const hasVendorSettings = Boolean((await notifee.getPowerManagerInfo()).activity);
  return hasVendorSettings
    ? notifee.openPowerManagerSettings()
    : notifee.openBatteryOptimizationSettings();
}
