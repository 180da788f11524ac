import { formatDate, formatRounds, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getDayPeriod } from '@/lib/domain/common/dates';
import { getDistanceQuantity, getPaceQuantity } from '@/lib/domain/common/distance';
import { formatQuantity } from '@/lib/domain/common/weight';
import { getRoundSetup } from '@/lib/domain/timer/roundSetup';
import type { DistanceUnit, Round, Session } from '@/types/records';

export function getSessionTitle({
  type,
  mode,
  startAt,
}: Pick<Session, 'type' | 'mode' | 'startAt'>): string {
  if (!mode) return getText(`common.sessionTypes.${type}`);
  return getText(`history.roadworkTitles.${getDayPeriod(Date.parse(startAt))}`, {
    mode: getText(`common.modes.${mode}`).toLowerCase(),
  });
}

export function getSessionSubtitle({ localDate, startAt, source }: Session): string {
  return joinDetails(
    formatDate(localDate),
    formatTime(startAt),
    getText(`history.sources.${source}`),
  );
}

export function getSessionDetails(
  { rounds, distanceM, durationSec, mode, peakHr, rpe }: Session,
  unit: DistanceUnit,
): string {
  if (distanceM) {
    return joinDetails(
      formatQuantity(getDistanceQuantity(distanceM, unit)),
      formatQuantity(getPaceQuantity(distanceM / durationSec, unit, mode === 'ride')),
    );
  }
  return joinDetails(
    rounds.length > 0 && describeRounds(rounds),
    peakHr !== null && getText('history.details.peak', { bpm: peakHr }),
    rpe !== null && getText('history.details.rpe', { rpe }),
  );
}

function describeRounds(rounds: Round[]): string {
  const setup = getRoundSetup(rounds);
  return rounds.every((round) => round.workSec === setup.workSec)
    ? formatRounds(setup)
    : getText('history.roundCount', { count: rounds.length });
}
