import { type ReactElement, useState } from 'react';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { type Period, PERIOD_DAYS, PeriodChips } from '@/components/charts/PeriodChips';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { AppText } from '@/components/ui/text/AppText';
import { MonthList } from '@/components/ui/layout/MonthList';
import { READINESS_BAND_COLORS } from '@/constants/camp';
import { SIZE } from '@/constants/layout';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { addLocalDays } from '@/lib/domain/common/dates';
import { getReadinessBand, MEASUREMENTS, SCORE_RANGE } from '@/lib/domain/readiness/score';
import type { Readiness } from '@/types/records';

import { ReadinessChart } from './ReadinessChart';
import { formatMeasurement } from './readinessText';

const PERIODS = ['twoWeeks', 'month', 'quarter'] as const;

/** `days` is oldest first. */
export function ReadinessHistory({ days }: { days: Readiness[] }): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState<Period>('twoWeeks');

  return (
    <>
      <Card title={getText('camp.readiness.history')}>
        <ReadinessChart
          days={days}
          startDate={addLocalDays(today, 1 - PERIOD_DAYS[period])}
          endDate={today}
        />
        <PeriodChips options={PERIODS} value={period} onChange={setPeriod} />
      </Card>
      <MonthList
        records={days}
        describeMonth={({ length }) => getText('camp.readiness.monthSummary', { count: length })}
        renderRow={(day) => <ReadinessRow day={day} />}
      />
    </>
  );
}

function ReadinessRow({ day }: { day: Readiness }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { localDate, score } = day;
  const details = MEASUREMENTS.map(
    (name) => day[name] !== null && formatMeasurement(name, day[name]),
  );

  return (
    <ListRow
      leading={
        <ProgressRing
          fraction={(score ?? 0) / SCORE_RANGE.max}
          color={score === null ? 'slate' : READINESS_BAND_COLORS[getReadinessBand(score)]}
          size={SIZE.touchTarget}
          strokeWidth={4}
        >
          <AppText variant="captionStrong">{score ?? getText('common.noValue')}</AppText>
        </ProgressRing>
      }
      title={formatRelativeDate(localDate, today)}
      subtitle={joinDetails(...details)}
      onPress={() => navigation.navigate('ReadinessForm', { localDate })}
    />
  );
}
