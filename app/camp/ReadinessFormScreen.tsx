import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/camp/QueryScreen';
import { CheckInForm } from '@/components/readiness/check-in/CheckInForm';
import { useReadinessDays } from '@/hooks/readiness/useReadiness';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function ReadinessFormScreen({ route }: ScreenProps<'ReadinessForm'>): ReactElement {
  const query = useReadinessDays();

  return (
    <QueryScreen title={getText('camp.checkIn.title')} query={query}>
      {(days) => <CheckInForm days={days} localDate={route.params?.localDate} />}
    </QueryScreen>
  );
}
