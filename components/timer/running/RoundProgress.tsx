import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { useTimer } from '@/hooks/timer/useTimer';
import { getRoundFraction } from '@/lib/domain/timer/timerState';
import type { Round } from '@/types/records';

export function RoundProgress({ rounds }: { rounds: Round[] }): ReactElement {
  return (
    <Row gap="xs">
      {rounds.map(({ index }) => (
        <RoundSegment key={index} roundIndex={index} />
      ))}
    </Row>
  );
}

function RoundSegment({ roundIndex }: { roundIndex: number }): ReactElement {
  const fraction = useTimer(({ state }) => (state ? getRoundFraction(state, roundIndex) : 0));
  return (
    <Stack isFlexible>
      <ProgressBar fraction={fraction} color="green" height={8} />
    </Stack>
  );
}
