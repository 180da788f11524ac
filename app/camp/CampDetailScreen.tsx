import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { CampCountdownCard } from '@/components/camp/CampCountdownCard';
import { CampToolsCard } from '@/components/camp/CampToolsCard';
import { MakingWeightCard } from '@/components/camp/MakingWeightCard';
import { FinishedCampCard } from '@/components/camp/record/FinishedCampCard';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Columns } from '@/components/ui/layout/Columns';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { useLatestWeighIn } from '@/hooks/weight/useWeighIns';
import { getText } from '@/i18n/getText';
import { getCampStatus } from '@/lib/domain/camp/camp';
import type { ScreenProps } from '@/types/navigation/root';

export function CampDetailScreen({ route, navigation }: ScreenProps<'CampDetail'>): ReactElement {
  const { weightUnit } = useProfile();
  const today = useToday();
  const latestWeighIn = useLatestWeighIn().data ?? null;

  return (
    <RecordLoader type="camp" id={route.params.campId}>
      {(camp) => (
        <DetailScreen
          width="wide"
          title={getText('camp.countdown.label')}
          action={
            <IconButton
              icon={Pencil}
              label={getText('camp.form.edit')}
              onPress={() => navigation.navigate('CampForm', route.params)}
            />
          }
        >
          <Columns
            first={
              <>
                {getCampStatus(camp, today) === 'done' ? (
                  <FinishedCampCard camp={camp} />
                ) : (
                  <CampCountdownCard
                    camp={camp}
                    latestWeighIn={latestWeighIn}
                    weightUnit={weightUnit}
                  />
                )}
                <MakingWeightCard camp={camp} latestWeighIn={latestWeighIn} />
              </>
            }
            second={<CampToolsCard camp={camp} />}
          />
        </DetailScreen>
      )}
    </RecordLoader>
  );
}
