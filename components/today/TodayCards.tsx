import type { ReactElement } from 'react';

import { UpgradeBanner } from '@/components/account/UpgradeBanner';
import { CampCountdownCard } from '@/components/camp/CampCountdownCard';
import { MakingWeightCard } from '@/components/camp/MakingWeightCard';
import { ResultPrompt } from '@/components/camp/record/ResultPrompt';
import { BookedTodayCard } from '@/components/gym/BookedTodayCard';
import { AutoSessionCard } from '@/components/heart-rate/AutoSessionCard';
import { WaterCard } from '@/components/nutrition/WaterCard';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { CAMP_STYLES } from '@/constants/camp';
import { useProfile } from '@/hooks/account/useProfile';
import type { CampOverview } from '@/hooks/camp/useCamps';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { getText } from '@/i18n/getText';
import { selectCurrentCamp } from '@/lib/domain/camp/camp';

import { TodayReadiness } from './TodayReadiness';
import { TrainingCard } from './TrainingCard';
import { WeightCard } from './WeightCard';

/** The countdown leads during a camp, and training leads otherwise. */
export function TodayCards({ camps, latestWeighIn }: CampOverview): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();
  const isTablet = useIsTablet();
  const camp = selectCurrentCamp(camps, useToday());

  return (
    <Columns
      first={
        <>
          <AutoSessionCard />
          {camp ? (
            <CampCountdownCard
              camp={camp}
              latestWeighIn={latestWeighIn}
              weightUnit={weightUnit}
              onPress={() => navigation.navigate('Tabs', { screen: 'Camp' })}
            />
          ) : (
            <TrainingCard />
          )}
          <ResultPrompt camps={camps} />
          <TodayReadiness onPress={() => navigation.navigate('Readiness')} />
          {camp && isTablet && <MakingWeightCard camp={camp} latestWeighIn={latestWeighIn} />}
        </>
      }
      second={
        <>
          <Row align="stretch">
            <Stack isFlexible>
              <WeightCard latestWeighIn={latestWeighIn} />
            </Stack>
            <Stack isFlexible>
              <WaterCard />
            </Stack>
          </Row>
          <BookedTodayCard />
          {camp ? (
            <TrainingCard />
          ) : (
            <ListCard>
              <ListRow
                {...CAMP_STYLES.camp}
                title={getText('today.camp.title')}
                subtitle={getText('today.camp.message')}
                onPress={() => navigation.navigate('CampForm')}
              />
            </ListCard>
          )}
          <UpgradeBanner />
        </>
      }
    />
  );
}
