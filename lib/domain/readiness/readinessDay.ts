import type { Readiness } from '@/types/records';

import { RESTING_HR_RANGE } from '../account/profile';
import { addLocalDays, type LocalDate } from '../common/dates';
import type { Range } from '../common/numbers';
import { type Measurement, MEASUREMENTS } from './score';

export const HRV_METRICS = ['rmssd', 'sdnn'] as const;

export const MEASUREMENT_RANGES: Record<Measurement, Range> = {
  sleepMin: { min: 0, max: 1440 },
  restingHr: RESTING_HR_RANGE,
  hrvMs: { min: 1, max: 500 },
};

export const SOURCE_FIELDS = {
  sleepMin: 'sleepSource',
  restingHr: 'restingHrSource',
  hrvMs: 'hrvSource',
} as const;

export type HrvMetric = (typeof HRV_METRICS)[number];
export type ReadingSource = NonNullable<Readiness['sleepSource']>;

/** New values for one date. An undefined measurement keeps its stored value, and null clears it. */
export interface ReadinessEntry extends Partial<Pick<Readiness, Measurement | 'hrvMetric'>> {
  localDate: LocalDate;
  source: ReadingSource;
}

/** Returns the record of `localDate`, or an empty one. */
export function getReadinessDay(days: readonly Readiness[], localDate: LocalDate): Readiness {
  return (
    days.find((day) => day.localDate === localDate) ?? {
      id: localDate,
      localDate,
      score: null,
      sleepMin: null,
      sleepSource: null,
      restingHr: null,
      restingHrSource: null,
      hrvMs: null,
      hrvMetric: null,
      hrvSource: null,
    }
  );
}

export function findLatestEmptyDate(days: readonly Readiness[], today: LocalDate): LocalDate {
  const storedDates = new Set(days.map(({ localDate }) => localDate));
  let localDate = today;
  while (storedDates.has(localDate)) localDate = addLocalDays(localDate, -1);
  return localDate;
}

export function hasMeasurement(day: Pick<Readiness, Measurement>): boolean {
  return MEASUREMENTS.some((measurement) => day[measurement] !== null);
}

/** An unchanged value keeps its source. An imported value never replaces one from another source. */
export function applyEntry(day: Readiness, entry: ReadinessEntry): Readiness {
  const updated = { ...day };
  for (const measurement of MEASUREMENTS) {
    const value = entry[measurement];
    const sourceField = SOURCE_FIELDS[measurement];
    const isOverridden = entry.source === 'health' && (day[sourceField] ?? 'health') !== 'health';
    if (value === undefined || isOverridden) continue;

    if (measurement === 'hrvMs')
      updated.hrvMetric = value === null ? null : (entry.hrvMetric ?? null);
    if (value === day[measurement] && updated.hrvMetric === day.hrvMetric) continue;
    updated[measurement] = value;
    updated[sourceField] = entry.source;
  }
  return updated;
}
