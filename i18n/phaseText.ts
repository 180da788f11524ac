import { formatClock } from '@/lib/domain/common/duration';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import type { Phase } from '@/lib/domain/timer/timerState';
import { getText } from './getText';

/** Names the round, or a circuit's station. */
export function getPhaseTitle({ kind, roundIndex }: Phase, { rounds }: TimerPlan): string {
  const stationName = rounds[roundIndex]?.stationName;
  if (stationName && kind === 'work') return stationName;
  if (stationName && kind === 'rest') return getText('timer.setup.restSec');
  return getText(`timer.phase.${kind}`, {
    round: roundIndex + 1,
    next: roundIndex + 2,
    total: rounds.length,
  });
}

export function getNextPhaseText({ kind, roundIndex }: Phase, plan: TimerPlan): string {
  const nextRound = plan.rounds[kind === 'preparation' ? 0 : roundIndex + 1];
  if (!nextRound)
    return getText(plan.stationCount ? 'timer.running.lastStation' : 'timer.running.lastRound');
  if (nextRound.stationName)
    return getText('timer.running.nextStation', { name: nextRound.stationName });
  const restSec = kind === 'work' ? plan.rounds[roundIndex]?.restSec : 0;
  return restSec
    ? getText('timer.running.nextRest', { time: formatClock(restSec) })
    : getText('timer.running.nextRound', { round: nextRound.index + 1 });
}

export function getPlanName({ name, type }: TimerPlan): string {
  return name ?? getText(`common.sessionTypes.${type}`);
}
