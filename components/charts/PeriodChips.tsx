import type { ReactElement } from 'react';

import { ChipGroup, type ChipGroupProps } from '@/components/ui/controls/ChipGroup';
import { getText } from '@/i18n/getText';

export const PERIOD_DAYS = { twoWeeks: 14, month: 30, quarter: 90, year: 365, all: Infinity };

export type Period = keyof typeof PERIOD_DAYS;

export function PeriodChips(
  props: Pick<ChipGroupProps<Period>, 'options' | 'value' | 'onChange'>,
): ReactElement {
  return (
    <ChipGroup
      {...props}
      label={getText('common.periods.label')}
      layout="fill"
      getLabel={(period) => getText(`common.periods.${period}`)}
    />
  );
}
