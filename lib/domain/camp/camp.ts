import type { Camp } from '@/types/records';

import { countDaysBetween, type LocalDate } from '../common/dates';

export const DAYS_PER_WEEK = 7;
export const FIGHT_RESULTS = ['win', 'loss', 'draw', 'no_contest'] as const;

const RESULT_PROMPT_DAYS = 14;

export type CampStatus = 'planned' | 'active' | 'done';
export type FightResult = NonNullable<Camp['result']>;
export type CampDates = Pick<Camp, 'startDate' | 'fightDate'>;

export function getCampStatus(camp: Camp, today: LocalDate): CampStatus {
  if (camp.result !== null || today > camp.fightDate) return 'done';
  return today < camp.startDate ? 'planned' : 'active';
}

/** Returns the active camp, or else the next planned one. Among several, the nearest fight wins. */
export function selectCurrentCamp(camps: readonly Camp[], today: LocalDate): Camp | null {
  const sortedCamps = [...camps].sort((a, b) => a.fightDate.localeCompare(b.fightDate));
  const findCamp = (status: CampStatus): Camp | undefined =>
    sortedCamps.find((camp) => getCampStatus(camp, today) === status);
  return findCamp('active') ?? findCamp('planned') ?? null;
}

/** Counts the days to the weigh-in. The day itself counts as 1. */
export function getDaysLeft({ weighInDate }: Pick<Camp, 'weighInDate'>, today: LocalDate): number {
  return Math.max(1, countDaysBetween(today, weighInDate));
}

export function getDaysToFight({ fightDate }: CampDates, today: LocalDate): number {
  return countDaysBetween(today, fightDate);
}

/** Includes the start date and the fight date. */
export function countCampDays({ startDate, fightDate }: CampDates): number {
  return countDaysBetween(startDate, fightDate) + 1;
}

/** The fight date belongs to the last week, so a fight 56 days after the start gives 8. */
export function countCampWeeks(camp: CampDates): number {
  return Math.max(1, Math.ceil((countCampDays(camp) - 1) / DAYS_PER_WEEK));
}

export function getCampWeekNumber(camp: CampDates, today: LocalDate): number {
  const weekIndex = Math.floor(countDaysBetween(camp.startDate, today) / DAYS_PER_WEEK);
  return Math.min(weekIndex + 1, countCampWeeks(camp));
}

/** A camp may start on the date of the previous fight, as in a tournament. */
export function findOverlappingCamp(camps: readonly Camp[], dates: CampDates): Camp | undefined {
  return camps.find(
    ({ startDate, fightDate }) =>
      fightDate === dates.fightDate || (startDate < dates.fightDate && dates.startDate < fightDate),
  );
}

export function countResults(camps: readonly Camp[], result: FightResult): number {
  return camps.filter((camp) => camp.result === result).length;
}

/** Finds a camp without a result, from its weigh-in until RESULT_PROMPT_DAYS after its fight. */
export function findCampAwaitingResult(camps: readonly Camp[], today: LocalDate): Camp | undefined {
  return camps.find(
    ({ result, weighInDate, fightDate }) =>
      result === null &&
      weighInDate <= today &&
      countDaysBetween(fightDate, today) <= RESULT_PROMPT_DAYS,
  );
}
