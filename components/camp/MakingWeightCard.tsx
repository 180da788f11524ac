import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { LogWeighInButton } from '@/components/weight/LogWeighInButton';
import { WeightChart } from '@/components/weight/WeightChart';
import { useProfile } from '@/hooks/account/useProfile';
import { useCutPlan } from '@/hooks/camp/useCutPlan';
import { useToday } from '@/hooks/runtime/useClock';
import { useWeighIns } from '@/hooks/weight/useWeighIns';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { isCutClosed, summarizeMakeWeight } from '@/lib/domain/camp/makeWeight';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { Camp, WeighIn } from '@/types/records';

import { MakeWeightAdvice } from './MakeWeightAdvice';
import { MakeWeightFigures } from './MakeWeightFigures';

interface MakingWeightCardProps {
  camp: Camp;
  latestWeighIn: WeighIn | null;
}

export function MakingWeightCard({ camp, latestWeighIn }: MakingWeightCardProps): ReactElement {
  const { weightUnit } = useProfile();
  const today = useToday();
  const summary = summarizeMakeWeight(camp, latestWeighIn, today);
  const isClosed = isCutClosed(camp, today);
  const plan = useCutPlan(camp);
  // An open cut also charts a latest weigh-in from before the camp, because its status uses it.
  const isLatestBeforeCamp = !isClosed && latestWeighIn && latestWeighIn.localDate < camp.startDate;
  const range = {
    startDate: isLatestBeforeCamp ? latestWeighIn.localDate : camp.startDate,
    endDate: camp.weighInDate,
  };
  const query = useWeighIns(range);

  return (
    <Card
      title={getText('camp.makeWeight.title')}
      accessory={
        <AppText variant="caption" color="muted">
          {getText('camp.makeWeight.weighInDate', { date: formatDate(camp.weighInDate) })}
        </AppText>
      }
    >
      {summary && <MakeWeightFigures summary={summary} weightUnit={weightUnit} />}
      {summary && <MakeWeightAdvice summary={summary} />}
      <QueryView query={query}>
        {(weighIns) => (
          <>
            {isClosed && <ClosedCutFigures camp={camp} weighIns={weighIns} />}
            <WeightChart
              {...range}
              weighIns={weighIns}
              weightUnit={weightUnit}
              limitKg={camp.targetKg}
              projection={plan?.weeks.map(({ endDate, targetKg }) => ({
                localDate: endDate,
                kg: targetKg,
              }))}
            />
          </>
        )}
      </QueryView>
      {!isClosed && <LogWeighInButton variant="secondary" size="small" />}
    </Card>
  );
}

function ClosedCutFigures({ camp, weighIns }: { camp: Camp; weighIns: WeighIn[] }): ReactElement {
  const startKg = weighIns.find(({ localDate }) => localDate < camp.weighInDate)?.kg ?? null;
  const { weightUnit } = useProfile();
  const figures = [
    { name: 'start', kg: startKg, rounding: 'nearest' },
    { name: 'limit', kg: camp.targetKg, rounding: 'down' },
    { name: 'official', kg: camp.officialKg, rounding: 'nearest' },
  ] as const;

  return (
    <Row justify="space-between" gap="sm" wraps>
      {figures.map(({ name, kg, rounding }) => (
        <Metric
          key={name}
          label={getText(`camp.makeWeight.${name}`)}
          variant={weightUnit === 'kg' ? 'metric' : 'metricSmall'}
          {...(kg === null ? { value: null } : getWeightQuantity(kg, weightUnit, rounding))}
        />
      ))}
    </Row>
  );
}
