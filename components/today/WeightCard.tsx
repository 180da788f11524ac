import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Card } from '@/components/ui/layout/Card';
import { IconTile } from '@/components/ui/layout/IconTile';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { Metric } from '@/components/ui/text/Metric';
import { WeightSparkline } from '@/components/weight/WeightSparkline';
import { CAMP_STYLES } from '@/constants/camp';
import { SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useWeighIns } from '@/hooks/weight/useWeighIns';
import { getText } from '@/i18n/getText';
import { getStaleAgeDays } from '@/lib/domain/camp/makeWeight';
import { addLocalDays } from '@/lib/domain/common/dates';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { WeighIn } from '@/types/records';

const SPARKLINE_DAYS = 14;

export function WeightCard({ latestWeighIn }: { latestWeighIn: WeighIn | null }): ReactElement {
  const navigation = useAppNavigation();
  const { weightUnit } = useProfile();
  const today = useToday();
  const weighIns =
    useWeighIns({ startDate: addLocalDays(today, -SPARKLINE_DAYS), endDate: today }).data ?? [];
  const hasSeveralDates = weighIns[0]?.localDate !== weighIns.at(-1)?.localDate;
  const quantity = latestWeighIn && getWeightQuantity(latestWeighIn.kg, weightUnit);
  const staleAgeDays = latestWeighIn && getStaleAgeDays(latestWeighIn, today);
  const buttonProps = {
    icon: Plus,
    label: getText('today.weighIn'),
    onPress: () => navigation.navigate('WeighInForm'),
  };

  return (
    <Card style={styles.card}>
      <Touchable style={styles.summary} onPress={() => navigation.navigate('Weight')}>
        <Row gap="sm">
          <IconTile {...CAMP_STYLES.weight} />
          <Stack gap="none" isFlexible>
            <AppText variant="rowTitle">{getText('camp.weight.title')}</AppText>
            {staleAgeDays !== null && (
              <AppText variant="caption" color="muted">
                {getText('common.age.days', { count: staleAgeDays })}
              </AppText>
            )}
          </Stack>
        </Row>
        <Metric
          variant={weightUnit === 'st' ? 'metricSmall' : 'metric'}
          value={quantity?.value ?? null}
          unit={quantity?.unit}
        />
      </Touchable>
      {hasSeveralDates ? (
        <Row gap="sm">
          <Stack isFlexible>
            <WeightSparkline weighIns={weighIns} weightUnit={weightUnit} />
          </Stack>
          <IconButton {...buttonProps} />
        </Row>
      ) : (
        <Button variant="secondary" size="small" {...buttonProps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  summary: { flexGrow: 1, gap: SPACING.sm, justifyContent: 'space-between' },
});
