import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LiveZoneBar } from '@/components/heart-rate/LiveZoneBar';
import { getStrapStatusText } from '@/components/heart-rate/strapText';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { SPACING } from '@/constants/layout';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useRoundHeartRate } from '@/hooks/heart-rate/useRoundHeartRate';
import { useStrap } from '@/hooks/heart-rate/useStrap';
import { getText } from '@/i18n/getText';

export function HeartRateCard(): ReactElement {
  const { bpm, percentOfMax, peakBpm } = useRoundHeartRate();
  const hasLiveZones = useFeatureAccess('live_zones') === 'allowed';
  const statusText = useStrap(getStrapStatusText);
  return (
    <Card>
      <Row justify="space-between" gap="xs">
        <Metric
          variant="metricMedium"
          label={getText('timer.heartRate.title')}
          value={bpm}
          unit={getText('common.units.bpm')}
        />
        <Metric
          variant="metricMedium"
          label={getText('timer.heartRate.ofMax')}
          value={percentOfMax}
          unit="%"
        />
        <Metric
          variant="metricMedium"
          label={getText('timer.heartRate.roundPeak')}
          value={peakBpm}
        />
      </Row>
      {bpm !== null && hasLiveZones && <LiveZoneBar />}
      {bpm === null && (
        <AppText variant="caption" color="warning" style={styles.status}>
          {statusText}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { lineHeight: SPACING.xxl },
});
