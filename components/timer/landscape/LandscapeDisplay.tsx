import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { getMetricStyle } from '@/constants/typography';
import { useIsTimerPaused, usePhaseText, useTimer } from '@/hooks/timer/useTimer';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getNextPhaseText, getPhaseTitle } from '@/i18n/phaseText';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { selectPhaseStyle } from '../phaseStyle';
import { ClockDigits } from '../running/ClockDigits';
import { MeasuredArea } from '../running/MeasuredArea';
import { RoundProgress } from '../running/RoundProgress';
import { LandscapeHeartRate } from './LandscapeHeartRate';

// Shares of the window's shorter side.
const TITLE_RATIO = 0.085;
const NEXT_STATION_RATIO = 0.06;
const PROGRESS_RATIO = 0.035;

/** Scales with the window. In a portrait window, as on an upright tablet, the heart rate is below the clock. */
export function LandscapeDisplay({ plan }: { plan: TimerPlan }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { onBackground } = useTimer(selectPhaseStyle);
  const title = usePhaseText(getPhaseTitle);
  const nextText = usePhaseText(getNextPhaseText);
  const isPaused = useIsTimerPaused();
  const shortSide = Math.min(width, height);
  const isWide = width > height;
  const Group = isWide ? Row : Stack;
  return (
    <Stack isFlexible>
      <Group align="stretch" gap="xxl" isFlexible>
        <Stack gap="none" isFlexible>
          <AppText
            aria-live="polite"
            allowFontScaling={false}
            adjustsFontSizeToFit
            minimumFontScale={0.6}
            numberOfLines={1}
            color={onBackground}
            style={[getMetricStyle(shortSide * TITLE_RATIO), styles.title]}
          >
            {joinDetails(isPaused && getText('common.paused'), title)}
          </AppText>
          <MeasuredArea>
            {(area) => <ClockDigits width={area.width} maxHeight={area.height} />}
          </MeasuredArea>
          {plan.stationCount !== undefined && (
            <AppText
              allowFontScaling={false}
              numberOfLines={1}
              style={getMetricStyle(shortSide * NEXT_STATION_RATIO)}
            >
              {nextText}
            </AppText>
          )}
        </Stack>
        <LandscapeHeartRate isColumn={isWide} />
      </Group>
      <RoundProgress
        plan={plan}
        color={onBackground}
        trackColor="onAccentSurface"
        height={shortSide * PROGRESS_RATIO}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase' },
});
