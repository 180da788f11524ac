import * as z from 'zod';
import { getText } from '@/i18n/getText';
import { toInstant } from '@/lib/domain/common/dates';
import { isInRange } from '@/lib/domain/common/numbers';

const YEAR_RANGE = { min: 2000, max: 2200 };

/** Converts a picked date to an instant that the gym routes accept. */
export const INSTANT_SCHEMA = z
  .date()
  .refine((date) => isInRange(date.getUTCFullYear(), YEAR_RANGE), getText('gym.invalidYear'))
  .transform(toInstant);
