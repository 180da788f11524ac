import type { ReactElement } from 'react';

import { CampFeatureScreen } from '@/components/camp/CampFeatureScreen';
import { CampComparison } from '@/components/camp/comparison/CampComparison';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useCampOverview } from '@/hooks/camp/useCamps';
import type { ScreenProps } from '@/types/navigation/root';

export function CampComparisonScreen({ route }: ScreenProps<'CampComparison'>): ReactElement {
  const query = useCampOverview();

  return (
    <CampFeatureScreen campId={route.params.campId} feature="camp_comparison">
      {(camp) => (
        <QueryView query={query}>
          {({ camps }) => <CampComparison camp={camp} camps={camps} />}
        </QueryView>
      )}
    </CampFeatureScreen>
  );
}
