import { type ReactElement, useState } from 'react';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { TrainingTotalsRow } from '@/components/history/TrainingTotalsRow';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { FEATURE_STYLES } from '@/constants/paidFeatures';
import { useTrends } from '@/hooks/trends/useTrends';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { Trends } from '@/lib/db/trends/trendQueries';
import type { LocalDate } from '@/lib/domain/common/dates';
import { PERIOD_WEEK_COUNTS, type TrendPeriod } from '@/lib/domain/trends/trendWeeks';
import { TimeByTypeCard } from './TimeByTypeCard';
import { TrendCard } from './TrendCard';

const PERIODS = Object.keys(PERIOD_WEEK_COUNTS) as TrendPeriod[];

export function TrendsView(): ReactElement {
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<TrendPeriod>('quarter');
  const trendsQuery = useTrends(period);
  return (
    <>
      <ReadOnlyNotice feature="trends" />
      <ChipGroup
        label={getText('history.trends.period')}
        layout="fill"
        options={PERIODS}
        value={period}
        getLabel={(option) => getText(`history.trends.periods.${option}`)}
        onChange={setPeriod}
      />
      <QueryView query={trendsQuery}>
        {(trends) =>
          trends.totals.sessionCount > 0 || trends.weeks.some((week) => week.readinessCount > 0) ? (
            <TrendCards trends={trends} />
          ) : (
            <Card>
              <EmptyState
                {...FEATURE_STYLES.trends}
                title={getText('history.trends.empty.title')}
                message={getText('history.trends.empty.message')}
                action={{
                  label: getText('history.empty.action'),
                  onPress: () => navigation.navigate('SessionForm', { draft: {} }),
                }}
              />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}

/** A week that is selected in one chart is selected in all. */
function TrendCards({ trends }: { trends: Trends }): ReactElement {
  const [selectedWeekStart, setSelectedWeekStart] = useState<LocalDate>();
  const cardProps = { trends, selectedWeekStart, onSelectWeek: setSelectedWeekStart };
  const { startDate, endDate } = trends.range;
  return (
    <Columns
      first={
        <>
          <Card label={`${formatDate(startDate, 'withYear')} – ${formatDate(endDate, 'withYear')}`}>
            <TrainingTotalsRow totals={trends.totals} />
          </Card>
          <TrendCard metric="load" {...cardProps} />
          {trends.typeTotals.length > 0 && <TimeByTypeCard typeTotals={trends.typeTotals} />}
          <TrendCard metric="rounds" {...cardProps} />
          <TrendCard metric="sparring" {...cardProps} />
        </>
      }
      second={
        <>
          <TrendCard metric="distance" {...cardProps} />
          <TrendCard metric="pace" {...cardProps} />
          <TrendCard metric="recovery" {...cardProps} />
          <TrendCard metric="readiness" {...cardProps} />
        </>
      }
    />
  );
}
