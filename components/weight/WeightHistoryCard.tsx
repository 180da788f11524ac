import { type ReactElement, useState } from 'react';

import { type Period, PERIOD_DAYS, PeriodChips } from '@/components/charts/PeriodChips';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { addLocalDays, countDaysBetween } from '@/lib/domain/common/dates';
import { clampToRange } from '@/lib/domain/common/numbers';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { WeighIn } from '@/types/records';

import { WeightChart } from './WeightChart';
import { getChangeQuantity } from './weightText';

const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
const MIN_SPAN_DAYS = 7;

interface WeightHistoryCardProps {
  /** Oldest first. */
  weighIns: WeighIn[];
  latestWeighIn: WeighIn;
  limitKg?: number;
}

export function WeightHistoryCard({
  weighIns,
  latestWeighIn,
  limitKg,
}: WeightHistoryCardProps): ReactElement {
  const { weightUnit } = useProfile();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('month');
  const historyDays = countDaysBetween(weighIns[0]?.localDate ?? today, today);
  const spanDays = clampToRange(historyDays, { min: MIN_SPAN_DAYS, max: PERIOD_DAYS[period] });
  const startDate = addLocalDays(today, -spanDays);
  const firstInPeriod = weighIns.find(({ localDate }) => localDate >= startDate);

  return (
    <Card>
      <Row justify="space-between" align="flex-start" wraps>
        <Metric
          label={formatRelativeDate(latestWeighIn.localDate, today)}
          variant={weightUnit === 'st' ? 'metricMedium' : 'metricLarge'}
          {...getWeightQuantity(latestWeighIn.kg, weightUnit)}
        />
        {firstInPeriod && firstInPeriod.id !== latestWeighIn.id && (
          <Metric
            label={getText('camp.weight.change')}
            {...getChangeQuantity(latestWeighIn.kg - firstInPeriod.kg, weightUnit)}
          />
        )}
      </Row>
      <WeightChart
        weighIns={weighIns}
        weightUnit={weightUnit}
        startDate={startDate}
        endDate={today}
        limitKg={limitKg}
      />
      <PeriodChips options={PERIODS} value={period} onChange={setPeriod} />
    </Card>
  );
}
