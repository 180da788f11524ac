import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useEndRecording, useRecording } from '@/hooks/roadwork/useRecording';
import { getText } from '@/i18n/getText';
import { RoadworkTotalsRow } from './roadworkMetrics';

/** Offers to save, resume or discard a paused recording. */
export function FinishSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { recording, metrics, resumeRecording } = useRecording((status) => status);
  const ending = useEndRecording();
  if (!recording || !metrics) return null;

  function closeAndResume(): void {
    onClose();
    void resumeRecording();
  }

  return (
    <Sheet
      title={getText(
        recording.isInterrupted ? 'roadwork.finish.interruptedTitle' : 'roadwork.finish.title',
      )}
      onClose={onClose}
    >
      {recording.isInterrupted && (
        <AppText color="muted">{getText('roadwork.finish.interruptedMessage')}</AppText>
      )}
      <RoadworkTotalsRow
        distanceM={metrics.distanceM}
        durationSec={metrics.movingSec}
        mode={recording.mode}
      />
      <Row>
        <Button
          variant="secondary"
          size="glove"
          isFlexible
          label={getText('common.resume')}
          onPress={closeAndResume}
        />
        <Button
          variant="contrast"
          size="glove"
          isFlexible
          label={getText('common.save')}
          isLoading={ending.isPending}
          onPress={() => ending.run('save')}
        />
      </Row>
      <Button
        variant="plain"
        label={getText('roadwork.finish.discard')}
        onPress={() => ending.run('discard')}
      />
    </Sheet>
  );
}
