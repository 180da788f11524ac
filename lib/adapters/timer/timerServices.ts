import type { TimerServices } from '@/types/services/timer';
import { createCuePlayer } from './cuePlayer';
import { createCueScheduler } from './cueScheduler';
import { createDeviceScreen } from './deviceScreen';
import { createHeartRateMonitor } from './heartRateMonitor';
import { createLockScreen } from './lockScreen';

export function createTimerServices(): TimerServices {
  return {
    cuePlayer: createCuePlayer(),
    cueScheduler: createCueScheduler(),
    deviceScreen: createDeviceScreen(),
    heartRateMonitor: createHeartRateMonitor(),
    lockScreen: createLockScreen(),
  };
}
