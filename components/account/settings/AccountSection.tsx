import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function AccountSection(): ReactElement {
  const navigation = useAppNavigation();
  const { services, userStore } = useAppRuntime();
  const unsyncedCount = useSyncStatus((status) => status.pendingCount + status.rejectedCount);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ListCard label={getText('account.settings.account')}>
      <ListRow
        icon={Info}
        title={getText('account.about.title')}
        subtitle={getText('account.about.version', { version: services.appHost.version })}
        onPress={() => navigation.navigate('About')}
      />
      <ListRow
        icon={LogOut}
        title={getText('account.signOut.action')}
        trailing={false}
        onPress={() => setIsConfirming(true)}
      />
      <ListRow
        icon={Trash}
        color="red"
        title={getText('account.deletion.title')}
        titleColor="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {isConfirming && (
        <ConfirmSheet
          title={getText('account.signOut.title')}
          message={
            unsyncedCount > 0
              ? getText('account.signOut.pending', { count: unsyncedCount })
              : getText('account.signOut.message')
          }
          confirmLabel={getText('account.signOut.action')}
          onConfirm={userStore.getState().signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ListCard>
  );
}
