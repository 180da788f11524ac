import type { Profile } from '@/types/records';
import { isMinor } from '../account/profile';
import { getAgeYears, type LocalDate } from '../common/dates';
import type { Range } from '../common/numbers';
import {
  allocateMacros,
  calculateExpenditureKcal,
  calculateRestingKcal,
  type EnergyInputs,
} from './energy';
import type { Macros } from './macros';

export const WATER_TARGET_RANGE_ML: Range = { min: 1000, max: 10_000 };

const MIN_KCAL_WITHOUT_WEIGHT = 1200;
const ASSUMED_WEIGHT_KG = { male: 72, female: 60, unknown: 66 };
const WATER_ML_PER_KG = 40;
const WATER_STEP_ML = 250;
const KCAL_STEP = 10;

export interface DailyTargets extends Macros {
  waterMl: number;
}

/** What the log holds about the body on one date. */
export interface BodyFigures {
  /** Null before the first weigh-in. */
  latestKg: number | null;
  dailyTrainingHours: number;
}

export function getEnergyInputs(
  { sex, heightCm, dob }: Pick<Profile, 'sex' | 'heightCm' | 'dob'>,
  { latestKg, dailyTrainingHours }: BodyFigures,
  localDate: LocalDate,
): EnergyInputs {
  return {
    sex,
    heightCm,
    weightKg: latestKg ?? ASSUMED_WEIGHT_KG[sex ?? 'unknown'],
    ageYears: getAgeYears(dob, localDate),
    dailyTrainingHours,
  };
}

/** Returns targets that hold the current weight. */
export function getDefaultTargets(inputs: EnergyInputs): DailyTargets {
  return {
    ...allocateMacros(roundUp(calculateExpenditureKcal(inputs), KCAL_STEP), inputs),
    waterMl: roundUp(inputs.weightKg * WATER_ML_PER_KG, WATER_STEP_ML),
  };
}

export interface KcalMinimum {
  kcal: number;
  reason: 'restingEnergy' | 'minor' | 'unknownWeight';
}

/** Returns the lowest calorie target that the user may set. A minor gets no deficit. */
export function getKcalMinimum(
  profile: Pick<Profile, 'sex' | 'heightCm' | 'dob'>,
  figures: BodyFigures,
  localDate: LocalDate,
): KcalMinimum {
  const inputs = getEnergyInputs(profile, figures, localDate);
  if (isMinor(profile.dob, localDate))
    return { kcal: getDefaultTargets(inputs).kcal, reason: 'minor' };
  if (figures.latestKg === null) return { kcal: MIN_KCAL_WITHOUT_WEIGHT, reason: 'unknownWeight' };
  return { kcal: Math.ceil(calculateRestingKcal(inputs)), reason: 'restingEnergy' };
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}
