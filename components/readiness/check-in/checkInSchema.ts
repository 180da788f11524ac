import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import {
  allowBlank,
  createDecimalSchema,
  createIntegerSchema,
  createParsedSchema,
} from '@/components/ui/fields/fieldSchemas';
import { getText } from '@/i18n/getText';
import { type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import { parseDecimal } from '@/lib/domain/common/numbers';
import {
  hasMeasurement,
  HRV_METRICS,
  type HrvMetric,
  MEASUREMENT_RANGES,
  type ReadinessEntry,
} from '@/lib/domain/readiness/readinessDay';
import { MEASUREMENTS } from '@/lib/domain/readiness/score';
import type { Readiness } from '@/types/records';

export interface CheckInInput {
  date: Date;
  sleepHours: string;
  sleepMinutes: string;
  restingHr: string;
  hrvMs: string;
  hrvMetric: HrvMetric;
}

export function toCheckInInput(day: Readiness, defaultMetric: HrvMetric): CheckInInput {
  const { sleepMin, restingHr, hrvMs } = day;
  return {
    date: parseISO(day.localDate),
    sleepHours: sleepMin === null ? '' : String(Math.floor(sleepMin / 60)),
    sleepMinutes: sleepMin === null ? '' : String(sleepMin % 60),
    restingHr: String(restingHr ?? ''),
    hrvMs: String(roundHrv(hrvMs) ?? ''),
    hrvMetric: day.hrvMetric ?? defaultMetric,
  };
}

/** `original` is the day in the form, which can be empty. `days` are the stored days. */
export function createCheckInSchema(
  original: Readiness,
  days: readonly Readiness[],
  today: LocalDate,
): z.ZodType<ReadinessEntry, CheckInInput> {
  const isAvailable = (localDate: LocalDate): boolean =>
    localDate === original.localDate || days.every((day) => day.localDate !== localDate);
  const sleepError = getText('camp.checkIn.errors.sleep');

  return z
    .object({
      date: z
        .date()
        .transform((date) => toLocalDate(date))
        .refine((localDate) => localDate <= today, getText('camp.checkIn.errors.future'))
        .refine(isAvailable, getText('camp.checkIn.errors.dateTaken')),
      sleepHours: allowBlank(
        createParsedSchema(parseHoursToMinutes, MEASUREMENT_RANGES.sleepMin, sleepError),
      ),
      sleepMinutes: allowBlank(createIntegerSchema({ min: 0, max: 59 })),
      restingHr: allowBlank(createIntegerSchema(MEASUREMENT_RANGES.restingHr)),
      hrvMs: allowBlank(createDecimalSchema(MEASUREMENT_RANGES.hrvMs)),
      hrvMetric: z.enum(HRV_METRICS),
    })
    .transform(({ date, sleepHours, sleepMinutes, restingHr, hrvMs, hrvMetric }, context) => {
      const totalMin = (sleepHours ?? 0) + (sleepMinutes ?? 0);
      const values = {
        sleepMin: sleepHours === null && sleepMinutes === null ? null : totalMin,
        restingHr,
        // An untouched field keeps the unrounded value, and so its source.
        hrvMs: hrvMs === roundHrv(original.hrvMs) ? original.hrvMs : hrvMs,
      };
      const addError = (message: string): void =>
        context.addIssue({ code: 'custom', path: ['sleepHours'], message });
      if (totalMin > MEASUREMENT_RANGES.sleepMin.max) addError(sleepError);
      if (!hasMeasurement(values)) addError(getText('camp.checkIn.errors.empty'));
      const entry: ReadinessEntry = { localDate: date, source: 'manual', hrvMetric };
      // A field that was blank throughout is omitted, so it cannot clear a value imported meanwhile.
      for (const name of MEASUREMENTS)
        if (values[name] !== null || original[name] !== null) entry[name] = values[name];
      return entry;
    });
}

/** Parses "7", "7,5", "7 h", "7:30" or "7h30". */
function parseHoursToMinutes(text: string): number | null {
  const clock = /^(\d+)\s*[:h]\s*([0-5]\d)$/i.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  const hours = parseDecimal(text.replace(/h(ours?|rs?)?$/i, ''));
  return hours === null ? null : Math.round(hours * 60);
}

function roundHrv(hrvMs: number | null): number | null {
  return hrvMs === null ? null : Math.round(hrvMs * 10) / 10;
}
