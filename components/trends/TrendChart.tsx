import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { G, Line } from 'react-native-svg';
import { CartesianChart, CHART_MARGIN, type ChartScales } from '@/components/charts/CartesianChart';
import { BarMark, DotMark, LineMark } from '@/components/charts/marks';
import { useToday } from '@/hooks/runtime/useClock';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { ChartPoint } from '@/lib/domain/common/chartPoints';
import type { LocalDate } from '@/lib/domain/common/dates';
import type { Range } from '@/lib/domain/common/numbers';
import { isWeeklyTotal, type TrendMetric } from '@/lib/domain/trends/trendMetrics';
import { formatWeek, METRIC_STYLES } from './metricDisplay';

// More weeks than this are too narrow for bars, dots or taps.
const MAX_DETAILED_WEEK_COUNT = 60;
const MIN_Y_PADDING = 3;
const Y_PADDING_RATIO = 0.2;
const UNSELECTED_OPACITY = 0.5;

interface TrendChartProps {
  metric: TrendMetric;
  /** One for each week, with its index as `x` and its value in the display unit as `y`. */
  points: (ChartPoint & { weekStart: LocalDate })[];
  average: number | null;
  selectedWeekStart: LocalDate;
  formatValue: (value: number) => string;
  onSelectWeek: (weekStart: LocalDate) => void;
}

export function TrendChart(props: TrendChartProps): ReactElement {
  const { metric, points, onSelectWeek } = props;
  return (
    <View>
      <TrendPlot {...props} />
      {points.length <= MAX_DETAILED_WEEK_COUNT && (
        <View aria-hidden style={styles.weekTargets}>
          {points.map(({ weekStart }) => (
            <Pressable
              key={weekStart}
              testID={`${metric}-${weekStart}`}
              tabIndex={-1}
              style={styles.weekTarget}
              onPress={() => onSelectWeek(weekStart)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function TrendPlot(props: TrendChartProps): ReactElement {
  const { metric, points, average, formatValue } = props;
  const { colors } = useTheme();
  const today = useToday();
  const values = points.flatMap(({ y }) => y ?? []);
  const valueRange = { min: Math.min(...values), max: Math.max(...values) };
  const xRange = { min: -0.5, max: points.length - 0.5 };
  const edgePoints = points.filter(({ x }) => x === 0 || x === points.length - 1);
  return (
    <CartesianChart
      summary={getText('history.trends.chartSummary', {
        title: getText(`history.trends.metrics.${metric}.title`),
        count: points.length,
        min: formatValue(valueRange.min),
        max: formatValue(valueRange.max),
      })}
      xRange={xRange}
      yRange={getAxisRange(metric, valueRange)}
      xTicks={edgePoints.map(({ x, weekStart }) => ({
        value: x === 0 ? xRange.min : xRange.max,
        label: formatWeek(weekStart, today),
      }))}
      formatY={formatValue}
    >
      {(scales) => (
        <>
          <WeekMarks {...props} scales={scales} />
          {average !== null && (
            <Line
              x1={scales.plot.left}
              x2={scales.plot.right}
              y1={scales.scaleY(average)}
              y2={scales.scaleY(average)}
              stroke={colors.muted}
              strokeWidth={1.5}
            />
          )}
        </>
      )}
    </CartesianChart>
  );
}

function WeekMarks({
  metric,
  points,
  selectedWeekStart,
  scales,
}: TrendChartProps & { scales: ChartScales }): ReactElement {
  const mark = { scales, color: METRIC_STYLES[metric].color };
  const selectedPoints = points.filter((point) => point.weekStart === selectedWeekStart);
  const isDetailed = points.length <= MAX_DETAILED_WEEK_COUNT;
  if (isDetailed && isWeeklyTotal(metric))
    return (
      <>
        <G opacity={UNSELECTED_OPACITY}>
          <BarMark {...mark} points={points} />
        </G>
        <BarMark {...mark} points={selectedPoints} />
      </>
    );
  return (
    <>
      <LineMark {...mark} points={points.filter(({ y }) => y !== null)} hasArea />
      {isDetailed && <DotMark {...mark} points={points} />}
      <DotMark {...mark} points={selectedPoints} diameter={13} />
      <DotMark {...mark} points={selectedPoints} color="card" diameter={7} />
    </>
  );
}

/** The pace axis is reversed, so that faster is higher. */
function getAxisRange(metric: TrendMetric, { min, max }: Range): Range {
  if (isWeeklyTotal(metric)) return { min: 0, max: Math.max(max, MIN_Y_PADDING) };
  const padding = Math.max(MIN_Y_PADDING, (max - min) * Y_PADDING_RATIO);
  if (metric === 'pace') return { min: max + padding, max: Math.max(0, min - padding) };
  return { min: min - padding, max: max + padding };
}

const styles = StyleSheet.create({
  weekTargets: { position: 'absolute', ...CHART_MARGIN, flexDirection: 'row' },
  weekTarget: { flex: 1 },
});
