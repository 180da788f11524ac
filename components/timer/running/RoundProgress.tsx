import type { ComponentProps, ReactElement } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useTimer } from '@/hooks/timer/useTimer';
import { getText } from '@/i18n/getText';
import type { TimerPlan } from '@/lib/domain/timer/timerRun';
import { getRoundFraction } from '@/lib/domain/timer/timerState';

type BarProps = Omit<ComponentProps<typeof ProgressBar>, 'fraction'>;

/** One segment per round, or per station of a circuit's current lap. */
export function RoundProgress({
  plan: { rounds, stationCount },
  ...barProps
}: BarProps & { plan: TimerPlan }): ReactElement {
  const segmentCount = stationCount ?? rounds.length;
  const lapIndex = useTimer(({ state }) =>
    Math.floor((state?.phase.roundIndex ?? 0) / segmentCount),
  );
  return (
    <Row>
      {stationCount !== undefined && (
        <AppText variant="phase">
          {getText('timer.running.lap', { lap: lapIndex + 1, total: rounds.length / stationCount })}
        </AppText>
      )}
      <Row gap="xs" isFlexible>
        {rounds.slice(lapIndex * segmentCount, (lapIndex + 1) * segmentCount).map(({ index }) => (
          <RoundSegment key={index} roundIndex={index} {...barProps} />
        ))}
      </Row>
    </Row>
  );
}

function RoundSegment({
  roundIndex,
  ...barProps
}: BarProps & { roundIndex: number }): ReactElement {
  const fraction = useTimer(({ state }) => (state ? getRoundFraction(state, roundIndex) : 0));
  return (
    <Stack isFlexible>
      <ProgressBar fraction={fraction} {...barProps} />
    </Stack>
  );
}
