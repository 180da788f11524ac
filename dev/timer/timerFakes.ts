import { createFakeCuePlayer, type FakeCuePlayer } from './cuePlayer.fake';
import { createFakeCueScheduler, type FakeCueScheduler } from './cueScheduler.fake';
import { createFakeDeviceScreen, type FakeDeviceScreen } from './deviceScreen.fake';
import { createFakeHeartRateMonitor, type FakeHeartRateMonitor } from './heartRateMonitor.fake';
import { createFakeLockScreen, type FakeLockScreen } from './lockScreen.fake';

export interface TimerFakes {
  cuePlayer: FakeCuePlayer;
  cueScheduler: FakeCueScheduler;
  deviceScreen: FakeDeviceScreen;
  heartRateMonitor: FakeHeartRateMonitor;
  lockScreen: FakeLockScreen;
}

export function createTimerFakes(): TimerFakes {
  return {
    cuePlayer: createFakeCuePlayer(),
    cueScheduler: createFakeCueScheduler(),
    deviceScreen: createFakeDeviceScreen(),
    heartRateMonitor: createFakeHeartRateMonitor(),
    lockScreen: createFakeLockScreen(),
  };
}
