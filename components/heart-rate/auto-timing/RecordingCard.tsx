import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useLiveBpm } from '@/hooks/heart-rate/useStrap';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { AutoSession } from '@/lib/domain/heart-rate/autoSession';

export function RecordingCard({
  session: { startMs, endMs },
}: {
  session: AutoSession;
}): ReactElement {
  const { closeSession } = useUserRuntime().autoTimingStore.getState();
  const bpm = useLiveBpm();
  return (
    <Card
      title={getText('timer.autoTiming.recordingTitle')}
      accessory={
        <StatusBadge
          tone="success"
          icon={HeartPulse}
          label={getText('timer.autoTiming.recording')}
        />
      }
    >
      <Row justify="space-between" wraps>
        <Metric label={getText('timer.autoTiming.start')} value={formatTime(startMs)} />
        <Metric label={getText('common.time')} value={formatClock((endMs - startMs) / 1000)} />
        <Metric
          label={getText('timer.heartRate.title')}
          value={bpm}
          unit={getText('common.units.bpm')}
        />
      </Row>
      <Button
        variant="secondary"
        size="small"
        label={getText('timer.autoTiming.finish')}
        onPress={closeSession}
      />
    </Card>
  );
}
