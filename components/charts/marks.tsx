import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useId } from 'react';
import { Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/ui/useTheme';
import { type ChartPoint, reducePoints } from '@/lib/domain/common/chartPoints';
import type { ChartScales } from './CartesianChart';
import { ChartLabel } from './ChartCanvas';

const BAR_FILL_RATIO = 0.76;
const MAX_BAR_WIDTH = 44;
const BAR_RADIUS = 6;

interface MarkProps {
  scales: ChartScales;
  /** Sorted by `x`. A null `y` is a gap. */
  points: ChartPoint[];
  color: ColorName;
}

export function LineMark({
  scales: { scaleX, scaleY, plot },
  points,
  color,
  hasArea,
  isDashed,
}: MarkProps & { hasArea?: boolean; isDashed?: boolean }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const drawnPoints = reducePoints(points, Math.round(plot.right - plot.left));
  const hasValue = (point: ChartPoint): boolean => point.y !== null;
  const getX = (point: ChartPoint): number => scaleX(point.x);
  const getY = (point: ChartPoint): number => scaleY(point.y ?? 0);
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {hasArea && (
        <Path
          d={
            area(getX, plot.bottom, getY).defined(hasValue).curve(curveMonotoneX)(drawnPoints) ?? ''
          }
          fill={`url(#${gradientId})`}
        />
      )}
      <Path
        d={line(getX, getY).defined(hasValue).curve(curveMonotoneX)(drawnPoints) ?? ''}
        fill="none"
        stroke={colors[color]}
        strokeWidth={isDashed ? 1.8 : 2.4}
        strokeDasharray={isDashed ? '3 5' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** Draws every dot in one path, as a segment with round caps and almost no length. */
export function DotMark({
  scales: { scaleX, scaleY },
  points,
  color,
  diameter = 5,
  opacity = 1,
}: MarkProps & { diameter?: number; opacity?: number }): ReactElement {
  const { colors } = useTheme();
  const path = points
    .map(({ x, y }) => (y === null ? '' : `M${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}h.01`))
    .join('');
  return (
    <Path
      d={path}
      stroke={colors[color]}
      strokeWidth={diameter}
      strokeLinecap="round"
      opacity={opacity}
    />
  );
}

/** Expects consecutive bars to be 1 apart on the x axis. */
export function BarMark({
  scales: { scaleX, scaleY, plot },
  points,
  color,
}: MarkProps): ReactElement {
  const { colors } = useTheme();
  const width = Math.min(MAX_BAR_WIDTH, (scaleX(1) - scaleX(0)) * BAR_FILL_RATIO);
  return (
    <G fill={colors[color]}>
      {points.map(
        ({ x, y }) =>
          y !== null && (
            <Rect
              key={x}
              x={scaleX(x) - width / 2}
              y={scaleY(y)}
              width={width}
              height={plot.bottom - scaleY(y)}
              rx={Math.min(BAR_RADIUS, width / 3)}
            />
          ),
      )}
    </G>
  );
}

export function ThresholdMark({
  scales: { scaleY, plot },
  value,
  label,
  color,
}: Omit<MarkProps, 'points'> & { value: number; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={scaleY(value)}
        y2={scaleY(value)}
        stroke={colors[color]}
        strokeWidth={1.5}
      />
      <ChartLabel x={plot.left + 2} y={scaleY(value) - 6} color={color}>
        {label}
      </ChartLabel>
    </G>
  );
}
