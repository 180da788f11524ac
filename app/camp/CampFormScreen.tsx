import type { ReactElement } from 'react';

import { CampForm } from '@/components/camp/form/CampForm';
import { QueryScreen } from '@/components/camp/QueryScreen';
import { useCampOverview } from '@/hooks/camp/useCamps';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function CampFormScreen({ route }: ScreenProps<'CampForm'>): ReactElement {
  const query = useCampOverview();

  return (
    <QueryScreen title={getText('camp.countdown.label')} query={query}>
      {(overview) => <CampForm {...overview} campId={route.params?.campId} />}
    </QueryScreen>
  );
}
