import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTint } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { type Tone, TONE_ICONS } from './tones';

const ICON_SIZE = 13;

interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusBadge({
  label,
  tone,
  icon: Icon = TONE_ICONS[tone],
}: StatusBadgeProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: getTint(colors[tone], isDark ? 'soft' : 'faint') }]}
    >
      <Icon size={ICON_SIZE} strokeWidth={2.6} color={colors[tone]} />
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
