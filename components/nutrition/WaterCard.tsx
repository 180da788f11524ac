import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { SPACING } from '@/constants/layout';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useWaterProgress } from '@/hooks/nutrition/useWater';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { formatLitres, formatWaterTarget } from './nutritionText';
import { AddGlassButton } from './water/AddGlassButton';

export function WaterCard(): ReactElement {
  const navigation = useAppNavigation();
  const localDate = useToday();
  const progress = useWaterProgress(localDate);
  return (
    <Card style={styles.card}>
      <Touchable style={styles.summary} onPress={() => navigation.navigate('Water', { localDate })}>
        <Row gap="sm">
          <IconTile {...NUTRITION_STYLES.water} />
          <AppText variant="rowTitle">{getText('nutrition.water.title')}</AppText>
        </Row>
        <Metric
          value={progress && formatLitres(progress.totalMl)}
          unit={formatWaterTarget(progress?.targetMl ?? 0)}
        />
      </Touchable>
      <AddGlassButton localDate={localDate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, justifyContent: 'space-between' },
  summary: { gap: SPACING.sm },
});
