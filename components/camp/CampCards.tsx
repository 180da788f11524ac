import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { CAMP_STYLES } from '@/constants/camp';
import { useProfile } from '@/hooks/account/useProfile';
import type { CampOverview } from '@/hooks/camp/useCamps';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { Camp } from '@/types/records';

import { CampCountdownCard } from './CampCountdownCard';
import { CampToolsCard } from './CampToolsCard';
import { MakingWeightCard } from './MakingWeightCard';
import { FightRecordCard } from './record/FightRecordCard';
import { ResultPrompt } from './record/ResultPrompt';

interface CampCardsProps extends CampOverview {
  currentCamp: Camp | null;
}

export function CampCards({ camps, latestWeighIn, currentCamp }: CampCardsProps): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();

  return (
    <Columns
      first={
        currentCamp ? (
          <>
            <CampCountdownCard
              camp={currentCamp}
              latestWeighIn={latestWeighIn}
              weightUnit={weightUnit}
            />
            <ResultPrompt camps={camps} />
            <MakingWeightCard camp={currentCamp} latestWeighIn={latestWeighIn} />
          </>
        ) : (
          <>
            <ResultPrompt camps={camps} />
            <Card>
              <EmptyState
                {...CAMP_STYLES.camp}
                title={getText('camp.empty.title')}
                message={getText('camp.empty.message')}
                action={{
                  label: getText('camp.empty.action'),
                  onPress: () => navigation.navigate('CampForm'),
                }}
              />
            </Card>
          </>
        )
      }
      second={
        <>
          {currentCamp && <CampToolsCard camp={currentCamp} />}
          <ListCard>
            <ListRow
              {...CAMP_STYLES.weight}
              title={getText('camp.weight.title')}
              subtitle={getText('camp.weight.description')}
              onPress={() => navigation.navigate('Weight')}
            />
            <ListRow
              {...CAMP_STYLES.readiness}
              title={getText('camp.readiness.title')}
              subtitle={getText('camp.readiness.description')}
              onPress={() => navigation.navigate('Readiness')}
            />
          </ListCard>
          {camps.length > 0 && (
            <FightRecordCard camps={camps.filter((camp) => camp !== currentCamp)} />
          )}
        </>
      }
    />
  );
}
