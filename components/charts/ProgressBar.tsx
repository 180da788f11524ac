import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useAnimatedFraction } from '@/hooks/ui/useAnimatedFraction';
import { useTheme } from '@/hooks/ui/useTheme';

interface ProgressBarProps {
  fraction: number;
  color: ColorName;
  trackColor?: ColorName;
  height?: number;
}

/** Decorative: show the figure as text beside it. */
export function ProgressBar({
  fraction,
  color,
  trackColor = 'raised',
  height = 7,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const progress = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.bar, { height, backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
