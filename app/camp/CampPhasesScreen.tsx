import type { ReactElement } from 'react';

import { LockedFeature } from '@/components/account/LockedFeature';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { formatOpponent } from '@/components/camp/campText';
import { PhaseForm } from '@/components/camp/phases/PhaseForm';
import { PhaseListCard } from '@/components/camp/phases/PhaseListCard';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function CampPhasesScreen({ route }: ScreenProps<'CampPhases'>): ReactElement {
  const canEdit = useFeatureAccess('camp_phases') === 'allowed';

  return (
    <RecordLoader type="camp" id={route.params.campId}>
      {(camp) =>
        canEdit ? (
          <PhaseForm camp={camp} />
        ) : (
          <DetailScreen title={getText('camp.tools.camp_phases')} subtitle={formatOpponent(camp)}>
            {camp.phases.length === 0 && <LockedFeature feature="camp_phases" />}
            {camp.phases.length > 0 && (
              <>
                <ReadOnlyNotice feature="camp_phases" />
                <PhaseListCard phases={camp.phases} />
              </>
            )}
          </DetailScreen>
        )
      }
    </RecordLoader>
  );
}
