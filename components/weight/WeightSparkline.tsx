import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';

import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { LineMark } from '@/components/charts/marks';
import { SIZE, SPACING } from '@/constants/layout';
import { toEpochDay } from '@/lib/domain/weight/weightTrend';
import type { WeighIn, WeightUnit } from '@/types/records';

import { describeWeighIns } from './weightText';

const HEIGHT = SIZE.touchTarget;
const STROKE_MARGIN = 2;

interface WeightSparklineProps {
  /** Oldest first, on at least two dates. */
  weighIns: WeighIn[];
  weightUnit: WeightUnit;
}

export function WeightSparkline({ weighIns, weightUnit }: WeightSparklineProps): ReactElement {
  const lastKgByDay = new Map(weighIns.map(({ localDate, kg }) => [toEpochDay(localDate), kg]));
  const getExtent = (values: number[]): number[] => [Math.min(...values), Math.max(...values)];

  return (
    <ChartCanvas summary={describeWeighIns(weighIns, weightUnit)} height={HEIGHT}>
      {(width) => {
        const plot = {
          left: STROKE_MARGIN,
          right: width - STROKE_MARGIN,
          top: STROKE_MARGIN,
          bottom: HEIGHT,
        };
        const scaleX = scaleLinear(getExtent([...lastKgByDay.keys()]), [plot.left, plot.right]);
        const scaleY = scaleLinear(getExtent([...lastKgByDay.values()]), [
          HEIGHT - SPACING.md,
          plot.top,
        ]);
        const points = [...lastKgByDay].map(([x, y]) => ({ x, y }));
        return <LineMark scales={{ plot, scaleX, scaleY }} points={points} color="blue" hasArea />;
      }}
    </ChartCanvas>
  );
}
