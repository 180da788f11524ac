import { openSettings } from 'expo-linking';
import {
  dismissNotificationAsync,
  getPermissionsAsync,
  PermissionStatus,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import { DARK_COLORS } from '@/constants/colors';
import { getText } from '@/i18n/getText';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { logError } from '@/lib/logError';
import type { LockScreen, LockScreenContent } from '@/types/services/timer';
import { renderLiveActivity } from './liveActivityLayout';
import { requestNotificationPermission } from './notificationPermission';

const NOTIFICATION_ID = 'activity';
/** More do not fit the banner, and ActivityKit refuses a state over 4 KB. */
const MAX_SEGMENT_COUNT = 30;
/** Roadwork computes the end of one countdown again for each update. */
const COUNTDOWN_TOLERANCE_MS = 1000;

export function createLockScreen(): LockScreen {
  const enqueueTask = createTaskQueue();
  const activityFactory = createLiveActivity('TrainingActivity', renderLiveActivity);
  let currentContent: LockScreenContent | null = null;

  async function updateLiveActivity(content: LockScreenContent): Promise<void> {
    const props = {
      ...content,
      segments: content.segments.length <= MAX_SEGMENT_COUNT ? content.segments : [],
      tintColor: DARK_COLORS.green,
      totalEndMs: content.segments.at(-1)?.endMs ?? null,
      totalLabel: getText('timer.lockScreen.totalLeft'),
    };
    const staleDate = content.clock?.endMs ? new Date(content.clock.endMs) : undefined;
    const [instance] = activityFactory.getInstances();
    if (instance) await instance.update(props, staleDate);
    else if (AppState.currentState !== 'background')
      activityFactory.start(props, undefined, staleDate);
  }

  function showActivity(content: LockScreenContent): Promise<void> {
    const isNewCountdown = hasNewCountdown(currentContent, content);
    currentContent = content;
    return enqueueTask(async () => {
      // start() throws when Live Activities are disabled. The notification does not depend on it.
      await updateLiveActivity(content).catch(logError);
      if (!(await getPermissionsAsync()).granted) return;
      await scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: {
          title: content.title,
          body: content.detail,
          sound: false,
          // Only a new countdown lights the screen.
          interruptionLevel: isNewCountdown ? 'active' : 'passive',
        },
        trigger: null,
      });
    });
  }

  function hideActivity(): Promise<void> {
    currentContent = null;
    return enqueueTask(async () => {
      await dismissNotificationAsync(NOTIFICATION_ID);
      await Promise.all(
        activityFactory.getInstances().map((instance) => instance.end('immediate')),
      );
    });
  }

  // iOS drops a notification posted in the foreground, and can drop a background Live Activity update.
  AppState.addEventListener('change', (state) => {
    if (currentContent && state !== 'inactive') showActivity(currentContent).catch(logError);
  });
  // Ends the activity of a process that was killed.
  hideActivity().catch(logError);

  return {
    requestPermission: requestNotificationPermission,
    showActivity,
    hideActivity,
    // The bluetooth-central background mode keeps the connection without a notification.
    setStrapNotice: () => Promise.resolve(),
    listRestrictions: async () =>
      (await getPermissionsAsync()).status === PermissionStatus.DENIED ? ['notifications'] : [],
    openRestrictionSettings: () => openSettings(),
  };
}

function hasNewCountdown(
  previous: LockScreenContent | null,
  { clock }: LockScreenContent,
): boolean {
  if (!clock?.endMs) return false;
  return Math.abs(clock.endMs - (previous?.clock?.endMs ?? 0)) > COUNTDOWN_TOLERANCE_MS;
}
