import type { ReactElement } from 'react';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { MessageScreen } from '@/components/ui/screens/MessageScreen';
import { ProfileContext, useStoredProfile } from '@/hooks/account/useProfile';
import { FirstRunScreen } from '../auth/FirstRunScreen';
import { FirstSyncScreen } from '../auth/FirstSyncScreen';
import { RootNavigator } from '../navigation/RootNavigator';

/** First run waits for one sync, or it could overwrite a profile from another device. */
export function ProfileGate(): ReactElement {
  const query = useStoredProfile();
  if (!query.data)
    return (
      <MessageScreen>
        <QueryView query={query}>{() => null}</QueryView>
      </MessageScreen>
    );
  const { profile, hasSynced } = query.data;
  if (!profile) return hasSynced ? <FirstRunScreen /> : <FirstSyncScreen />;
  return (
    <ProfileContext value={profile}>
      <RootNavigator />
    </ProfileContext>
  );
}
