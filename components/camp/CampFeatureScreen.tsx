import type { ReactElement, ReactNode } from 'react';

import { LockedFeature } from '@/components/account/LockedFeature';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useAccount } from '@/hooks/account/useAccount';
import { getText } from '@/i18n/getText';
import { getFeatureAccess } from '@/lib/domain/account/tiers';
import type { Camp } from '@/types/records';

import { formatOpponent } from './campText';

interface CampFeatureScreenProps {
  campId: string;
  feature: 'cut_plan' | 'camp_comparison';
  children: (camp: Camp) => ReactNode;
}

/** The frame of a paid screen. After expiry, it stays viewable for a camp that had already started. */
export function CampFeatureScreen({
  campId,
  feature,
  children,
}: CampFeatureScreenProps): ReactElement {
  const account = useAccount();

  return (
    <RecordLoader type="camp" id={campId}>
      {(camp) => {
        const header = {
          title: getText(`account.features.${feature}.title`),
          subtitle: formatOpponent(camp),
        };
        return getFeatureAccess(account, feature, camp.startDate) === 'locked' ? (
          <DetailScreen {...header}>
            <LockedFeature feature={feature} />
          </DetailScreen>
        ) : (
          <DetailScreen {...header} width="wide">
            <ReadOnlyNotice feature={feature} />
            {children(camp)}
          </DetailScreen>
        );
      }}
    </RecordLoader>
  );
}
