import { type ScaleLinear, scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { G, Line } from 'react-native-svg';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Range } from '@/lib/domain/common/numbers';
import { ChartCanvas, ChartLabel } from './ChartCanvas';

export const CHART_MARGIN = { top: 8, right: 38, bottom: 22, left: 2 };
const Y_TICK_COUNT = 3;
const EDGE_ZONE = 8;

export interface ChartScales {
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  /** The pixel bounds of the plot area. */
  plot: { left: number; right: number; top: number; bottom: number };
}

interface CartesianChartProps {
  summary: string;
  height?: number;
  xRange: Range;
  yRange: Range;
  xTicks: { value: number; label: string }[];
  formatY?: (value: number) => string;
  /** Draws the marks, with the components of marks.tsx or any SVG element. */
  children: (scales: ChartScales) => ReactNode;
}

/** Labelled axes and grid lines. */
export function CartesianChart({
  summary,
  height = 160,
  xRange,
  yRange,
  xTicks,
  formatY = String,
  children,
}: CartesianChartProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ChartCanvas summary={summary} height={height}>
      {(width) => {
        const plot = {
          left: CHART_MARGIN.left,
          right: width - CHART_MARGIN.right,
          top: CHART_MARGIN.top,
          bottom: height - CHART_MARGIN.bottom,
        };
        const scaleX = scaleLinear([xRange.min, xRange.max], [plot.left, plot.right]);
        const scaleY = scaleLinear([yRange.min, yRange.max], [plot.bottom, plot.top]);
        return (
          <>
            {scaleY.ticks(Y_TICK_COUNT).map((value) => (
              <G key={value}>
                <Line
                  x1={plot.left}
                  x2={plot.right}
                  y1={scaleY(value)}
                  y2={scaleY(value)}
                  stroke={colors.inactive}
                  strokeDasharray="3 4"
                />
                <ChartLabel x={width} y={scaleY(value) + 4} textAnchor="end">
                  {formatY(value)}
                </ChartLabel>
              </G>
            ))}
            {children({ scaleX, scaleY, plot })}
            {xTicks.map(({ value, label }, index) => (
              <ChartLabel
                key={index}
                x={scaleX(value)}
                y={height - 4}
                textAnchor={getTickAnchor(scaleX(value), plot)}
              >
                {label}
              </ChartLabel>
            ))}
          </>
        );
      }}
    </ChartCanvas>
  );
}

function getTickAnchor(x: number, plot: ChartScales['plot']): 'start' | 'middle' | 'end' {
  if (x < plot.left + EDGE_ZONE) return 'start';
  return x >= plot.right ? 'end' : 'middle';
}
