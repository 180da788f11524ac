import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getTint } from '@/constants/colors';
import { useAnimatedFraction } from '@/hooks/ui/useAnimatedFraction';
import { useTheme } from '@/hooks/ui/useTheme';

/** A decorative shape that fills from the bottom. `style` gives its size and corners. */
export function WaterLevel({
  fraction,
  style,
}: {
  fraction: number;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { colors } = useTheme();
  const level = useAnimatedFraction(fraction);
  const heightStyle = useAnimatedStyle(() => ({ height: `${level.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.container, { backgroundColor: getTint(colors.sky) }, style]}>
      <Animated.View style={[{ backgroundColor: colors.sky }, heightStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', justifyContent: 'flex-end' },
});
