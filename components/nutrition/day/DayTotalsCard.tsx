import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Card } from '@/components/ui/layout/Card';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { AppText } from '@/components/ui/text/AppText';
import { MACRO_COLORS } from '@/constants/nutrition';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { MACRO_NAMES, type Macros } from '@/lib/domain/nutrition/macros';

const RING_SIZE = 126;
const RING_STROKE_WIDTH = 12;

interface DayTotalsCardProps {
  totals: Macros;
  targets: Macros;
  /** For another user's day. */
  isReadOnly?: boolean;
}

export function DayTotalsCard({ totals, targets, isReadOnly }: DayTotalsCardProps): ReactElement {
  const navigation = useAppNavigation();
  const remainingKcal = Math.round(targets.kcal) - Math.round(totals.kcal);
  const isOver = remainingKcal < 0;
  return (
    <Card onPress={isReadOnly ? undefined : () => navigation.navigate('NutritionTargets')}>
      <Row gap="lg">
        <ProgressRing
          fraction={totals.kcal / targets.kcal}
          color={isOver ? 'red' : 'orange'}
          size={RING_SIZE}
          strokeWidth={RING_STROKE_WIDTH}
        >
          <AppText variant="metric" allowFontScaling={false}>
            {formatInteger(Math.abs(remainingKcal))}
          </AppText>
          <AppText variant="caption" color={isOver ? 'danger' : 'muted'}>
            {getText(isOver ? 'nutrition.day.kcalOver' : 'nutrition.day.kcalLeft')}
          </AppText>
        </ProgressRing>
        <Stack isFlexible>
          {MACRO_NAMES.map((name) => (
            <Stack key={name} gap="xs">
              <Row gap="xs" justify="space-between" wraps>
                <AppText variant="bodyStrong">{getText(`nutrition.macros.${name}`)}</AppText>
                <AppText variant="caption" color="muted">
                  {getText('nutrition.day.macroProgress', {
                    total: formatInteger(totals[name]),
                    target: formatInteger(targets[name]),
                  })}
                </AppText>
              </Row>
              <ProgressBar fraction={totals[name] / targets[name]} color={MACRO_COLORS[name]} />
            </Stack>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}
