import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { DateField } from '@/components/ui/fields/DateField';
import { Field } from '@/components/ui/fields/Field';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Row } from '@/components/ui/layout/Stack';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import type { TimelineFilter } from '@/lib/db/history/timeline';
import {
  addLocalDays,
  countDaysBetween,
  type LocalDate,
  toLocalDate,
} from '@/lib/domain/common/dates';

const PERIOD_DAY_COUNTS = [null, 7, 30, 90];

interface FilterSheetProps {
  filter: TimelineFilter;
  onChange: (fields: Partial<TimelineFilter>) => void;
  onClose: () => void;
}

export function FilterSheet({
  filter: { dateRange, includesMeals, includesWeighIns },
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const today = useToday();
  const selectedDayCount =
    dateRange?.endDate === today ? countDaysBetween(dateRange.startDate, today) + 1 : undefined;

  function selectRange(first: LocalDate, second: LocalDate): void {
    onChange({
      dateRange:
        first <= second
          ? { startDate: first, endDate: second }
          : { startDate: second, endDate: first },
    });
  }

  return (
    <Sheet
      title={getText('history.filters.title')}
      onClose={onClose}
      footer={<Button label={getText('common.done')} onPress={onClose} />}
    >
      <Field label={getText('history.filters.include')}>
        <Row gap="sm">
          <Chip
            label={getText('history.filters.meals')}
            isSelected={includesMeals}
            onPress={() => onChange({ includesMeals: !includesMeals })}
          />
          <Chip
            label={getText('history.filters.weighIns')}
            isSelected={includesWeighIns}
            onPress={() => onChange({ includesWeighIns: !includesWeighIns })}
          />
        </Row>
      </Field>
      <Field label={getText('history.filters.period')}>
        <ChipGroup
          label={getText('history.filters.period')}
          layout="fill"
          options={PERIOD_DAY_COUNTS}
          value={dateRange && selectedDayCount}
          getLabel={(count) =>
            count
              ? getText('history.filters.lastDays', { count })
              : getText('history.filters.anyTime')
          }
          onChange={(dayCount) =>
            dayCount
              ? selectRange(addLocalDays(today, 1 - dayCount), today)
              : onChange({ dateRange: null })
          }
        />
      </Field>
      <DateField
        label={getText('history.filters.from')}
        value={dateRange && parseISO(dateRange.startDate)}
        onChange={(date) => selectRange(toLocalDate(date), dateRange?.endDate ?? today)}
      />
      {dateRange && (
        <DateField
          label={getText('history.filters.to')}
          value={parseISO(dateRange.endDate)}
          onChange={(date) => selectRange(dateRange.startDate, toLocalDate(date))}
        />
      )}
    </Sheet>
  );
}
