import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimeInZones } from '@/components/heart-rate/TimeInZones';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/ui/useTheme';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatClock } from '@/lib/domain/common/duration';
import { sumBy } from '@/lib/domain/common/numbers';
import { type BpmSeries, listGaps } from '@/lib/domain/heart-rate/series';
import { getPercentOfMax } from '@/lib/domain/heart-rate/zones';
import type { Session } from '@/types/records';
import { HeartRateChart } from './HeartRateChart';

export function HeartRateChartCard({
  session,
  series,
}: {
  session: Session;
  series: BpmSeries;
}): ReactElement {
  const { colors } = useTheme();
  const profile = useProfile();
  const maxHr = session.maxHr ?? profile.maxHr;
  const gaps = listGaps(series);
  return (
    <Card
      title={getText('timer.heartRate.title')}
      accessory={
        session.peakHr !== null && (
          <AppText variant="caption" color="muted">
            {joinDetails(
              getText('timer.analysis.peakBpm', { bpm: session.peakHr }),
              `${getPercentOfMax(session.peakHr, maxHr)}%`,
            )}
          </AppText>
        )
      }
    >
      <HeartRateChart series={series} rounds={session.rounds} gaps={gaps} />
      {gaps.length > 0 && (
        <Row gap="sm">
          <View style={[styles.gapSwatch, { backgroundColor: colors.slate }]} />
          <AppText variant="caption" color="muted">
            {getText('timer.analysis.gaps', {
              count: gaps.length,
              time: formatClock(sumBy(gaps, ({ startSec, endSec }) => endSec - startSec)),
            })}
          </AppText>
        </Row>
      )}
      <TimeInZones series={series} maxHr={maxHr} />
    </Card>
  );
}

const styles = StyleSheet.create({
  gapSwatch: { width: SPACING.lg, height: SPACING.xs, borderRadius: RADIUS.pill },
});
