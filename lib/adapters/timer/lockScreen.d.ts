import type { LockScreen } from '@/types/services/timer';

/** A Live Activity and a notification on iOS; a foreground-service notification on Android. */
export function createLockScreen(): LockScreen;
