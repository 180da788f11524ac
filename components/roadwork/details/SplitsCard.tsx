import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { useProfile } from '@/hooks/account/useProfile';
import { getText } from '@/i18n/getText';
import { getDistanceQuantity, METERS_PER_UNIT } from '@/lib/domain/common/distance';
import type { BpmSeries } from '@/lib/domain/heart-rate/series';
import { findPaceQuantity, getAverageSpeedMps } from '@/lib/domain/roadwork/pace';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import { getAverageBpm } from '@/lib/domain/roadwork/routeHeartRate';
import type { Split } from '@/lib/domain/roadwork/summarizeRoute';

/** A shorter remainder would show as 0.00. */
const MIN_LISTED_SPLIT_M = 10;
/** Paces differ by a few percent, so a linear bar would show no difference. */
const BAR_EXPONENT = 3;

export function SplitsCard({
  splits,
  mode,
  series,
}: {
  splits: Split[];
  mode: RoadworkMode;
  series?: BpmSeries;
}): ReactElement {
  const { distanceUnit } = useProfile();
  const rows = splits
    .filter(({ distanceM }) => distanceM >= MIN_LISTED_SPLIT_M)
    .map(({ distanceM, durationSec, startOffsetSec, endOffsetSec }, index) => ({
      label:
        distanceM < METERS_PER_UNIT[distanceUnit]
          ? getDistanceQuantity(distanceM, distanceUnit).value
          : String(index + 1),
      speedMps: getAverageSpeedMps(distanceM, durationSec) ?? 0,
      bpm: series && getAverageBpm(series, startOffsetSec, endOffsetSec),
    }));
  // The last partial split is too short to count as the fastest, unless it is the only one.
  const fullSplitCount = splits.filter(
    ({ distanceM }) => distanceM >= METERS_PER_UNIT[distanceUnit],
  ).length;
  const topSpeedMps = Math.max(
    ...rows.slice(0, fullSplitCount || 1).map(({ speedMps }) => speedMps),
  );
  const paceUnit = findPaceQuantity(topSpeedMps, distanceUnit, mode)?.unit;
  return (
    <Card
      title={getText('roadwork.details.splits')}
      accessory={
        <AppText variant="caption" color="muted">
          {paceUnit}
        </AppText>
      }
    >
      {rows.map(({ label, speedMps, bpm }) => (
        <Row key={label} accessible gap="sm">
          <AppText variant="caption" color="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="rowTitle" style={styles.pace}>
            {findPaceQuantity(speedMps, distanceUnit, mode)?.value ?? getText('common.noValue')}
          </AppText>
          <Stack isFlexible style={speedMps !== topSpeedMps && styles.dimmedBar}>
            <ProgressBar
              color="green"
              height={12}
              fraction={(speedMps / topSpeedMps) ** BAR_EXPONENT}
            />
          </Stack>
          {series && (
            <AppText variant="caption" color="muted" style={styles.bpm}>
              {bpm ? `${bpm} ${getText('common.units.bpm')}` : getText('common.noValue')}
            </AppText>
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 30 },
  pace: { minWidth: 44 },
  dimmedBar: { opacity: 0.6 },
  bpm: { minWidth: 58, textAlign: 'right' },
});
