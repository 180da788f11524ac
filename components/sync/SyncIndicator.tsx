import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/controls/IconButton';
import { type SyncSummary, useSyncStatus, useSyncSummary } from '@/hooks/data/useSyncStatus';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export const SYNC_ICONS: Record<SyncSummary, LucideIcon> = {
  synced: CloudCheck,
  pending: CloudUpload,
  offline: CloudOff,
  server: CloudOff,
  device: CloudAlert,
  rejected: CloudAlert,
};

/** A header button that is hidden while everything is synced. */
export function SyncIndicator(): ReactElement | null {
  const navigation = useAppNavigation();
  const summary = useSyncSummary();
  const count = useSyncStatus((status) => status.pendingCount + status.rejectedCount);
  if (summary === 'synced') return null;
  return (
    <IconButton
      variant="header"
      icon={SYNC_ICONS[summary]}
      label={getText(`sync.status.${summary}`, { count })}
      badgeCount={count}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
