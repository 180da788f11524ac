import { PHASE_STYLES, type PhaseStyle } from '@/constants/timer';
import type { TimerStatus } from '@/lib/stores/timer/timerStore';

export function selectPhaseStyle({ state }: Pick<TimerStatus, 'state'>): PhaseStyle {
  return PHASE_STYLES[state?.isWarning ? 'warning' : (state?.phase.kind ?? 'work')];
}
