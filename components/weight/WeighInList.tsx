import type { ReactElement } from 'react';

import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { sumBy } from '@/lib/domain/common/numbers';
import { formatWeight } from '@/lib/domain/common/weight';
import type { WeighIn } from '@/types/records';

import { MonthList } from '@/components/ui/layout/MonthList';
import { WeighInRow } from './WeighInRow';

export function WeighInList({ weighIns }: { weighIns: WeighIn[] }): ReactElement {
  const { weightUnit } = useProfile();
  const today = useToday();

  return (
    <MonthList
      records={weighIns}
      describeMonth={(records) =>
        getText('camp.weight.monthSummary', {
          count: records.length,
          mean: formatWeight(sumBy(records, ({ kg }) => kg) / records.length, weightUnit),
        })
      }
      renderRow={(weighIn) => (
        <WeighInRow weighIn={weighIn} title={formatRelativeDate(weighIn.localDate, today)} />
      )}
    />
  );
}
