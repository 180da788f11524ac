import type { Camp } from '@/types/records';

import { countDaysBetween, type LocalDate } from '../common/dates';
import type { DatedWeight } from '../weight/weightTrend';
import { DAYS_PER_WEEK, getDaysLeft } from './camp';

/** Rates are fractions of body weight per week. */
export const MAX_SAFE_WEEKLY_RATE = 0.01;
export const FINAL_PERIOD_DAYS = 14;
/** Absorbs floating-point error, so that a value exactly at a threshold is not above it. */
export const COMPARISON_EPSILON = 1e-9;

const UNSAFE_WEEKLY_RATE = 0.015;
const MAX_FRESH_AGE_DAYS = 3;

export type MakeWeightStatus = 'on_weight' | 'on_track' | 'behind' | 'unsafe';

type Cut = Pick<Camp, 'targetKg' | 'weighInDate' | 'officialKg' | 'result'>;

export interface MakeWeightInput {
  latestKg: number;
  targetKg: number;
  daysLeft: number;
}

export interface MakeWeightSummary extends MakeWeightInput {
  status: MakeWeightStatus;
  /** Negative under the limit. */
  excessKg: number;
  weeklyRate: number;
  staleAgeDays: number | null;
}

export function exceedsLimit(value: number, limit: number): boolean {
  return value > limit + COMPARISON_EPSILON;
}

export function calculateWeeklyRate({ latestKg, targetKg, daysLeft }: MakeWeightInput): number {
  return ((Math.max(0, latestKg - targetKg) / latestKg) * DAYS_PER_WEEK) / Math.max(1, daysLeft);
}

export function getMakeWeightStatus(input: MakeWeightInput): MakeWeightStatus {
  if (!exceedsLimit(input.latestKg, input.targetKg)) return 'on_weight';
  const weeklyRate = calculateWeeklyRate(input);
  if (exceedsLimit(weeklyRate, UNSAFE_WEEKLY_RATE)) return 'unsafe';
  if (exceedsLimit(weeklyRate, MAX_SAFE_WEEKLY_RATE)) return 'behind';
  return input.daysLeft > FINAL_PERIOD_DAYS ? 'on_track' : 'behind';
}

/** After the weigh-in the fighter refuels, so later weights say nothing about the cut. */
export function isCutClosed(camp: Cut, today: LocalDate): boolean {
  return camp.officialKg !== null || camp.result !== null || today > camp.weighInDate;
}

/** Returns null without a weigh-in, and once the cut is closed. */
export function summarizeMakeWeight(
  camp: Cut,
  latestWeighIn: DatedWeight | null,
  today: LocalDate,
): MakeWeightSummary | null {
  if (!latestWeighIn || isCutClosed(camp, today)) return null;
  const input = {
    latestKg: latestWeighIn.kg,
    targetKg: camp.targetKg,
    daysLeft: getDaysLeft(camp, today),
  };
  return {
    ...input,
    status: getMakeWeightStatus(input),
    excessKg: input.latestKg - input.targetKg,
    weeklyRate: calculateWeeklyRate(input),
    staleAgeDays: getStaleAgeDays(latestWeighIn, today),
  };
}

/** Returns the age of a weigh-in, or null up to MAX_FRESH_AGE_DAYS. */
export function getStaleAgeDays({ localDate }: DatedWeight, today: LocalDate): number | null {
  const ageDays = countDaysBetween(localDate, today);
  return ageDays > MAX_FRESH_AGE_DAYS ? ageDays : null;
}

/** "behind" at a safe rate occurs only in the final period, where the advice urges no harder cut. */
export function getMakeWeightAdvice(
  input: MakeWeightInput,
  isMinor: boolean,
): 'minor' | 'unsafe' | 'too_fast' | 'some_left' | null {
  const status = getMakeWeightStatus(input);
  if (status === 'on_weight') return null;
  if (isMinor) return 'minor';
  if (status === 'on_track') return null;
  if (status === 'unsafe') return 'unsafe';
  return exceedsLimit(calculateWeeklyRate(input), MAX_SAFE_WEEKLY_RATE) ? 'too_fast' : 'some_left';
}
