import { getExcessQuantity } from '@/components/weight/weightText';
import type { ColorName } from '@/constants/colors';
import { getText } from '@/i18n/getText';
import type { Quantity } from '@/lib/domain/common/weight';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import { getReadinessBand, type ReadinessBand } from '@/lib/domain/readiness/score';
import type { WeightUnit } from '@/types/records';

// The bands' chart colours lack the contrast that text needs.
const BAND_TEXT_COLORS: Record<ReadinessBand, ColorName> = {
  good: 'success',
  fair: 'warning',
  low: 'danger',
};

interface Figure {
  label: string;
  value: string | number | null;
  unit?: string;
  color?: ColorName;
}

/** Returns readiness, weight against target and days to the fight. */
export function listFigures(
  { readinessScore, makeWeight, daysToFight }: SquadEntry,
  weightUnit: WeightUnit,
): Figure[] {
  const excess = getSignedExcess(makeWeight?.excessKg ?? 0, weightUnit);
  return [
    {
      label: getText('gym.squad.readiness'),
      value: readinessScore,
      color: BAND_TEXT_COLORS[getReadinessBand(readinessScore ?? 0)],
    },
    {
      label: getText('gym.squad.overTarget'),
      value: makeWeight && excess.value,
      unit: excess.unit,
    },
    {
      label: getText('gym.squad.fightIn'),
      value: daysToFight,
      unit: getText('gym.days', { count: daysToFight ?? 0 }),
    },
  ];
}

export function describeLastSession({
  fighter: { lastSession },
  daysSinceSession,
}: SquadEntry): string {
  if (!lastSession) return getText('gym.squad.noSessions');
  const type = getText(`common.sessionTypes.${lastSession.type}`);
  if (!daysSinceSession) return getText('gym.squad.sessionToday', { type });
  return getText('gym.squad.sessionDaysAgo', { type, count: daysSinceSession });
}

export function getSignedExcess(excessKg: number, weightUnit: WeightUnit): Quantity {
  const { value, unit } = getExcessQuantity(excessKg, weightUnit);
  const sign = excessKg < 0 ? '−' : '+';
  return { value: Number(value) === 0 ? value : sign + value, unit };
}
