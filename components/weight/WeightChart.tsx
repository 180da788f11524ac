import type { ReactElement } from 'react';

import { CartesianChart } from '@/components/charts/CartesianChart';
import { DotMark, LineMark, ThresholdMark } from '@/components/charts/marks';
import { AppText } from '@/components/ui/text/AppText';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { formatWeightLimit } from '@/lib/domain/common/weight';
import {
  calculateWeightTrend,
  type DatedWeight,
  sortWeighIns,
  toWeightPoint,
  type WeightPoint,
} from '@/lib/domain/weight/weightTrend';
import type { WeighIn, WeightUnit } from '@/types/records';

import { createDateAxis, formatWeightTick } from '@/components/charts/chartAxes';
import { describeWeighIns, convertKg } from './weightText';

const Y_PADDING_KG = 0.5;

interface WeightChartProps {
  /** In any order. Those outside the dates are left out. */
  weighIns: readonly WeighIn[];
  weightUnit: WeightUnit;
  startDate: LocalDate;
  endDate: LocalDate;
  limitKg?: number;
  /** Planned weights, drawn as a dashed line from the latest weigh-in. */
  projection?: readonly DatedWeight[];
}

export function WeightChart({
  weighIns,
  weightUnit,
  startDate,
  endDate,
  limitKg,
  projection = [],
}: WeightChartProps): ReactElement {
  const today = useToday();
  const visible = sortWeighIns(
    weighIns.filter(({ localDate }) => localDate >= startDate && localDate <= endDate),
  );
  const latest = visible.at(-1);
  if (!latest) return <AppText color="muted">{getText('camp.weight.noneInPeriod')}</AppText>;

  const points = visible.map(toWeightPoint);
  const projectedPoints = [latest, ...projection].map(toWeightPoint);
  const valuesKg = [...points, ...projectedPoints].map(({ y }) => y).concat(limitKg ?? []);
  const convertPoint = ({ x, y }: WeightPoint): WeightPoint => ({ x, y: convertKg(y, weightUnit) });
  const latestPoints = [convertPoint(toWeightPoint(latest))];

  return (
    <CartesianChart
      summary={describeWeighIns(visible, weightUnit)}
      formatY={(value) => formatWeightTick(value, weightUnit)}
      yRange={{
        min: convertKg(Math.min(...valuesKg) - Y_PADDING_KG, weightUnit),
        max: convertKg(Math.max(...valuesKg) + Y_PADDING_KG, weightUnit),
      }}
      {...createDateAxis(startDate, endDate, today)}
    >
      {(scales) => (
        <>
          <LineMark
            scales={scales}
            points={calculateWeightTrend(points).map(convertPoint)}
            color="blue"
            hasArea
          />
          <DotMark
            scales={scales}
            points={points.map(convertPoint)}
            color="blue"
            diameter={4}
            opacity={0.45}
          />
          {limitKg !== undefined && (
            <ThresholdMark
              scales={scales}
              value={convertKg(limitKg, weightUnit)}
              label={getText('camp.weight.limit', {
                weight: formatWeightLimit(limitKg, weightUnit),
              })}
              color="accentText"
            />
          )}
          <LineMark
            scales={scales}
            points={projectedPoints.map(convertPoint)}
            color="blue"
            isDashed
          />
          <DotMark scales={scales} points={latestPoints} color="blue" diameter={13} />
          <DotMark scales={scales} points={latestPoints} color="card" diameter={7} />
        </>
      )}
    </CartesianChart>
  );
}
