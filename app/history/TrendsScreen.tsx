import type { ReactElement } from 'react';
import { LockedTrends } from '@/components/trends/LockedTrends';
import { TrendsView } from '@/components/trends/TrendsView';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { getText } from '@/i18n/getText';

export function TrendsScreen(): ReactElement {
  const isLocked = useFeatureAccess('trends') === 'locked';
  return (
    <DetailScreen title={getText('history.trends.title')} width="wide">
      {isLocked ? <LockedTrends /> : <TrendsView />}
    </DetailScreen>
  );
}
