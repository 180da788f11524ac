import type { ReactElement } from 'react';

import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { formatRatePercent, getExcessQuantity } from '@/components/weight/weightText';
import { getText } from '@/i18n/getText';
import type { MakeWeightSummary } from '@/lib/domain/camp/makeWeight';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { WeightUnit } from '@/types/records';

interface MakeWeightFiguresProps {
  summary: MakeWeightSummary;
  weightUnit: WeightUnit;
}

/** The figures behind a make-weight status. */
export function MakeWeightFigures({ summary, weightUnit }: MakeWeightFiguresProps): ReactElement {
  const { status, latestKg, excessKg, weeklyRate, staleAgeDays } = summary;
  const isOnWeight = status === 'on_weight';
  const variant = weightUnit === 'st' ? 'metricSmall' : 'metric';

  return (
    <Stack gap="xs">
      <Row justify="space-between" gap="sm" wraps>
        <Metric
          label={getText('camp.makeWeight.now')}
          variant={variant}
          {...getWeightQuantity(latestKg, weightUnit)}
        />
        <Metric
          label={getText(isOnWeight ? 'camp.makeWeight.underBy' : 'camp.makeWeight.toLose')}
          variant={variant}
          {...getExcessQuantity(excessKg, weightUnit)}
        />
        <Metric
          label={getText('camp.makeWeight.perWeek')}
          variant={variant}
          value={isOnWeight ? null : formatRatePercent(weeklyRate)}
          unit="%"
          color={status === 'unsafe' ? 'danger' : undefined}
        />
      </Row>
      {staleAgeDays !== null && (
        <AppText variant="captionStrong" color="warning">
          {getText('camp.makeWeight.stale', { count: staleAgeDays })}
        </AppText>
      )}
    </Stack>
  );
}
