import type { Round, SessionType } from '@/types/records';
import { type LocalDate, toLocalDate } from '../common/dates';
import { sumBy } from '../common/numbers';

export interface TimerPlan {
  type: SessionType;
  /** The name of the template that the plan came from. */
  name?: string;
  rounds: Round[];
  /** The rounds per lap of a circuit. */
  stationCount?: number;
  preparationSec: number;
  templateId: string | null;
}

/** Everything that is stored about a started timer. Its state is derived from this and the time. */
export interface TimerRun {
  sessionId: string;
  plan: TimerPlan;
  startedAtMs: number;
  localDate: LocalDate;
  /** `endMs` is null while the timer is paused. */
  pauses: { startMs: number; endMs: number | null }[];
  /** The shortened duration of each skipped phase, by phase index. */
  skippedDurationsMs: Record<number, number>;
}

export function createTimerRun(sessionId: string, plan: TimerPlan, nowMs: number): TimerRun {
  const localDate = toLocalDate(nowMs + plan.preparationSec * 1000);
  return { sessionId, plan, startedAtMs: nowMs, localDate, pauses: [], skippedDurationsMs: {} };
}

export function isRunPaused(run: TimerRun): boolean {
  return run.pauses.at(-1)?.endMs === null;
}

export function pauseRun(run: TimerRun, nowMs: number): TimerRun {
  return isRunPaused(run)
    ? run
    : { ...run, pauses: [...run.pauses, { startMs: nowMs, endMs: null }] };
}

export function resumeRun(run: TimerRun, nowMs: number): TimerRun {
  return { ...run, pauses: run.pauses.map((pause) => ({ ...pause, endMs: pause.endMs ?? nowMs })) };
}

/** Returns the position in the schedule: the time since the start, without pauses. */
export function getElapsedMs(run: TimerRun, nowMs: number): number {
  return Math.max(0, nowMs - run.startedAtMs - getPausedMs(run, nowMs));
}

/** Moves `run` back with a device clock that was set back, so that it continues from `minElapsedMs`. Otherwise returns `run` itself. */
export function alignRunWithClock(run: TimerRun, minElapsedMs: number, nowMs: number): TimerRun {
  const startedAtMs = nowMs - minElapsedMs - getPausedMs(run, nowMs);
  const shiftMs = startedAtMs - run.startedAtMs;
  if (shiftMs >= 0) return run;
  const pauses = run.pauses.map((pause) =>
    pause.endMs === null
      ? pause
      : { startMs: pause.startMs + shiftMs, endMs: pause.endMs + shiftMs },
  );
  return { ...run, startedAtMs, pauses };
}

/** Returns the instant at which the run reaches `elapsedMs`, given its completed pauses. */
export function getInstantMs(run: TimerRun, elapsedMs: number): number {
  let instantMs = run.startedAtMs + elapsedMs;
  for (const { startMs, endMs } of run.pauses) {
    if (endMs !== null && startMs <= instantMs) instantMs += endMs - startMs;
  }
  return instantMs;
}

function getPausedMs({ pauses }: TimerRun, nowMs: number): number {
  return sumBy(pauses, ({ startMs, endMs }) => (endMs ?? nowMs) - startMs);
}
