import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { SectionLabel } from '@/components/ui/text/SectionLabel';
import { TIME_ONLY_CLOCK_STYLE } from '@/constants/roadwork';
import { useRecording } from '@/hooks/roadwork/useRecording';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import { DistanceMetric, PaceMetric } from '../roadworkMetrics';

/** Four figures: a grid above the map, or a column beside it. */
export function LiveFigures({
  mode,
  isColumn,
}: {
  mode: RoadworkMode;
  isColumn: boolean;
}): ReactElement | null {
  const metrics = useRecording((status) => status.metrics);
  if (!metrics) return null;
  const { state, distanceM, movingSec, averageSpeedMps, currentSpeedMps } = metrics;
  const time = {
    label: getText('roadwork.metrics.time'),
    value: formatClock(movingSec),
    color: state === 'recording' ? 'text' : 'warning',
  } as const;
  if (isColumn) {
    return (
      <Card style={styles.column}>
        <DistanceMetric variant="metricHero" distanceM={distanceM} />
        <Metric variant="metricHero" {...time} />
        <PaceMetric variant="metricLarge" speedMps={currentSpeedMps} mode={mode} />
        <PaceMetric variant="metricLarge" kind="average" speedMps={averageSpeedMps} mode={mode} />
      </Card>
    );
  }
  // From one hour, the clock is wider than half a phone.
  const variant = movingSec < 3600 ? 'metricLarge' : 'metricMedium';
  return (
    <Card>
      <Row>
        <Stack isFlexible>
          <DistanceMetric variant={variant} distanceM={distanceM} />
          <PaceMetric variant="metricMedium" speedMps={currentSpeedMps} mode={mode} />
        </Stack>
        <Stack style={styles.timeColumn}>
          <Metric variant={variant} {...time} />
          <PaceMetric
            variant="metricMedium"
            kind="average"
            speedMps={averageSpeedMps}
            mode={mode}
          />
        </Stack>
      </Row>
    </Card>
  );
}

/** Replaces the map and the figures when there is no location. */
export function TimeOnlyClock(): ReactElement {
  const metrics = useRecording((status) => status.metrics);
  return (
    <Stack isFlexible gap="none" align="center" justify="center" style={styles.clock}>
      <SectionLabel>{getText('roadwork.metrics.time')}</SectionLabel>
      <AppText
        role="timer"
        allowFontScaling={false}
        color={metrics?.state === 'paused' ? 'warning' : 'text'}
        style={TIME_ONLY_CLOCK_STYLE}
      >
        {formatClock(metrics?.movingSec ?? 0)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'space-around', gap: 0 },
  timeColumn: { minWidth: '42%' },
  clock: { minHeight: 120 },
});
