import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHADOW } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/ui/useTheme';
import { AppText } from '../text/AppText';

const MAX_COUNT = 99;

/** A count on the top right corner of its parent. Hidden at 0. */
export function CountBadge({
  count,
  isOnAccent = true,
}: {
  count: number;
  isOnAccent?: boolean;
}): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: isOnAccent ? colors.onAccent : colors.accent }]}>
      <AppText variant="axis" color={isOnAccent ? 'accent' : 'onAccent'} allowFontScaling={false}>
        {Math.min(count, MAX_COUNT)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW.card,
  },
});
