import type { ReactElement } from 'react';
import { CampCountdownCard } from '@/components/camp/CampCountdownCard';
import { MakeWeightFigures } from '@/components/camp/MakeWeightFigures';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { WeightChart } from '@/components/weight/WeightChart';
import { CAMP_STYLES } from '@/constants/camp';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { addLocalDays } from '@/lib/domain/common/dates';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { SquadEntry } from '@/lib/domain/gym/squad';
import type { WeighIn } from '@/types/records';

const CHART_DAY_COUNT = 60;
const LISTED_WEIGH_IN_COUNT = 14;

interface WeightSectionProps {
  entry: SquadEntry;
  weighIns: WeighIn[];
}

export function WeightSection({ entry, weighIns }: WeightSectionProps): ReactElement {
  const { weightUnit } = useProfile();
  return (
    <>
      {entry.camp && (
        <CampCountdownCard
          camp={entry.camp}
          latestWeighIn={entry.fighter.latestWeighIn}
          weightUnit={weightUnit}
        />
      )}
      {weighIns.length > 0 ? (
        <WeighIns entry={entry} weighIns={weighIns} />
      ) : (
        <Card>
          <EmptyState
            {...CAMP_STYLES.weight}
            title={getText('gym.fighter.noWeighIns')}
            message={getText('gym.fighter.emptyMessage')}
          />
        </Card>
      )}
    </>
  );
}

function WeighIns({ entry: { makeWeight }, weighIns }: WeightSectionProps): ReactElement {
  const { weightUnit } = useProfile();
  const today = useToday();
  return (
    <>
      <Card
        title={getText(makeWeight ? 'gym.fighter.makingWeight' : 'gym.fighter.sections.weight')}
      >
        {makeWeight && <MakeWeightFigures summary={makeWeight} weightUnit={weightUnit} />}
        <WeightChart
          weighIns={weighIns}
          weightUnit={weightUnit}
          startDate={addLocalDays(today, -CHART_DAY_COUNT)}
          endDate={today}
          limitKg={makeWeight?.targetKg}
        />
      </Card>
      <ListCard>
        {weighIns.slice(0, LISTED_WEIGH_IN_COUNT).map(({ id, localDate, measuredAt, kg }) => (
          <ListRow
            key={id}
            title={formatRelativeDate(localDate, today)}
            subtitle={formatTime(measuredAt)}
            trailing={<Metric variant="metricSmall" {...getWeightQuantity(kg, weightUnit)} />}
          />
        ))}
      </ListCard>
    </>
  );
}
