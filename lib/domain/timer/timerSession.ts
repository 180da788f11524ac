import type { Round, Session } from '@/types/records';
import { toInstant } from '../common/dates';
import { buildSession, getRoundsDurationSec } from '../session/session';
import { getElapsedMs, getInstantMs, type TimerRun } from './timerRun';
import { buildSchedule, type PhaseKind } from './timerState';

/** Returns the session for the work done by `nowMs`, or null when no round has begun. */
export function buildTimerSession(run: TimerRun, nowMs: number): Session | null {
  const rounds = listCompletedRounds(run, nowMs);
  const firstWork = buildSchedule(run).find((phase) => phase.kind === 'work');
  if (rounds.length === 0 || !firstWork) return null;
  return buildSession(
    {
      id: run.sessionId,
      type: run.plan.type,
      source: 'timer',
      startAt: toInstant(getInstantMs(run, firstWork.startMs)),
      localDate: run.localDate,
      durationSec: getRoundsDurationSec(rounds),
      rounds,
      templateId: run.plan.templateId,
    },
    nowMs,
  );
}

/** Lists the rounds with at least 1 s of work, at their actual durations. The last has no rest. */
function listCompletedRounds(run: TimerRun, nowMs: number): Round[] {
  const schedule = buildSchedule(run);
  const elapsedMs = getElapsedMs(run, nowMs);
  const getActualSec = (kind: PhaseKind, roundIndex: number): number => {
    const phase = schedule.find(
      (candidate) => candidate.kind === kind && candidate.roundIndex === roundIndex,
    );
    return phase
      ? Math.max(0, Math.floor((Math.min(elapsedMs, phase.endMs) - phase.startMs) / 1000))
      : 0;
  };
  return run.plan.rounds
    .map((round) => ({
      ...round,
      workSec: getActualSec('work', round.index),
      restSec: getActualSec('rest', round.index),
    }))
    .filter((round) => round.workSec > 0)
    .map((round, index, rounds) => ({
      ...round,
      index,
      restSec: index < rounds.length - 1 ? round.restSec : 0,
    }));
}
