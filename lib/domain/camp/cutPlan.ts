import type { Camp, Profile } from '@/types/records';

import { isMinor } from '../account/profile';
import { addLocalDays, countDaysBetween, getWeekStart, type LocalDate } from '../common/dates';
import { clampToRange } from '../common/numbers';
import {
  allocateMacros,
  calculateExpenditureKcal,
  calculateMinimumMacros,
  type EnergyInputs,
} from '../nutrition/energy';
import type { Macros } from '../nutrition/macros';
import { type BodyFigures, getEnergyInputs } from '../nutrition/targets';
import { DAYS_PER_WEEK, getDaysLeft } from './camp';
import {
  calculateWeeklyRate,
  COMPARISON_EPSILON,
  exceedsLimit,
  FINAL_PERIOD_DAYS,
  isCutClosed,
  type MakeWeightInput,
  MAX_SAFE_WEEKLY_RATE,
} from './makeWeight';

const MAX_EARLY_WEEKLY_RATE = 0.007;
const LIMIT_MARGIN_RATIO = 0.005;
const KCAL_PER_KG = 7700;
const KCAL_STEP = 10;

export type CutStrategy = 'hold' | 'early' | 'full_length' | 'infeasible';
export type CutPlanRefusal = 'minor' | 'closed' | 'missing_weight' | 'missing_profile';

export interface CutWeek {
  endDate: LocalDate;
  /** The weight on the morning of `endDate`. */
  targetKg: number;
  dailyMacros: Macros;
}

export interface CutPlan {
  strategy: CutStrategy;
  /** A fraction of the latest weight. */
  weeklyRate: number;
  /** Each ends on a Sunday, and the last on the weigh-in date. There is at least one. */
  weeks: CutWeek[];
  /** The weight on the weigh-in date. */
  finalKg: number;
  /** The macros that hold `finalKg`. */
  maintenanceMacros: Macros;
  /** When an infeasible plan would reach the target. Null if the minimums allow no deficit. */
  earliestDate: LocalDate | null;
}

export type CutPlanResult = { plan: CutPlan } | { plan: null; refusal: CutPlanRefusal };

export function createCutPlan(
  camp: Camp,
  profile: Pick<Profile, 'sex' | 'heightCm' | 'dob'>,
  figures: BodyFigures,
  today: LocalDate,
): CutPlanResult {
  if (isMinor(profile.dob, today)) return { plan: null, refusal: 'minor' };
  if (isCutClosed(camp, today)) return { plan: null, refusal: 'closed' };
  if (figures.latestKg === null) return { plan: null, refusal: 'missing_weight' };
  if (profile.sex === null || profile.heightCm === null)
    return { plan: null, refusal: 'missing_profile' };
  return { plan: buildPlan(camp, getEnergyInputs(profile, figures, today), today) };
}

function buildPlan(camp: Camp, inputs: EnergyInputs, today: LocalDate): CutPlan {
  const { weightKg: latestKg } = inputs;
  const { targetKg } = camp;
  const daysLeft = getDaysLeft(camp, today);
  const { strategy, weeklyRate, goalKg } = selectStrategy(
    { latestKg, targetKg, daysLeft },
    calculateMaxWeeklyRate(inputs),
  );
  const dailyLossKg = (latestKg * weeklyRate) / DAYS_PER_WEEK;
  const getKgAfter = (dayCount: number): number =>
    Math.max(goalKg, latestKg - dailyLossKg * dayCount);

  const weeks = listWeekEndDates(today, camp.weighInDate).map((endDate, index, endDates) => {
    const startOffset = countDaysBetween(today, endDates[index - 1] ?? today);
    const endOffset = getDaysLeft({ weighInDate: endDate }, today);
    const [startKg, endKg] = [getKgAfter(startOffset), getKgAfter(endOffset)];
    const deficitKcal = ((startKg - endKg) * KCAL_PER_KG) / (endOffset - startOffset);
    return {
      endDate,
      targetKg: endKg,
      dailyMacros: getDailyMacros({ ...inputs, weightKg: startKg }, deficitKcal),
    };
  });

  const finalKg = getKgAfter(daysLeft);
  return {
    strategy,
    weeklyRate,
    weeks,
    finalKg,
    maintenanceMacros: getDailyMacros({ ...inputs, weightKg: finalKg }, 0),
    earliestDate:
      strategy === 'infeasible' && dailyLossKg > 0
        ? addLocalDays(today, Math.ceil((latestKg - targetKg) / dailyLossKg - COMPARISON_EPSILON))
        : null,
  };
}

/** Returns the fastest safe rate whose deficit leaves the daily minimums. */
function calculateMaxWeeklyRate(inputs: EnergyInputs): number {
  const maxDeficitKcal = Math.floor(
    calculateExpenditureKcal(inputs) - calculateMinimumMacros(inputs).kcal,
  );
  const weeklyRate = (maxDeficitKcal * DAYS_PER_WEEK) / KCAL_PER_KG / inputs.weightKg;
  return clampToRange(weeklyRate, { min: 0, max: MAX_SAFE_WEEKLY_RATE });
}

function selectStrategy(
  input: MakeWeightInput,
  maxRate: number,
): { strategy: CutStrategy; weeklyRate: number; goalKg: number } {
  const { latestKg, targetKg, daysLeft } = input;
  if (!exceedsLimit(latestKg, targetKg))
    return { strategy: 'hold', weeklyRate: 0, goalKg: latestKg };

  const earlyRate = calculateWeeklyRate({ ...input, daysLeft: daysLeft - FINAL_PERIOD_DAYS });
  const maxEarlyRate = Math.min(MAX_EARLY_WEEKLY_RATE, maxRate);
  if (daysLeft > FINAL_PERIOD_DAYS && !exceedsLimit(earlyRate, maxEarlyRate))
    return { strategy: 'early', weeklyRate: earlyRate, goalKg: targetKg };

  const goalKg = targetKg * (1 - LIMIT_MARGIN_RATIO);
  return {
    strategy: exceedsLimit(calculateWeeklyRate(input), maxRate) ? 'infeasible' : 'full_length',
    weeklyRate: Math.min(maxRate, calculateWeeklyRate({ ...input, targetKg: goalKg })),
    goalKg,
  };
}

function listWeekEndDates(today: LocalDate, weighInDate: LocalDate): LocalDate[] {
  const endDates: LocalDate[] = [];
  let sunday = addLocalDays(getWeekStart(addLocalDays(today, 1)), DAYS_PER_WEEK - 1);
  while (sunday < weighInDate) {
    endDates.push(sunday);
    sunday = addLocalDays(sunday, DAYS_PER_WEEK);
  }
  return [...endDates, weighInDate];
}

function getDailyMacros(inputs: EnergyInputs, deficitKcal: number): Macros {
  const kcal = calculateExpenditureKcal(inputs) - deficitKcal;
  return allocateMacros(Math.ceil(kcal / KCAL_STEP) * KCAL_STEP, inputs);
}
