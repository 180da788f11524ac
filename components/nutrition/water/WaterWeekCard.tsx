import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useWaterProgress } from '@/hooks/nutrition/useWater';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';
import { formatLitres, formatWaterTarget } from '../nutritionText';
import { WaterLevel } from './WaterLevel';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export function WaterWeekCard({ endDate }: { endDate: LocalDate }): ReactElement {
  return (
    <Card label={getText('nutrition.water.week')}>
      <Row gap="xs">
        {DAY_OFFSETS.map((dayOffset) => (
          <DayColumn key={dayOffset} localDate={addLocalDays(endDate, dayOffset)} />
        ))}
      </Row>
    </Card>
  );
}

/** A full column is the target of that day. */
function DayColumn({ localDate }: { localDate: LocalDate }): ReactElement {
  const { totalMl, targetMl } = useWaterProgress(localDate) ?? { totalMl: 0, targetMl: 0 };
  const weekday = formatDate(localDate, 'weekday');
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${weekday} ${formatLitres(totalMl)} ${formatWaterTarget(targetMl)}`}
      gap="xs"
      align="center"
      isFlexible
    >
      <AppText variant="axis">{formatLitres(totalMl)}</AppText>
      <WaterLevel fraction={totalMl / targetMl} style={styles.column} />
      <AppText variant="axis" color="muted">
        {weekday.slice(0, 3)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: SPACING.xxl, height: 72, borderRadius: SPACING.sm },
});
