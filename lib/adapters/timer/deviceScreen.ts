import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { logError } from '@/lib/logError';
import type { DeviceScreen, Orientation } from '@/types/services/timer';

const KEEP_AWAKE_TAG = 'activity';
// Android's own threshold, from which it ignores orientation locks.
const TABLET_MIN_SHORT_SIDE = 600;

const LOCK_BY_ORIENTATION: Record<Orientation, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  any: OrientationLock.DEFAULT,
};

function setOrientation(orientation: Orientation): Promise<void> {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  return lockAsync(LOCK_BY_ORIENTATION[isTablet ? 'any' : orientation]);
}

export function createDeviceScreen(): DeviceScreen {
  setOrientation('portrait').catch(logError);
  return {
    setOrientation,
    setKeepAwake: (isAwake) =>
      isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
