import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/camp/QueryScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { WeighInForm } from '@/components/weight/WeighInForm';
import { useLatestWeighIn } from '@/hooks/weight/useWeighIns';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function WeighInFormScreen({ route }: ScreenProps<'WeighInForm'>): ReactElement {
  const latestQuery = useLatestWeighIn();

  return route.params ? (
    <RecordLoader type="weigh_in" id={route.params.weighInId}>
      {(weighIn) => <WeighInForm original={weighIn} />}
    </RecordLoader>
  ) : (
    <QueryScreen title={getText('camp.weighIn.title')} query={latestQuery}>
      {(latest) => <WeighInForm previous={latest} />}
    </QueryScreen>
  );
}
