import type { ReactElement } from 'react';

import { CartesianChart } from '@/components/charts/CartesianChart';
import { BarMark } from '@/components/charts/marks';
import { AppText } from '@/components/ui/text/AppText';
import { createDateAxis } from '@/components/charts/chartAxes';
import { READINESS_BAND_COLORS } from '@/constants/camp';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { sumBy } from '@/lib/domain/common/numbers';
import { getReadinessBand, SCORE_RANGE } from '@/lib/domain/readiness/score';
import { toEpochDay } from '@/lib/domain/weight/weightTrend';
import type { Readiness } from '@/types/records';

interface ReadinessChartProps {
  /** In any order. Those outside the dates are left out. */
  days: readonly Pick<Readiness, 'localDate' | 'score'>[];
  startDate: LocalDate;
  endDate: LocalDate;
}

export function ReadinessChart({ days, startDate, endDate }: ReadinessChartProps): ReactElement {
  const today = useToday();
  const points = days
    .filter(({ localDate }) => localDate >= startDate && localDate <= endDate)
    .flatMap(({ localDate, score }) =>
      score === null ? [] : { x: toEpochDay(localDate), y: score },
    );
  if (points.length === 0)
    return <AppText color="muted">{getText('camp.readiness.noneInPeriod')}</AppText>;

  const scores = points.map(({ y }) => y);
  return (
    <CartesianChart
      summary={getText('camp.readiness.chartSummary', {
        mean: Math.round(sumBy(scores, Number) / scores.length),
        min: Math.min(...scores),
        max: Math.max(...scores),
      })}
      height={140}

      yRange={SCORE_RANGE}
      {...createDateAxis(startDate, endDate, today)}
    >
      {(scales) =>
        Object.entries(READINESS_BAND_COLORS).map(([band, color]) => (
          <BarMark
            key={band}
            scales={scales}
            points={points.filter(({ y }) => getReadinessBand(y) === band)}
            color={color}
          />
        ))
      }
    </CartesianChart>
  );
}
