import { addLocalDays, countDaysBetween, getWeekStart, type LocalDate } from '../common/dates';

export const EMPTY_WEEK = {
  /** RPE × minutes. */
  load: 0,
  unratedCount: 0,
  roundCount: 0,
  sparringRoundCount: 0,
  distanceM: 0,
  /** Covers the runs that have a distance, as does `runDistanceM`. */
  runSec: 0,
  runDistanceM: 0,
  recoverySumBpm: 0,
  recoveryCount: 0,
  readinessSum: 0,
  readinessCount: 0,
};

export type WeekTotals = typeof EMPTY_WEEK;

/** The sums of one Monday-to-Sunday week. */
export type TrendWeek = WeekTotals & { weekStart: LocalDate };

/** The length of each period, counting the current week. Null is all time. */
export const PERIOD_WEEK_COUNTS = { month: 4, quarter: 12, halfYear: 26, year: 52, all: null };

export type TrendPeriod = keyof typeof PERIOD_WEEK_COUNTS;

/** Returns the Monday that starts the `weekCount` weeks whose last contains `endDate`. */
export function getPeriodStart(endDate: LocalDate, weekCount: number): LocalDate {
  return addLocalDays(getWeekStart(endDate), -7 * (weekCount - 1));
}

/** Merges partial sums into one entry for every week from `startDate` to `endDate`. */
export function fillWeeks(
  rows: (Partial<WeekTotals> & { weekStart: LocalDate })[],
  startDate: LocalDate,
  endDate: LocalDate,
): TrendWeek[] {
  const totalsByWeek = new Map<LocalDate, Partial<WeekTotals>>();
  for (const row of rows)
    totalsByWeek.set(row.weekStart, { ...totalsByWeek.get(row.weekStart), ...row });
  const firstWeekStart = getWeekStart(startDate);
  const weekCount = Math.floor(countDaysBetween(firstWeekStart, endDate) / 7) + 1;
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addLocalDays(firstWeekStart, index * 7);
    return { ...EMPTY_WEEK, ...totalsByWeek.get(weekStart), weekStart };
  });
}
