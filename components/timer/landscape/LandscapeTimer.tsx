import { StatusBar } from 'expo-status-bar';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SIZE, SPACING } from '@/constants/layout';
import { useIsTimerPaused, usePauseToggle, useTimer } from '@/hooks/timer/useTimer';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { selectPhaseStyle } from '../phaseStyle';
import { TimerControls } from '../running/TimerControls';
import { LandscapeDisplay } from './LandscapeDisplay';

// A press with a glove is slow, and must still pause.
const LONG_PRESS_MS = 1000;

/** A tap anywhere pauses and shows the controls. A long press exits without pausing. */
export function LandscapeTimer({
  plan,
  onStop,
  onExit,
}: {
  plan: TimerPlan;
  onStop: () => void;
  onExit: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { backgroundColor } = useTimer(selectPhaseStyle);
  const hasSaveFailed = useTimer((status) => status.hasSaveFailed);
  const isPreparing = useTimer(({ state }) => state?.phase.kind === 'preparation');
  const isPaused = useIsTimerPaused();
  const pauseToggle = usePauseToggle();
  const ControlGroup = width > height ? Row : Stack;
  return (
    <SafeAreaView
      style={[styles.fill, { backgroundColor: isPaused ? colors.background : backgroundColor }]}
    >
      <StatusBar hidden />
      <Touchable
        aria-label={getText(isPaused ? 'timer.running.tapToResume' : 'timer.running.tapToPause')}
        style={StyleSheet.absoluteFill}
        delayLongPress={LONG_PRESS_MS}
        onPress={pauseToggle.run}
        onLongPress={onExit}
      />
      <View style={[styles.fill, styles.display]}>
        <LandscapeDisplay plan={plan} />
        {isPreparing && !isPaused && (
          <AppText isCentered>{getText('timer.running.landscapeHint')}</AppText>
        )}
      </View>
      {(isPaused || hasSaveFailed) && (
        <ControlGroup style={styles.controls}>
          <IconButton
            icon={Minimize2}
            size={SIZE.gloveTarget}
            label={getText('timer.running.exitFullScreen')}
            onPress={onExit}
          />
          <Stack isFlexible={width > height}>
            <TimerControls onStop={onStop} />
          </Stack>
        </ControlGroup>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  display: {
    pointerEvents: 'none',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: SPACING.xl,
  },
  controls: { paddingHorizontal: SPACING.xxxl, paddingBottom: SPACING.lg },
});
