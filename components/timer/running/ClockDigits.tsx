import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/text/AppText';
import { getMetricStyle } from '@/constants/typography';
import { useIsTimerPaused, useTimer } from '@/hooks/timer/useTimer';
import { formatClock } from '@/lib/domain/common/duration';

// The font's metrics, as shares of its size.
const DIGIT_WIDTH = 0.68;
const COLON_WIDTH = 0.3;
const DIGIT_HEIGHT = 0.9;
// Keeps the digits apart at a distance.
const LETTER_SPACING = 0.015;

/** The countdown, at the largest size that fits `width` and `maxHeight`. */
export function ClockDigits({
  width,
  maxHeight,
}: {
  width: number;
  maxHeight: number;
}): ReactElement {
  const text = useTimer(({ state }) => formatClock(state?.phaseRemainingSec ?? 0));
  const isPaused = useIsTimerPaused();
  const fontSize = Math.min(
    width / ((text.length - 1) * DIGIT_WIDTH + COLON_WIDTH),
    maxHeight / DIGIT_HEIGHT,
  );
  const textStyle = { ...getMetricStyle(fontSize), letterSpacing: fontSize * LETTER_SPACING };
  return (
    <View style={[styles.frame, { width, height: fontSize * DIGIT_HEIGHT }]}>
      <AppText
        role="timer"
        allowFontScaling={false}
        color={isPaused ? 'muted' : 'text'}
        isCentered
        style={[textStyle, styles.digits, { width, height: textStyle.lineHeight }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  // The line box is taller than the digits and overflows the frame.
  digits: { flexShrink: 0 },
});
