import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { STEP_COLORS } from '@/constants/roadwork';
import { useRecording } from '@/hooks/roadwork/useRecording';
import { getText } from '@/i18n/getText';
import { formatIntervalLength, getStepTitle } from '@/lib/stores/roadwork/recordingText';

export function LiveInterval(): ReactElement {
  const progress = useRecording((status) => status.intervalProgress);
  const hasDistance = useRecording((status) => status.metrics?.distanceM !== null);
  if (!progress) return <Notice tone="success" message={getText('roadwork.intervals.done')} />;
  const { step, nextStep, remainingAmount } = progress;
  const color = STEP_COLORS[step.kind];
  return (
    <Card>
      <Row>
        <Stack gap="xs" isFlexible>
          <AppText aria-live="polite" variant="phase" color={color}>
            {getStepTitle(progress)}
          </AppText>
          <AppText variant="caption" color="muted">
            {nextStep
              ? getText('roadwork.intervals.next', {
                  step: getText(`roadwork.intervals.steps.${nextStep.kind}`),
                  length: formatIntervalLength(nextStep),
                })
              : getText('roadwork.intervals.last')}
          </AppText>
        </Stack>
        <AppText role="timer" variant="metricLarge">
          {formatIntervalLength({ unit: step.unit, amount: Math.ceil(remainingAmount) })}
        </AppText>
      </Row>
      <ProgressBar color={color} fraction={1 - remainingAmount / step.amount} />
      {step.unit === 'm' && !hasDistance && (
        <AppText variant="caption" color="warning">
          {getText('roadwork.intervals.needsGps')}
        </AppText>
      )}
    </Card>
  );
}
