import * as z from 'zod';
import {
  allowBlank,
  createDecimalSchema,
  createIntegerSchema,
  createNameSchema,
} from '@/components/ui/fields/fieldSchemas';
import { getText } from '@/i18n/getText';
import { AGE_RANGE_YEARS, HEIGHT_RANGE_CM, MAX_HR_RANGE } from '@/lib/domain/account/profile';
import { getAgeYears, type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import type { Profile } from '@/types/records';

export interface ProfileInput {
  name: string;
  dob: Date | null;
  maxHr: string;
  sex: Profile['sex'];
  heightCm: string;
}

/** The schema of the fields that ProfileFields shows. */
export function createProfileSchema(
  today: LocalDate,
): z.ZodType<Pick<Profile, keyof ProfileInput>, ProfileInput> {
  return z.object({
    name: createNameSchema(),
    dob: z
      .date()
      .nullable()
      .pipe(z.date(getText('account.profile.dobRequired')))
      .transform((date) => toLocalDate(date))
      .refine(
        (dob) => getAgeYears(dob, today) >= AGE_RANGE_YEARS.min,
        getText('account.profile.tooYoung', { age: AGE_RANGE_YEARS.min }),
      )
      .refine(
        (dob) => getAgeYears(dob, today) <= AGE_RANGE_YEARS.max,
        getText('account.profile.dobRequired'),
      ),
    maxHr: createIntegerSchema(MAX_HR_RANGE),
    sex: z.enum(['female', 'male']).nullable(),
    heightCm: allowBlank(createDecimalSchema(HEIGHT_RANGE_CM)),
  });
}
