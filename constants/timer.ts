import type { PhaseKind } from '@/lib/domain/timer/timerState';
import type { ColorName } from './colors';

export interface PhaseStyle {
  color: ColorName;
  /** The fill of the landscape timer. */
  backgroundColor: string;
  /** The colour of the title and the progress on `backgroundColor`. */
  onBackground: ColorName;
}

export const PHASE_STYLES: Record<PhaseKind | 'warning', PhaseStyle> = {
  preparation: { color: 'sky', backgroundColor: '#082F49', onBackground: 'sky' },
  work: { color: 'green', backgroundColor: '#04291C', onBackground: 'green' },
  warning: { color: 'amber', backgroundColor: '#A85A00', onBackground: 'onAccent' },
  rest: { color: 'red', backgroundColor: '#7A0019', onBackground: 'onAccent' },
};
