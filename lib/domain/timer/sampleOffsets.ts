import { sumBy } from '../common/numbers';
import { getElapsedMs, type TimerRun } from './timerRun';
import { buildSchedule, getTimerState, type Phase } from './timerState';

/**
 * Returns the second of the saved session at which `phase` starts. It is null for a phase that
 * the session omits: the preparation, and a round that was skipped at once, with its rest.
 */
export function getPhaseOffsetSec(schedule: readonly Phase[], phase: Phase): number | null {
  const omittedRoundIndexes = schedule
    .filter(({ kind, startMs, endMs }) => kind === 'work' && startMs === endMs)
    .map(({ roundIndex }) => roundIndex);
  const isSaved = ({ kind, roundIndex }: Phase): boolean =>
    kind !== 'preparation' && !omittedRoundIndexes.includes(roundIndex);
  if (!isSaved(phase)) return null;
  return (
    sumBy(schedule.slice(0, phase.index).filter(isSaved), ({ startMs, endMs }) => endMs - startMs) /
    1000
  );
}

/** Returns the second of the saved session at which each pause happened. */
export function listPauseOffsetsSec(run: TimerRun): number[] {
  const schedule = buildSchedule(run);
  return run.pauses.flatMap(({ startMs }, index) => {
    const runBeforePause = { ...run, pauses: run.pauses.slice(0, index) };
    const { phase } = getTimerState(runBeforePause, startMs, schedule);
    const phaseOffsetSec = getPhaseOffsetSec(schedule, phase);
    if (phaseOffsetSec === null) return [];
    return phaseOffsetSec + (getElapsedMs(runBeforePause, startMs) - phase.startMs) / 1000;
  });
}
