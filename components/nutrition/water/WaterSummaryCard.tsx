import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { RADIUS, SPACING } from '@/constants/layout';
import type { WaterProgress } from '@/hooks/nutrition/useWater';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatLitres, formatWaterTarget } from '../nutritionText';
import { WaterLevel } from './WaterLevel';

export function WaterSummaryCard({ totalMl, targetMl }: WaterProgress): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Row gap="xxl" justify="center">
        <Stack gap="xs" align="center">
          <View style={[styles.cap, { backgroundColor: colors.sky }]} />
          <WaterLevel fraction={totalMl / targetMl} style={styles.bottle} />
        </Stack>
        <Stack gap="xs" align="flex-start" style={styles.figures}>
          <Metric
            variant="metricHero"
            value={formatLitres(totalMl)}
            unit={formatWaterTarget(targetMl)}
          />
          {totalMl >= targetMl ? (
            <StatusBadge tone="success" label={getText('nutrition.water.reached')} />
          ) : (
            <AppText variant="bodyStrong" color="muted">
              {getText('nutrition.water.toGo', { ml: formatInteger(targetMl - totalMl) })}
            </AppText>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cap: { width: 28, height: 12, borderRadius: SPACING.xs },
  bottle: {
    width: 64,
    height: 112,
    borderRadius: RADIUS.smallButton,
    borderTopLeftRadius: RADIUS.tabBar,
    borderTopRightRadius: RADIUS.tabBar,
  },
  figures: { flexShrink: 1, minWidth: 180 },
});
