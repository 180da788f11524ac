import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CartesianChart } from '@/components/charts/CartesianChart';
import { DotMark, LineMark } from '@/components/charts/marks';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { type ComparisonMetric, findValueAt, type SeriesPoint } from '@/lib/domain/camp/comparison';

import { convertValue, formatTick, formatValue } from './metricUnits';

const METRIC_COLORS: Record<ComparisonMetric, ColorName> = {
  weight: 'blue',
  load: 'violet',
  sparring: 'red',
  roadwork: 'green',
  readiness: 'sky',
};

interface MetricComparisonCardProps {
  metric: ComparisonMetric;
  current: SeriesPoint[];
  earlier: SeriesPoint[];
  /** The `x` at which the two figures are compared. */
  offset: number;
}

export function MetricComparisonCard({
  metric,
  current,
  earlier,
  offset,
}: MetricComparisonCardProps): ReactElement {
  const { colors } = useTheme();
  const profile = useProfile();
  const title = getText(`camp.comparison.metrics.${metric}`);
  const [currentPoints = [], earlierPoints = []] = [current, earlier].map((points) =>
    points.map(({ x, y }) => ({ x, y: convertValue(metric, y, profile) })),
  );
  const values = [...currentPoints, ...earlierPoints].map(({ y }) => y);
  const minX = Math.min(-1, current[0]?.x ?? 0, earlier[0]?.x ?? 0);
  const figures = [
    { name: 'current', points: current, color: METRIC_COLORS[metric] },
    { name: 'earlier', points: earlier, color: 'slate' },
  ] as const;

  return (
    <Card title={title}>
      <Row>
        {figures.map(({ name, points, color }) => (
          <Row key={name} gap="sm" isFlexible>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Metric
              label={getText(`camp.comparison.${name}`)}
              variant="metricSmall"
              {...formatValue(metric, findValueAt(points, offset), profile)}
            />
          </Row>
        ))}
      </Row>
      {values.some((value) => value > 0) ? (
        <CartesianChart
          summary={getText('camp.comparison.chartSummary', { title })}
          height={140}
          formatY={(value) => formatTick(metric, value, profile)}
          xRange={{ min: minX - 1, max: 0 }}
          yRange={{
            min: Math.floor(Math.min(...values)),
            max: Math.floor(Math.max(...values)) + 1,
          }}
          xTicks={[
            { value: minX - 1, label: getText('camp.comparison.daysOut', { count: -minX }) },
            { value: 0, label: getText('camp.countdown.fightDay') },
          ]}
        >
          {(scales) => (
            <>
              <LineMark scales={scales} points={earlierPoints} color="slate" isDashed />
              <LineMark scales={scales} points={currentPoints} color={METRIC_COLORS[metric]} />
              <DotMark
                scales={scales}
                points={currentPoints.slice(-1)}
                color={METRIC_COLORS[metric]}
                diameter={9}
              />
            </>
          )}
        </CartesianChart>
      ) : (
        <AppText variant="caption" color="muted">
          {getText('camp.comparison.noData')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.pill },
});
