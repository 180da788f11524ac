import type { StoreApi } from 'zustand/vanilla';
import { type AutoTimingStatus, createAutoTimingStore } from '../heart-rate/autoTimingStore';
import { createHeartRateRecorder, type HeartRateRecorder } from '../heart-rate/heartRateRecorder';
import { startStrapNotice } from '../heart-rate/strapNotice';
import { createStrapStore, type StrapStatus } from '../heart-rate/strapStore';
import type { UserContext } from '../userContext';
import { startFallbackCues } from './fallbackCues';
import { createSoundStore, type SoundStatus } from './soundStore';
import { type RoundPeakStatus, startTimerHeartRate } from './timerHeartRate';
import { startTimerLockScreen } from './timerLockScreen';
import { createTimerStore, type TimerStatus } from './timerStore';

export interface TimerRuntime {
  autoTimingStore: StoreApi<AutoTimingStatus>;
  heartRateRecorder: HeartRateRecorder;
  roundPeakStore: StoreApi<RoundPeakStatus>;
  soundStore: StoreApi<SoundStatus>;
  strapStore: StoreApi<StrapStatus>;
  timerStore: StoreApi<TimerStatus>;
}

export async function createTimerRuntime(context: UserContext): Promise<TimerRuntime> {
  const strapStore = await createStrapStore(context);
  const heartRateRecorder = createHeartRateRecorder(context, strapStore);
  const soundStore = await createSoundStore(context);
  const timerStore = await createTimerStore(
    context,
    heartRateRecorder,
    soundStore.getState().playCue,
  );
  const stores = { heartRateRecorder, soundStore, strapStore, timerStore };
  startTimerLockScreen(context, timerStore);
  startFallbackCues(context, timerStore, soundStore);
  startStrapNotice(context, strapStore);
  return {
    ...stores,
    roundPeakStore: await startTimerHeartRate({ ...context, ...stores }),
    autoTimingStore: await createAutoTimingStore({ ...context, ...stores }),
  };
}
