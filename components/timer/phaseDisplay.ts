import type { ColorName } from '@/constants/colors';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import type { Phase, PhaseKind, TimerState } from '@/lib/domain/timer/timerState';

const PHASE_COLORS: Record<PhaseKind, ColorName> = {
  preparation: 'sky',
  work: 'green',
  rest: 'red',
};

export function getPhaseColor({ phase, isWarning }: TimerState): ColorName {
  return isWarning ? 'amber' : PHASE_COLORS[phase.kind];
}

export function getPhaseTitle({ kind, roundIndex }: Phase, plan: TimerPlan): string {
  return getText(`timer.phase.${kind}`, {
    round: roundIndex + 1,
    next: roundIndex + 2,
    total: plan.rounds.length,
  });
}

export function getNextPhaseText({ kind, roundIndex }: Phase, { rounds }: TimerPlan): string {
  if (kind === 'preparation') return getText('timer.running.nextRound', { round: 1 });
  if (roundIndex === rounds.length - 1) return getText('timer.running.lastRound');
  const restSec = kind === 'work' ? rounds[roundIndex]?.restSec : 0;
  return restSec
    ? getText('timer.running.nextRest', { time: formatClock(restSec) })
    : getText('timer.running.nextRound', { round: roundIndex + 2 });
}
