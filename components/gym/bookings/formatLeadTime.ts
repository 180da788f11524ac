import { getText } from '@/i18n/getText';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;

/** Returns "15 min", "2 h" or "1 day". */
export function formatLeadTime(leadMin: number): string {
  if (leadMin < HOUR_MIN || leadMin % HOUR_MIN !== 0)
    return `${leadMin} ${getText('common.units.min')}`;
  if (leadMin % DAY_MIN !== 0) return `${leadMin / HOUR_MIN} ${getText('common.units.hour')}`;
  const count = leadMin / DAY_MIN;
  return `${count} ${getText('gym.days', { count })}`;
}
