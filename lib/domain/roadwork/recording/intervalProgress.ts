import type { Cue } from '@/types/services/timer';
import { type IntervalStep, listIntervalSteps } from '../intervalPlan';
import { getDistanceAtM, interpolateTrack, type Track } from '../track';
import { getActiveSec, type Recording } from './recording';

const WARNING_SEC = 10;
const MIN_WARNED_STEP_SEC = 30;

const CUE_BY_STEP_KIND: Record<IntervalStep['kind'], Cue | null> = {
  warm_up: null,
  effort: 'round_start',
  recovery: 'round_end',
  cool_down: 'final_bell',
};

export interface IntervalProgress {
  repeatCount: number;
  stepIndex: number;
  step: IntervalStep;
  nextStep: IntervalStep | null;
  /** In the step's unit. It is negative once the step is overrun. */
  remainingAmount: number;
}

/** Returns null without intervals and after the last step. A timed step runs through an auto-pause, so a recovery can be taken standing. */
export function getIntervalProgress(
  recording: Recording,
  track: Track,
  offsetSec: number,
): IntervalProgress | null {
  if (!recording.intervalSetup) return null;
  const steps = listIntervalSteps(recording.intervalSetup);
  const stepIndex = recording.stepEndOffsetsSec.length;
  const step = steps[stepIndex];
  if (!step) return null;
  const startSec = recording.stepEndOffsetsSec.at(-1) ?? 0;
  const completedAmount =
    step.unit === 'sec'
      ? getActiveSec(recording, startSec, offsetSec)
      : getDistanceAtM(track, offsetSec) - getDistanceAtM(track, startSec);
  return {
    repeatCount: recording.intervalSetup.repeatCount,
    stepIndex,
    step,
    nextStep: steps[stepIndex + 1] ?? null,
    remainingAmount: step.amount - completedAmount,
  };
}

export function endIntervalStep(recording: Recording, offsetSec: number): Recording {
  return { ...recording, stepEndOffsetsSec: [...recording.stepEndOffsetsSec, offsetSec] };
}

/** Ends each overrun step at its exact boundary. Returns `recording` itself when none is overrun. Call it before a pause. */
export function advanceIntervals(recording: Recording, track: Track, offsetSec: number): Recording {
  const progress = getIntervalProgress(recording, track, offsetSec);
  if (!progress || progress.remainingAmount > 0) return recording;
  const { step, remainingAmount } = progress;
  const endSec =
    step.unit === 'sec'
      ? offsetSec + remainingAmount
      : interpolateTrack(track, 'distanceM', getDistanceAtM(track, offsetSec) + remainingAmount)
          ?.offsetSec;
  return advanceIntervals(endIntervalStep(recording, endSec ?? offsetSec), track, offsetSec);
}

/** Returns the cue for a change of progress. After missed steps, only the current step is announced. */
export function getIntervalCue(
  previous: IntervalProgress | null,
  current: IntervalProgress | null,
): Cue | null {
  if (!current) return previous ? 'final_bell' : null;
  const { stepIndex, step, remainingAmount } = current;
  if (previous?.stepIndex !== stepIndex) return CUE_BY_STEP_KIND[step.kind];
  const hasWarning = step.unit === 'sec' && step.amount >= MIN_WARNED_STEP_SEC;
  return hasWarning && previous.remainingAmount > WARNING_SEC && remainingAmount <= WARNING_SEC
    ? 'warning'
    : null;
}
