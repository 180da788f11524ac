import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentFrame } from '@/components/ui/screens/ContentFrame';
import { ScreenStatusBar } from '@/components/ui/screens/ScreenStatusBar';
import { SPACING } from '@/constants/layout';
import { useIsStrapPaired } from '@/hooks/heart-rate/useStrap';
import { useTheme } from '@/hooks/ui/useTheme';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { HeartRateCard } from './HeartRateCard';
import { RoundProgress } from './RoundProgress';
import { TimerClock } from './TimerClock';
import { TimerControls } from './TimerControls';
import { TimerHeader } from './TimerHeader';

export function PortraitTimer({
  plan,
  onStop,
  onFullScreen,
}: {
  plan: TimerPlan;
  onStop: () => void;
  onFullScreen: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isStrapPaired = useIsStrapPaired();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <ScreenStatusBar isOnDark />
      <TimerHeader plan={plan} onFullScreen={onFullScreen} />
      <ContentFrame
        width="narrow"
        style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <TimerClock />
        <RoundProgress plan={plan} color="green" height={SPACING.sm} />
        {isStrapPaired && <HeartRateCard />}
        <TimerControls onStop={onStop} />
      </ContentFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, gap: SPACING.lg },
});
