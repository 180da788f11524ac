import { getElapsedMs, isRunPaused, type TimerRun } from './timerRun';

export const WARNING_MS = 10_000;

export type PhaseKind = 'preparation' | 'work' | 'rest';

export interface Phase {
  index: number;
  kind: PhaseKind;
  /** A rest belongs to the round before it, and the preparation to round 0. */
  roundIndex: number;
  startMs: number;
  endMs: number;
}

export interface TimerState {
  phase: Phase;
  elapsedMs: number;
  phaseRemainingSec: number;
  totalRemainingSec: number;
  isWarning: boolean;
  isPaused: boolean;
  isFinished: boolean;
}

/** Lists the phases in order. A phase that was planned with no duration is omitted. */
export function buildSchedule({ plan, skippedDurationsMs }: TimerRun): Phase[] {
  const phases: Phase[] = [];
  const addPhase = (kind: PhaseKind, roundIndex: number, plannedSec: number): void => {
    if (plannedSec === 0) return;
    const index = phases.length;
    const startMs = phases.at(-1)?.endMs ?? 0;
    phases.push({
      index,
      kind,
      roundIndex,
      startMs,
      endMs: startMs + (skippedDurationsMs[index] ?? plannedSec * 1000),
    });
  };
  addPhase('preparation', 0, plan.preparationSec);
  for (const round of plan.rounds) {
    addPhase('work', round.index, round.workSec);
    addPhase('rest', round.index, round.restSec);
  }
  return phases;
}

export function getTimerState(
  run: TimerRun,
  nowMs: number,
  schedule: Phase[] = buildSchedule(run),
): TimerState {
  const lastPhase = schedule.at(-1);
  if (!lastPhase) throw new Error(`plan.rounds must not be empty, sessionId=${run.sessionId}`);
  const elapsedMs = Math.min(getElapsedMs(run, nowMs), lastPhase.endMs);
  const phase = schedule.find(({ endMs }) => elapsedMs < endMs) ?? lastPhase;
  return {
    phase,
    elapsedMs,
    phaseRemainingSec: Math.ceil((phase.endMs - elapsedMs) / 1000),
    totalRemainingSec: Math.ceil(
      (lastPhase.endMs - (phase.kind === 'preparation' ? phase.endMs : elapsedMs)) / 1000,
    ),
    isWarning: phase.kind === 'work' && phase.endMs - elapsedMs <= WARNING_MS,
    isPaused: isRunPaused(run),
    isFinished: elapsedMs >= lastPhase.endMs,
  };
}

/** Ends the current phase at its last whole second, so that heart-rate samples stay aligned with the saved rounds. */
export function skipPhase(run: TimerRun, nowMs: number): TimerRun {
  const { phase, elapsedMs } = getTimerState(run, nowMs);
  const durationMs = Math.floor((elapsedMs - phase.startMs) / 1000) * 1000;
  return {
    ...run,
    skippedDurationsMs: { ...run.skippedDurationsMs, [phase.index]: durationMs },
  };
}

/** Returns the completed share of a round's work, from 0 to 1. */
export function getRoundFraction({ phase, elapsedMs }: TimerState, roundIndex: number): number {
  if (phase.kind === 'preparation' || roundIndex > phase.roundIndex) return 0;
  if (phase.kind === 'rest' || roundIndex < phase.roundIndex) return 1;
  return (elapsedMs - phase.startMs) / (phase.endMs - phase.startMs);
}
