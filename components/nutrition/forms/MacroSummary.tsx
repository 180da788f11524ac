import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Row, Stack } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { MACRO_COLORS } from '@/constants/nutrition';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatAmount } from '@/lib/domain/nutrition/amounts';
import {
  calculateKcal,
  KCAL_PER_GRAM,
  MACRO_NAMES,
  type Macros,
} from '@/lib/domain/nutrition/macros';

/** Calories over three macros, each with its share of the energy. Null shows dashes. */
export function MacroSummary({ macros }: { macros: Macros | null }): ReactElement {
  return (
    <Stack gap="sm">
      <Metric
        variant="metricLarge"
        value={macros && formatInteger(macros.kcal)}
        unit={getText('nutrition.units.kcal')}
      />
      <Row>
        {MACRO_NAMES.map((name) => (
          <Stack key={name} gap="xs" isFlexible>
            <Metric
              variant="metricSmall"
              label={getText(`nutrition.macros.${name}`)}
              value={macros && formatAmount(macros[name], 1)}
              unit={getText('nutrition.units.gram')}
            />
            <ProgressBar
              color={MACRO_COLORS[name]}
              fraction={macros ? (macros[name] * KCAL_PER_GRAM[name]) / calculateKcal(macros) : 0}
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
