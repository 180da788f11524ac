import type { StoreApi } from 'zustand/vanilla';
import type { TimerStatus } from './timerStore';

/** Calls `listener` now, and when a run starts, pauses, resumes, changes phase, finishes or is cleared. */
export function subscribeToPhases(
  timerStore: StoreApi<TimerStatus>,
  listener: (status: TimerStatus) => void,
): void {
  timerStore.subscribe((status, { state: previous }) => {
    const { state } = status;
    if (state?.phase !== previous?.phase || state?.isFinished !== previous?.isFinished)
      listener(status);
  });
  listener(timerStore.getState());
}
