import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import type { Trends } from '@/lib/db/trends/trendQueries';
import { getWeekStart, type LocalDate } from '@/lib/domain/common/dates';
import { sumBy } from '@/lib/domain/common/numbers';
import {
  getWeekValue,
  isWeeklyTotal,
  summarizeMetric,
  type TrendMetric,
} from '@/lib/domain/trends/trendMetrics';
import { ChangeBadge } from './ChangeBadge';
import { formatWeek, getMetricFormat, METRIC_STYLES } from './metricDisplay';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  metric: TrendMetric;
  trends: Trends;
  /** The last week is selected when this is not in the period. */
  selectedWeekStart: LocalDate | undefined;
  onSelectWeek: (weekStart: LocalDate) => void;
}

export function TrendCard(props: TrendCardProps): ReactElement {
  const { metric, trends } = props;
  const hasValues = trends.weeks.some((week) => getWeekValue(metric, week));
  const unratedCount = metric === 'load' ? sumBy(trends.weeks, (week) => week.unratedCount) : 0;
  return (
    <Card>
      <Row>
        <IconTile {...METRIC_STYLES[metric]} />
        <Stack gap="none" isFlexible>
          <AppText role="heading" variant="cardTitle">
            {getText(`history.trends.metrics.${metric}.title`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {getText(`history.trends.metrics.${metric}.${hasValues ? 'description' : 'empty'}`)}
          </AppText>
        </Stack>
      </Row>
      {hasValues && <TrendFigures {...props} />}
      {unratedCount > 0 && (
        <AppText variant="caption" color="muted">
          {getText('history.trends.unrated', { count: unratedCount })}
        </AppText>
      )}
    </Card>
  );
}

function TrendFigures({
  metric,
  trends: { weeks, previousWeeks, range },
  selectedWeekStart,
  onSelectWeek,
}: TrendCardProps): ReactElement {
  const today = useToday();
  const { unit, factor, formatValue } = getMetricFormat(metric, useProfile().distanceUnit);
  const convertValue = (value: number | null): number | null =>
    value === null ? null : value * factor;
  const formatOptional = (value: number | null = null): string | null =>
    value === null ? null : formatValue(value);

  const summary = summarizeMetric(metric, weeks, previousWeeks);
  const average = convertValue(summary.average);
  const points = weeks.map((week, x) => ({
    x,
    y: convertValue(getWeekValue(metric, week)),
    weekStart: week.weekStart,
  }));
  const selected = points.find((point) => point.weekStart === selectedWeekStart) ?? points.at(-1);
  const weekStart = selected?.weekStart ?? range.startDate;
  const weekName = formatWeek(weekStart, today);
  const weekLabel =
    weekStart === getWeekStart(today)
      ? weekName
      : getText('history.trends.weekOf', { date: weekName });
  return (
    <>
      <Row>
        <Stack isFlexible>
          <Metric label={weekLabel} value={formatOptional(selected?.y)} unit={unit} />
        </Stack>
        <Stack isFlexible>
          <Metric
            label={getText(
              isWeeklyTotal(metric) ? 'history.trends.weeklyAverage' : 'history.trends.average',
            )}
            value={formatOptional(average)}
            unit={unit}
            color="muted"
          />
        </Stack>
      </Row>
      <TrendChart
        metric={metric}
        points={points}
        average={average}
        selectedWeekStart={weekStart}
        formatValue={formatValue}
        onSelectWeek={onSelectWeek}
      />
      {summary.changePercent !== null && (
        <Row>
          <ChangeBadge
            percent={summary.changePercent}
            isPace={metric === 'pace'}
            suffix={getText('history.trends.onPrevious', { count: previousWeeks.length })}
          />
        </Row>
      )}
    </>
  );
}
