import type { ReactElement, ReactNode } from 'react';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useIsTimerPaused, usePhaseText, useTimer } from '@/hooks/timer/useTimer';
import { getText } from '@/i18n/getText';
import { getNextPhaseText, getPhaseTitle } from '@/i18n/phaseText';
import { selectPhaseStyle } from '../phaseStyle';
import { ClockDigits } from './ClockDigits';
import { MeasuredArea } from './MeasuredArea';

// Shares of the ring's diameter.
const STROKE_RATIO = 0.046;
const CONTENT_RATIO = 0.72;
/** In points. Only a tablet has room for a ring of this diameter. */
const LARGE_RING_SIZE = 480;

/** The countdown in a ring that fills the available space. */
export function TimerClock(): ReactElement {
  return (
    <MeasuredArea>
      {({ width, height }) => <SizedClock size={Math.min(width, height)} />}
    </MeasuredArea>
  );
}

function SizedClock({ size }: { size: number }): ReactElement {
  const { color } = useTimer(selectPhaseStyle);
  const title = usePhaseText(getPhaseTitle);
  const nextText = usePhaseText(getNextPhaseText);
  const isPaused = useIsTimerPaused();
  const isCircuit = useTimer(({ run }) => run?.plan.stationCount !== undefined);
  const hasLargeText = isCircuit || size >= LARGE_RING_SIZE;
  const width = size * CONTENT_RATIO;
  return (
    <PhaseRing size={size}>
      <Stack gap="sm" style={{ width }}>
        <AppText
          aria-live="polite"
          variant={hasLargeText ? 'metricSmall' : 'phase'}
          color={color}
          isCentered
          numberOfLines={2}
        >
          {title}
        </AppText>
        <ClockDigits width={width} maxHeight={size} />
        <AppText
          variant={hasLargeText ? 'cardTitle' : 'body'}
          color="muted"
          isCentered
          numberOfLines={1}
        >
          {isPaused ? getText('common.paused') : nextText}
        </AppText>
      </Stack>
    </PhaseRing>
  );
}

function PhaseRing({ size, children }: { size: number; children: ReactNode }): ReactElement {
  const { color } = useTimer(selectPhaseStyle);
  const fraction = useTimer(({ state }) =>
    state ? (state.phaseRemainingSec * 1000) / (state.phase.endMs - state.phase.startMs) : 0,
  );
  return (
    <ProgressRing size={size} strokeWidth={size * STROKE_RATIO} color={color} fraction={fraction}>
      {children}
    </ProgressRing>
  );
}
