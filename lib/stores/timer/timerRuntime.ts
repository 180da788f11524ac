import type { StoreApi } from 'zustand/vanilla';
import type { UserContext } from '../userContext';
import { createTimerStore, type TimerStatus } from './timerStore';

export interface TimerRuntime {
  timerStore: StoreApi<TimerStatus>;
}

export async function createTimerRuntime(context: UserContext): Promise<TimerRuntime> {
  return { timerStore: await createTimerStore(context) };
}
