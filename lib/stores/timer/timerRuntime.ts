import type { StoreApi } from 'zustand/vanilla';
import { createHeartRateRecorder, type HeartRateRecorder } from '../heart-rate/heartRateRecorder';
import { createStrapStore, type StrapStatus } from '../heart-rate/strapStore';
import type { UserContext } from '../userContext';
import { createTimerStore, type TimerStatus } from './timerStore';

export interface TimerRuntime {
  heartRateRecorder: HeartRateRecorder;
  strapStore: StoreApi<StrapStatus>;
  timerStore: StoreApi<TimerStatus>;
}

export async function createTimerRuntime(context: UserContext): Promise<TimerRuntime> {
  const strapStore = await createStrapStore(context);
  const heartRateRecorder = createHeartRateRecorder(context, strapStore);
  return { heartRateRecorder, strapStore, timerStore: await createTimerStore(context) };
}
