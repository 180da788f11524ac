import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';

import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { LineMark } from '@/components/charts/marks';
import { SIZE, SPACING } from '@/constants/layout';
import { calculateWeightTrend, toWeightPoint } from '@/lib/domain/weight/weightTrend';
import type { WeighIn, WeightUnit } from '@/types/records';

import { describeWeighIns } from './weightText';

const HEIGHT = SIZE.touchTarget;
const STROKE_MARGIN = 2;
/** Keeps a change of a few grams from filling the chart's height. */
const MIN_SPAN_KG = 1;

interface WeightSparklineProps {
  /** Oldest first, on at least two dates. */
  weighIns: WeighIn[];
  weightUnit: WeightUnit;
}

export function WeightSparkline({ weighIns, weightUnit }: WeightSparklineProps): ReactElement {
  const points = calculateWeightTrend(weighIns.map(toWeightPoint));
  const days = points.map(({ x }) => x);
  const valuesKg = points.map(({ y }) => y);
  const [minKg, maxKg] = [Math.min(...valuesKg), Math.max(...valuesKg)];
  const paddingKg = Math.max(0, MIN_SPAN_KG - (maxKg - minKg)) / 2;

  return (
    <ChartCanvas summary={describeWeighIns(weighIns, weightUnit)} height={HEIGHT}>
      {(width) => {
        const plot = {
          left: STROKE_MARGIN,
          right: width - STROKE_MARGIN,
          top: STROKE_MARGIN,
          bottom: HEIGHT,
        };
        const scaleX = scaleLinear([Math.min(...days), Math.max(...days)], [plot.left, plot.right]);
        const scaleY = scaleLinear(
          [minKg - paddingKg, maxKg + paddingKg],
          [HEIGHT - SPACING.md, plot.top],
        );
        return <LineMark scales={{ plot, scaleX, scaleY }} points={points} color="blue" hasArea />;
      }}
    </ChartCanvas>
  );
}
