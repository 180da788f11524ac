import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, getTint } from '@/constants/colors';
import { useAnimatedFraction } from '@/hooks/ui/useAnimatedFraction';
import { useTheme } from '@/hooks/ui/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  fraction: number;
  color: ColorName;
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  color,
  size,
  strokeWidth = 10,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const progress = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={getTint(colors[color])} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
