import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CartesianChart } from '@/components/charts/CartesianChart';
import { DotMark, LineMark } from '@/components/charts/marks';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { KG_PER_UNIT } from '@/components/weight/weightText';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type ComparisonMetric, findValueAt, type SeriesPoint } from '@/lib/domain/camp/comparison';
import { METERS_PER_UNIT } from '@/lib/domain/common/distance';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { Profile } from '@/types/records';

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
  const divisor = getDivisor(metric, profile);
  const [currentPoints = [], earlierPoints = []] = [current, earlier].map((points) =>
    points.map(({ x, y }) => ({ x, y: y / divisor })),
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

/** Returns the stored units in one display unit. */
function getDivisor(metric: ComparisonMetric, { weightUnit, distanceUnit }: Profile): number {
  if (metric === 'weight') return KG_PER_UNIT[weightUnit];
  return metric === 'roadwork' ? METERS_PER_UNIT[distanceUnit] : 1;
}

function formatValue(
  metric: ComparisonMetric,
  value: number | null,
  { weightUnit, distanceUnit }: Profile,
): { value: string | null; unit?: string } {
  if (value === null) return { value };
  if (metric === 'weight') return getWeightQuantity(value, weightUnit);
  if (metric === 'roadwork')
    return { value: (value / METERS_PER_UNIT[distanceUnit]).toFixed(1), unit: distanceUnit };
  return { value: formatInteger(value) };
}

const styles = StyleSheet.create({
  swatch: { width: 4, alignSelf: 'stretch', borderRadius: RADIUS.pill },
});
