import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { useLiveBpm } from '@/hooks/heart-rate/useStrap';
import { useMorningReading } from '@/hooks/readiness/useMorningReading';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import {
  MORNING_READING_SEC,
  type MorningReadingResult,
} from '@/lib/domain/readiness/morningReading';

const RING_SIZE = 240;

interface ReadingProgressProps {
  onFinish: (result: MorningReadingResult) => void;
  onCancel: () => void;
}

/** Takes the reading while it is mounted. */
export function ReadingProgress({ onFinish, onCancel }: ReadingProgressProps): ReactElement {
  const remainingSec = useMorningReading(onFinish);
  const bpm = useLiveBpm();

  return (
    <Card>
      <Stack align="center" gap="lg">
        <ProgressRing
          fraction={1 - remainingSec / MORNING_READING_SEC}
          color="red"
          size={RING_SIZE}
          strokeWidth={14}
        >
          <AppText role="timer" variant="metricHero">
            {formatClock(remainingSec)}
          </AppText>
          <Metric value={bpm} unit={getText('common.units.bpm')} />
        </ProgressRing>
        <AppText variant="lead" color={bpm === null ? 'warning' : 'muted'} isCentered>
          {getText(bpm === null ? 'camp.morningReading.noSignal' : 'camp.morningReading.keepStill')}
        </AppText>
      </Stack>
      <Button variant="secondary" label={getText('common.cancel')} onPress={onCancel} />
    </Card>
  );
}
