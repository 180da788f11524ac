import { getText } from '@/i18n/getText';
import { formatHours } from '@/lib/domain/common/duration';
import { formatQuantity, type Quantity } from '@/lib/domain/common/weight';
import { hasMeasurement } from '@/lib/domain/readiness/readinessDay';
import type { Measurement } from '@/lib/domain/readiness/score';
import type { Readiness } from '@/types/records';

export function getMeasurementQuantity(measurement: Measurement, value: number): Quantity {
  return {
    value: measurement === 'sleepMin' ? formatHours(value * 60) : String(Math.round(value)),
    unit: getText(`camp.readiness.units.${measurement}`),
  };
}

export function formatMeasurement(measurement: Measurement, value: number): string {
  return formatQuantity(getMeasurementQuantity(measurement, value));
}

/** Says why `day` has no score. */
export function describeMissingScore(
  day: Readiness,
  missingDayCount: number,
): { title: string; message: string } {
  if (!hasMeasurement(day) && missingDayCount === 1)
    return {
      title: getText('camp.readiness.noCheckIn'),
      message: getText('camp.readiness.needsToday'),
    };

  const hasHeartValue = day.restingHr !== null || day.hrvMs !== null;
  const needsOnlyToday = missingDayCount === (hasHeartValue ? 0 : 1);
  return {
    title: getText('camp.readiness.notEnoughData'),
    message: needsOnlyToday
      ? getText('camp.readiness.needsToday')
      : getText('camp.readiness.needsDays', { count: missingDayCount }),
  };
}
