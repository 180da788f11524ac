import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SYNC_ICONS } from '@/components/sync/SyncIndicator';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { Unsent } from '@/types/gym';

export function UnsentBadge({ syncState }: Unsent): ReactElement | null {
  const { colors } = useTheme();
  if (!syncState) return null;
  // The badge's tint has enough contrast only on the card colour.
  return (
    <View style={[styles.backing, { backgroundColor: colors.card }]}>
      <StatusBadge
        tone={syncState === 'rejected' ? 'warning' : 'muted'}
        icon={SYNC_ICONS[syncState]}
        label={getText(`gym.unsent.${syncState}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: RADIUS.pill },
});
