import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { SwitchAccountButton } from '@/components/auth/SwitchAccountButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { LoadingIndicator } from '@/components/ui/feedback/QueryView';
import { MessageScreen } from '@/components/ui/screens/MessageScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { getText } from '@/i18n/getText';

export function FirstSyncScreen(): ReactElement {
  const { failure, isSyncing, requestSync } = useSyncStatus((status) => status);
  if (isSyncing || failure === null) {
    return (
      <MessageScreen>
        <LoadingIndicator />
        <AppText color="muted" isCentered>
          {getText('auth.restore.loading')}
        </AppText>
      </MessageScreen>
    );
  }
  return (
    <MessageScreen>
      <EmptyState
        icon={CloudOff}
        title={getText('auth.restore.title')}
        message={getText('auth.restore.message')}
        action={{ label: getText('common.retry'), onPress: requestSync }}
      />
      <SwitchAccountButton />
    </MessageScreen>
  );
}
