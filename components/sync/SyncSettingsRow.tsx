import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useSyncStatus, useSyncSummary } from '@/hooks/data/useSyncStatus';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { SYNC_ICONS } from './SyncIndicator';

export function SyncSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const summary = useSyncSummary();
  const count = useSyncStatus((status) => status.pendingCount);
  return (
    <ListRow
      icon={SYNC_ICONS[summary]}
      color={summary === 'synced' ? 'green' : 'amber'}
      title={getText('sync.title')}
      subtitle={getText(`sync.status.${summary}`, { count })}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
