import type { ReactElement } from 'react';

import { MakeWeightStatusCard } from '@/components/camp/MakeWeightStatusCard';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { LogWeighInButton } from '@/components/weight/LogWeighInButton';
import { WeighInList } from '@/components/weight/WeighInList';
import { WeightHistoryCard } from '@/components/weight/WeightHistoryCard';
import { CAMP_STYLES } from '@/constants/camp';
import { useCampOverview } from '@/hooks/camp/useCamps';
import { useToday } from '@/hooks/runtime/useClock';
import { useWeighIns } from '@/hooks/weight/useWeighIns';
import { getText } from '@/i18n/getText';
import { selectCurrentCamp } from '@/lib/domain/camp/camp';
import { summarizeMakeWeight } from '@/lib/domain/camp/makeWeight';
import type { WeighIn } from '@/types/records';

export function WeightScreen(): ReactElement {
  const query = useWeighIns();

  return (
    <DetailScreen
      width={query.data?.length === 0 ? 'narrow' : 'wide'}
      title={getText('camp.weight.title')}
      footer={<LogWeighInButton />}
    >
      <QueryView query={query}>{(weighIns) => <WeightCards weighIns={weighIns} />}</QueryView>
    </DetailScreen>
  );
}

function WeightCards({ weighIns }: { weighIns: WeighIn[] }): ReactElement {
  const today = useToday();
  const camp = selectCurrentCamp(useCampOverview().data?.camps ?? [], today);
  const latestWeighIn = weighIns.at(-1);

  if (!latestWeighIn)
    return (
      <Card>
        <EmptyState
          {...CAMP_STYLES.weight}
          title={getText('camp.weight.emptyTitle')}
          message={getText('camp.weight.emptyMessage')}
        />
      </Card>
    );

  const summary = camp && summarizeMakeWeight(camp, latestWeighIn, today);
  return (
    <Columns
      first={
        <>
          <WeightHistoryCard
            weighIns={weighIns}
            latestWeighIn={latestWeighIn}
            limitKg={camp?.targetKg}
          />
          {summary && <MakeWeightStatusCard summary={summary} />}
        </>
      }
      second={<WeighInList weighIns={weighIns} />}
    />
  );
}
