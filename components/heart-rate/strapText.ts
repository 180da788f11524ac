import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { StrapStatus } from '@/lib/stores/heart-rate/strapStore';
import type { Strap } from '@/types/services/timer';

export function getStrapName({ name }: Strap): string {
  return name ?? getText('timer.strap.title');
}

export function getStrapStatusText({ connectionState, reading }: StrapStatus): string {
  const stateText = getText(`timer.strap.states.${connectionState}`);
  if (connectionState !== 'connected') return stateText;
  return joinDetails(
    stateText,
    reading ? getText('timer.heartRate.bpm', { bpm: reading.bpm }) : getText('timer.strap.noPulse'),
  );
}
