import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { LockedFeature } from '@/components/account/LockedFeature';
import { PairedStrapCard } from '@/components/heart-rate/pairing/PairedStrapCard';
import { StrapScanner } from '@/components/heart-rate/pairing/StrapScanner';
import { ZoneTable } from '@/components/heart-rate/ZoneTable';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useStrap } from '@/hooks/heart-rate/useStrap';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';

export function StrapScreen(): ReactElement {
  const pairedStrap = useStrap((status) => status.pairedStrap);
  const { isEnabled, setEnabled } = useStore(useUserRuntime().autoTimingStore);
  const autoTimingUpdate = useAction(setEnabled);
  const hasLiveZones = useFeatureAccess('live_zones') === 'allowed';
  return (
    <DetailScreen title={getText('timer.strap.title')} width="wide">
      <Columns
        first={
          <>
            {pairedStrap ? <PairedStrapCard strap={pairedStrap} /> : <StrapScanner />}
            <ListCard>
              <SwitchRow
                icon={Timer}
                color="green"
                title={getText('timer.autoTiming.title')}
                subtitle={getText('timer.autoTiming.description')}
                value={isEnabled}
                onChange={autoTimingUpdate.run}
              />
            </ListCard>
          </>
        }
        second={
          <>
            <ZoneTable />
            {!hasLiveZones && <LockedFeature feature="live_zones" />}
          </>
        }
      />
    </DetailScreen>
  );
}
