import type { ReactElement } from 'react';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { TrainingTotals } from '@/lib/db/history/sessions';
import { METERS_PER_UNIT } from '@/lib/domain/common/distance';
import { formatHours } from '@/lib/domain/common/duration';

export function TrainingTotalsRow({ totals }: { totals: TrainingTotals }): ReactElement {
  const { distanceUnit } = useProfile();
  return (
    <Row justify="space-between" wraps>
      <Metric
        variant="metricSmall"
        label={getText('history.metrics.sessions')}
        value={formatInteger(totals.sessionCount)}
      />
      <Metric
        variant="metricSmall"
        label={getText('history.metrics.rounds')}
        value={formatInteger(totals.roundCount)}
      />
      <Metric
        variant="metricSmall"
        label={getText('history.metrics.time')}
        value={formatHours(totals.durationSec)}
        unit={getText('common.units.hour')}
      />
      <Metric
        variant="metricSmall"
        label={getText('history.metrics.road')}
        value={(totals.distanceM / METERS_PER_UNIT[distanceUnit]).toFixed(1)}
        unit={distanceUnit}
      />
    </Row>
  );
}
