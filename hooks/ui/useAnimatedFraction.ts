import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/layout';
import { clampToRange } from '@/lib/domain/common/numbers';

/** Animates from 0 to `fraction`, clamped to 0–1. Reanimated skips the motion when the user has reduced it. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animated = useSharedValue(0);
  useEffect(() => {
    animated.set(
      withTiming(clampToRange(fraction || 0, { min: 0, max: 1 }), { duration: MOTION_MS }),
    );
  }, [animated, fraction]);
  return animated;
}
