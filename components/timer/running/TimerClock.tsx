import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { AppText } from '@/components/ui/text/AppText';
import { getMetricStyle } from '@/constants/typography';
import { useTimer } from '@/hooks/timer/useTimer';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { getNextPhaseText, getPhaseColor, getPhaseTitle } from '../phaseDisplay';

const STROKE_RATIO = 0.046;
// The font size is this share of the ring, divided by the clock's character count.
const CLOCK_WIDTH_RATIO = 1.28;

/** The countdown in a ring that fills the available space. */
export function TimerClock({ plan }: { plan: TimerPlan }): ReactElement | null {
  const state = useTimer((status) => status.state);
  const [size, setSize] = useState(0);
  if (!state) return null;
  const { phase, phaseRemainingSec, isPaused } = state;
  const color = getPhaseColor(state);
  const clockText = formatClock(phaseRemainingSec);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      {size > 0 && (
        <ProgressRing
          size={size}
          strokeWidth={size * STROKE_RATIO}
          color={color}
          fraction={(phaseRemainingSec * 1000) / (phase.endMs - phase.startMs)}
        >
          <AppText aria-live="polite" variant="phase" color={color}>
            {getPhaseTitle(phase, plan)}
          </AppText>
          <AppText
            role="timer"
            allowFontScaling={false}
            color={isPaused ? 'muted' : 'text'}
            style={getMetricStyle((size * CLOCK_WIDTH_RATIO) / clockText.length)}
          >
            {clockText}
          </AppText>
          <AppText color="muted">
            {isPaused ? getText('common.paused') : getNextPhaseText(phase, plan)}
          </AppText>
        </ProgressRing>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
