import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/layout/Card';
import { Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { STEP_COLORS } from '@/constants/roadwork';
import { useTheme } from '@/hooks/ui/useTheme';
import { getText } from '@/i18n/getText';
import { sumBy } from '@/lib/domain/common/numbers';
import {
  type IntervalSetup,
  LENGTH_UNITS,
  listIntervalSteps,
} from '@/lib/domain/roadwork/intervalPlan';
import { formatEfforts, formatIntervalLength } from '@/lib/stores/roadwork/recordingText';

/** Only sizes a distance step beside the timed ones in the diagram. */
const NOMINAL_SPEED_MPS = 3.5;

export function IntervalPreview({ setup }: { setup: IntervalSetup }): ReactElement {
  const { colors } = useTheme();
  const steps = listIntervalSteps(setup);
  const totals = LENGTH_UNITS.map((unit) => ({
    unit,
    amount: sumBy(steps, (step) => (step.unit === unit ? step.amount : 0)),
  })).filter(({ amount }) => amount > 0);
  return (
    <Card>
      <Stack gap="none">
        <AppText variant="metricLarge" numberOfLines={1} adjustsFontSizeToFit>
          {formatEfforts(setup)}
        </AppText>
        <AppText variant="caption" color="muted">
          {getText('roadwork.intervals.total', {
            length: totals.map(formatIntervalLength).join(' + '),
          })}
        </AppText>
      </Stack>
      <View aria-hidden style={styles.diagram}>
        {steps.map(({ kind, unit, amount }, index) => (
          <View
            key={index}
            style={[
              styles.step,
              kind === 'effort' && styles.effort,
              {
                flex: unit === 'sec' ? amount : amount / NOMINAL_SPEED_MPS,
                backgroundColor: colors[STEP_COLORS[kind]],
              },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  step: { height: 14, borderRadius: 4 },
  effort: { height: 36 },
});
