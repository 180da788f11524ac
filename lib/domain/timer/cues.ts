import type { Cue } from '@/types/services/timer';
import { type PhaseKind, type TimerState, WARNING_MS } from './timerState';

/** A later cue would mislead the fighter, so it is not played. */
export const MAX_CUE_DELAY_MS = 2000;

/** An upper bound for the sound file of any cue. */
export const MAX_CUE_DURATION_MS = 4000;

const CUE_BY_PHASE: Record<PhaseKind, Cue | null> = {
  preparation: null,
  work: 'round_start',
  rest: 'round_end',
};

/**
 * Returns the cue for the change from `previous` to `current`, or null.
 * `elapsedMs` is not capped at the end of the schedule.
 */
export function getDueCue(
  previous: TimerState | null,
  current: TimerState,
  elapsedMs: number,
): Cue | null {
  const { phase } = current;
  const selectDueCue = (cue: Cue | null, dueMs: number): Cue | null =>
    elapsedMs - dueMs <= MAX_CUE_DELAY_MS ? cue : null;

  if (current.isFinished)
    return previous?.isFinished ? null : selectDueCue('final_bell', phase.endMs);
  // A phase that begins during a pause, after a skip, gets its bell on resume.
  if (current.isPaused) return null;
  if (previous?.phase.index !== phase.index || previous.isPaused)
    return selectDueCue(CUE_BY_PHASE[phase.kind], phase.startMs);
  if (current.isWarning && !previous.isWarning)
    return selectDueCue('warning', phase.endMs - WARNING_MS);
  return null;
}
