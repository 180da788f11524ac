import type { Profile } from '@/types/records';
import { calculateKcal, KCAL_PER_GRAM, type Macros } from './macros';

export const TRAINING_WINDOW_DAYS = 14;

// Both factors are this product's own estimates.
const ACTIVITY_FACTOR = 1.5;
const TRAINING_KCAL_PER_KG_HOUR = 6;

const MINIMUM_GRAMS_PER_KG = { proteinG: 1.6, carbG: 3, fatG: 0.7 };
/** The split of the energy above the minimums. */
const SURPLUS_SHARES = { proteinG: 0.1, carbG: 0.65, fatG: 0.25 };

const SEX_OFFSET_KCAL = { male: 5, female: -161, unknown: -78 };
const ASSUMED_HEIGHT_CM = { male: 176, female: 163, unknown: 170 };

export interface EnergyInputs extends Pick<Profile, 'sex' | 'heightCm'> {
  weightKg: number;
  ageYears: number;
  /** The mean over TRAINING_WINDOW_DAYS. */
  dailyTrainingHours: number;
}

/** The Mifflin-St Jeor equation. A null `sex` takes the midpoint, and a null `heightCm` is assumed. */
export function calculateRestingKcal({ sex, heightCm, weightKg, ageYears }: EnergyInputs): number {
  const sexKey = sex ?? 'unknown';
  const height = heightCm ?? ASSUMED_HEIGHT_CM[sexKey];
  return 10 * weightKg + 6.25 * height - 5 * ageYears + SEX_OFFSET_KCAL[sexKey];
}

export function calculateExpenditureKcal(inputs: EnergyInputs): number {
  const trainingKcal = TRAINING_KCAL_PER_KG_HOUR * inputs.weightKg * inputs.dailyTrainingHours;
  return calculateRestingKcal(inputs) * ACTIVITY_FACTOR + trainingKcal;
}

/** Returns the least that a day may plan. `kcal` is never under the resting energy. */
export function calculateMinimumMacros(inputs: EnergyInputs): Macros {
  const grams = {
    proteinG: MINIMUM_GRAMS_PER_KG.proteinG * inputs.weightKg,
    carbG: MINIMUM_GRAMS_PER_KG.carbG * inputs.weightKg,
    fatG: MINIMUM_GRAMS_PER_KG.fatG * inputs.weightKg,
  };
  return { ...grams, kcal: Math.max(calculateKcal(grams), calculateRestingKcal(inputs)) };
}

/** Splits `kcal` into whole grams. Every result is at or above its daily minimum. */
export function allocateMacros(kcal: number, inputs: EnergyInputs): Macros {
  const minimums = calculateMinimumMacros(inputs);
  const totalKcal = Math.max(kcal, minimums.kcal);
  const surplusKcal = totalKcal - calculateKcal(minimums);
  const getGrams = (name: keyof typeof SURPLUS_SHARES): number =>
    Math.ceil(minimums[name] + (surplusKcal * SURPLUS_SHARES[name]) / KCAL_PER_GRAM[name]);
  return {
    kcal: Math.ceil(totalKcal),
    proteinG: getGrams('proteinG'),
    carbG: getGrams('carbG'),
    fatG: getGrams('fatG'),
  };
}
