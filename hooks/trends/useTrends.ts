import type { UseQueryResult } from '@tanstack/react-query';
import { getTrends, listTrendWeeks, TREND_TABLES, type Trends } from '@/lib/db/trends/trendQueries';
import { type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import {
  getPeriodStart,
  PERIOD_WEEK_COUNTS,
  type TrendPeriod,
  type TrendWeek,
} from '@/lib/domain/trends/trendWeeks';
import { useAccount, useFeatureAccess } from '../account/useAccount';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useToday } from '../runtime/useClock';

export function useTrends(period: TrendPeriod): UseQueryResult<Trends> {
  const endDate = useTrendEndDate();
  return useDatabaseQuery({
    queryKey: ['trends', endDate, period],
    tables: TREND_TABLES,
    read: (db) => getTrends(db, endDate, PERIOD_WEEK_COUNTS[period]),
    keepsPreviousData: true,
  });
}

export function useRecentWeeks(weekCount: number): UseQueryResult<TrendWeek[]> {
  const endDate = useToday();
  return useDatabaseQuery({
    queryKey: ['recentWeeks', endDate, weekCount],
    tables: TREND_TABLES,
    read: (db) => listTrendWeeks(db, { startDate: getPeriodStart(endDate, weekCount), endDate }),
  });
}

/** After a subscription expires, trends end on its last day. */
function useTrendEndDate(): LocalDate {
  const today = useToday();
  const { subscription } = useAccount();
  if (useFeatureAccess('trends') === 'allowed' || !subscription) return today;
  const expiryDate = toLocalDate(Date.parse(subscription.expiresAt));
  return expiryDate < today ? expiryDate : today;
}
