import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { getText } from '@/i18n/getText';

interface ReadingResultCardProps {
  restingHr: number;
  rmssdMs: number | null;
  isSaved: boolean;
}

export function ReadingResultCard({
  restingHr,
  rmssdMs,
  isSaved,
}: ReadingResultCardProps): ReactElement {
  return (
    <Card
      title={getText('camp.morningReading.resultTitle')}
      accessory={
        isSaved && <StatusBadge label={getText('camp.morningReading.saved')} tone="success" />
      }
    >
      <Row gap="xxxl" wraps>
        <Metric
          label={getText('camp.readiness.shortNames.restingHr')}
          variant="metricLarge"
          value={restingHr}
          unit={getText('common.units.bpm')}
        />
        <Metric
          label={getText('camp.readiness.shortNames.hrvMs')}
          variant="metricLarge"
          value={rmssdMs === null ? null : Math.round(rmssdMs)}
          unit={getText('camp.readiness.units.hrvMs')}
        />
      </Row>
      {rmssdMs === null && (
        <AppText variant="caption" color="muted">
          {getText('camp.morningReading.noHrv')}
        </AppText>
      )}
    </Card>
  );
}
