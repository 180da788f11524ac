import type { ComponentProps, ReactElement } from 'react';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useProfile } from '@/hooks/account/useProfile';
import { getText } from '@/i18n/getText';
import { getDistanceQuantity } from '@/lib/domain/common/distance';
import { formatClock } from '@/lib/domain/common/duration';
import { findPaceQuantity, getAverageSpeedMps } from '@/lib/domain/roadwork/pace';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';

type MetricVariant = Pick<ComponentProps<typeof Metric>, 'variant'>;

export function DistanceMetric({
  distanceM,
  variant,
}: MetricVariant & { distanceM: number | null }): ReactElement {
  const { distanceUnit } = useProfile();
  const quantity =
    distanceM === null ? { value: null } : getDistanceQuantity(distanceM, distanceUnit);
  return <Metric label={getText('roadwork.metrics.distance')} variant={variant} {...quantity} />;
}

export function PaceMetric({
  speedMps,
  mode,
  kind = 'plain',
  variant,
}: MetricVariant & {
  speedMps: number | null;
  mode: RoadworkMode;
  kind?: 'plain' | 'average';
}): ReactElement {
  const quantity = findPaceQuantity(speedMps, useProfile().distanceUnit, mode) ?? { value: null };
  return (
    <Metric
      label={getText(`roadwork.metrics.${mode === 'ride' ? 'speed' : 'pace'}.${kind}`)}
      variant={variant}
      {...quantity}
    />
  );
}

interface RoadworkTotalsRowProps {
  distanceM: number | null;
  durationSec: number;
  mode: RoadworkMode;
  isMovingTime?: boolean;
}

export function RoadworkTotalsRow({
  distanceM,
  durationSec,
  mode,
  isMovingTime,
}: RoadworkTotalsRowProps): ReactElement {
  // From one hour, the three figures no longer fit a phone at full size.
  const variant = durationSec < 3600 ? 'metric' : 'metricSmall';
  return (
    <Row justify="space-between" gap="xs" wraps>
      <DistanceMetric distanceM={distanceM} variant={variant} />
      <Metric
        label={getText(isMovingTime ? 'roadwork.metrics.movingTime' : 'roadwork.metrics.time')}
        value={formatClock(durationSec)}
        variant={variant}
      />
      <PaceMetric
        speedMps={getAverageSpeedMps(distanceM, durationSec)}
        mode={mode}
        variant={variant}
      />
    </Row>
  );
}
