import type { ReactElement } from 'react';
import { AccountSection } from '@/components/account/settings/AccountSection';
import { DisplaySection } from '@/components/account/settings/DisplaySection';
import { ProfileSection } from '@/components/account/settings/ProfileSection';
import { SubscriptionSection } from '@/components/account/settings/SubscriptionSection';
import { GymSettingsSection } from '@/components/gym/GymSettingsSection';
import { StrapSettingsRow } from '@/components/heart-rate/StrapSettingsRow';
import { HealthSettingsRow } from '@/components/readiness/HealthSettingsRow';
import { SyncSettingsRow } from '@/components/sync/SyncSettingsRow';
import { ExportSettingsRow } from '@/components/transfer/ExportSettingsRow';
import { ImportSettingsRow } from '@/components/transfer/ImportSettingsRow';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { getText } from '@/i18n/getText';

export function SettingsScreen(): ReactElement {
  return (
    <DetailScreen title={getText('account.settings.title')} width="wide">
      <Columns
        first={
          <>
            <ProfileSection />
            <GymSettingsSection />
            <ListCard label={getText('account.settings.devices')}>
              <StrapSettingsRow />
              <HealthSettingsRow />
            </ListCard>
            <SubscriptionSection />
          </>
        }
        second={
          <>
            <DisplaySection />
            <ListCard label={getText('account.settings.data')}>
              <SyncSettingsRow />
              <ExportSettingsRow />
              <ImportSettingsRow />
            </ListCard>
            <AccountSection />
          </>
        }
      />
    </DetailScreen>
  );
}
