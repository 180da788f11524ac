import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { type SyncSummary, useSyncStatus, useSyncSummary } from '@/hooks/data/useSyncStatus';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useTheme } from '@/hooks/ui/useTheme';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';

export const SYNC_ICONS: Record<SyncSummary, LucideIcon> = {
  synced: CloudCheck,
  pending: CloudUpload,
  offline: CloudOff,
  server: CloudOff,
  device: CloudAlert,
  rejected: CloudAlert,
};

// An ordinary sync ends sooner, so it shows nothing.
const PENDING_DELAY_MS = 4000;

/** A pill above a tab's header. It is hidden while everything is synced. */
export function SyncIndicator(): ReactElement | null {
  const summary = useSyncSummary();
  if (summary === 'synced') return null;
  return summary === 'pending' ? <PendingPill /> : <StatusPill summary={summary} />;
}

function PendingPill(): ReactElement | null {
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDelayOver(true), PENDING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isDelayOver ? <StatusPill summary="pending" /> : null;
}

function StatusPill({ summary }: { summary: SyncSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const Icon = SYNC_ICONS[summary];
  return (
    <Touchable
      hitSlop={SPACING.sm}
      style={[styles.pill, { backgroundColor: colors.scrim }]}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Icon size={SIZE.smallIcon} color={colors.onAccent} />
      <AppText variant="badge" color="onAccent">
        {joinDetails(
          summary !== 'pending' && getText(`sync.status.${summary}`),
          pendingCount > 0 && getText('sync.status.pending', { count: pendingCount }),
        )}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget - 2 * SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
