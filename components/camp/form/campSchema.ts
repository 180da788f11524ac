import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

import { createTextSchema, createWeightSchema } from '@/components/ui/fields/fieldSchemas';
import type { CampFields } from '@/hooks/camp/useCampChanges';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { countCampDays, findOverlappingCamp } from '@/lib/domain/camp/camp';
import { addLocalDays, type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import { MAX_NAME_LENGTH } from '@/lib/domain/common/limits';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { Camp, WeightUnit } from '@/types/records';

export const DEFAULT_CAMP_DAYS = 56;
const MAX_CAMP_DAYS = 365;

export type CampTarget = Pick<Camp, 'targetKg' | 'weightClassId'>;
type DateName = 'startDate' | 'weighInDate' | 'fightDate';

export interface TargetInput {
  text: string;
  /** The exact target, which applies for as long as `text` still shows it. */
  preset: CampTarget | null;
}

export interface CampInput extends Record<DateName, Date> {
  opponent: string;
  target: TargetInput;
  currentKg: string;
}

export interface CampFormContext {
  original: Camp | null;
  /** The latest fight is first. */
  otherCamps: Camp[];
  latestKg: number | undefined;
  weightUnit: WeightUnit;
}

export function toTargetInput(target: CampTarget | undefined, unit: WeightUnit): TargetInput {
  if (!target) return { text: '', preset: null };
  const { targetKg, weightClassId } = target;
  return {
    text: getWeightQuantity(targetKg, unit, 'down').value,
    preset: { targetKg, weightClassId },
  };
}

/** A new camp starts today, or after the last planned fight, and repeats the last target. */
export function getDefaultInput(
  { original, otherCamps, latestKg, weightUnit }: CampFormContext,
  today: LocalDate,
): CampInput {
  const [lastCamp] = otherCamps;
  const startDate =
    lastCamp && lastCamp.fightDate > today ? addLocalDays(lastCamp.fightDate, 1) : today;
  const fightDate = addLocalDays(startDate, DEFAULT_CAMP_DAYS);
  return {
    opponent: original?.opponent ?? '',
    startDate: parseISO(original?.startDate ?? startDate),
    weighInDate: parseISO(original?.weighInDate ?? fightDate),
    fightDate: parseISO(original?.fightDate ?? fightDate),
    target: toTargetInput(original ?? lastCamp, weightUnit),
    currentKg: latestKg === undefined ? '' : getWeightQuantity(latestKg, weightUnit).value,
  };
}

export function createTargetSchema(unit: WeightUnit): z.ZodType<CampTarget, TargetInput> {
  return z.custom<TargetInput>().transform(({ text, preset }, context) => {
    if (preset && text.trim() === toTargetInput(preset, unit).text) return preset;
    const parsed = createWeightSchema(unit).safeParse(text);
    if (parsed.success) return { targetKg: parsed.data, weightClassId: null };
    context.addIssue({ code: 'custom', path: ['text'], message: parsed.error.issues[0]?.message });
    return z.NEVER;
  });
}

export function createCampSchema({
  otherCamps,
  latestKg,
  weightUnit,
}: CampFormContext): z.ZodType<{ fields: CampFields; currentKg: number }, CampInput> {
  const dateSchema = z.date().transform((date) => toLocalDate(date));
  return z
    .object({
      opponent: createTextSchema(MAX_NAME_LENGTH),
      startDate: dateSchema,
      weighInDate: dateSchema,
      fightDate: dateSchema,
      target: createTargetSchema(weightUnit),
      currentKg: createWeightSchema(weightUnit, latestKg),
    })
    .transform(({ opponent, target, currentKg, ...dates }, context) => {
      const error = findDateError(dates, otherCamps);
      if (error) context.addIssue({ code: 'custom', path: [error.name], message: error.message });
      return { fields: { opponent: opponent || null, ...dates, ...target }, currentKg };
    });
}

function findDateError(
  dates: Record<DateName, LocalDate>,
  otherCamps: Camp[],
): { name: DateName; message: string } | null {
  if (dates.weighInDate > dates.fightDate)
    return { name: 'weighInDate', message: getText('camp.form.errors.weighInAfterFight') };
  if (dates.startDate > dates.weighInDate)
    return { name: 'startDate', message: getText('camp.form.errors.startAfterWeighIn') };
  if (countCampDays(dates) > MAX_CAMP_DAYS)
    return {
      name: 'startDate',
      message: getText('camp.form.errors.tooLong', { max: MAX_CAMP_DAYS }),
    };

  const overlap = findOverlappingCamp(otherCamps, dates);
  if (!overlap) return null;
  const message = getText('camp.form.errors.overlap', {
    start: formatDate(overlap.startDate, 'withYear'),
    end: formatDate(overlap.fightDate, 'withYear'),
  });
  return { name: 'startDate', message };
}
