import type { Profile } from '@/types/records';
import { getAgeYears, type LocalDate } from '../common/dates';
import type { Range } from '../common/numbers';

export const AGE_RANGE_YEARS: Range = { min: 13, max: 110 };
export const MAX_HR_RANGE: Range = { min: 100, max: 240 };
export const RESTING_HR_RANGE: Range = { min: 25, max: 120 };
export const HEIGHT_RANGE_CM: Range = { min: 100, max: 250 };

const ADULT_AGE_YEARS = 18;

export function getDefaultMaxHr(dob: LocalDate, today: LocalDate): number {
  return 220 - getAgeYears(dob, today);
}

/** A minor gets no ads, calorie deficits or cut plans. */
export function isMinor(dob: LocalDate, today: LocalDate): boolean {
  return getAgeYears(dob, today) < ADULT_AGE_YEARS;
}

export function getDefaultUnits(
  regionCode: string | null,
): Pick<Profile, 'weightUnit' | 'distanceUnit'> {
  if (regionCode === 'US') return { weightUnit: 'lb', distanceUnit: 'mi' };
  // British amateur boxing weighs in kilograms.
  return { weightUnit: 'kg', distanceUnit: regionCode === 'GB' ? 'mi' : 'km' };
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}
