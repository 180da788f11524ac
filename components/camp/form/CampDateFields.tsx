import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { DateField } from '@/components/ui/fields/DateField';
import { getText } from '@/i18n/getText';

import { type CampInput, DEFAULT_CAMP_DAYS } from './campSchema';

const DATE_NAMES = ['fightDate', 'weighInDate', 'startDate'] as const;

export function CampDateFields(): ReactElement {
  return (
    <>
      {DATE_NAMES.map((name) => (
        <CampDateField key={name} name={name} />
      ))}
    </>
  );
}

function CampDateField({ name }: { name: (typeof DATE_NAMES)[number] }): ReactElement {
  const { control, getValues, setValue } = useFormContext<CampInput>();
  // An error on one date can be fixed by changing another.
  const { field, fieldState } = useController({ control, name, rules: { deps: [...DATE_NAMES] } });

  /** The weigh-in keeps its distance from the fight, and the start stays before both. */
  function moveEarlierDates(fightDate: Date): void {
    const weighInDate = addDays(
      getValues('weighInDate'),
      differenceInCalendarDays(fightDate, field.value),
    );
    setValue('weighInDate', weighInDate);
    if (differenceInCalendarDays(weighInDate, getValues('startDate')) < 0)
      setValue('startDate', addDays(weighInDate, -DEFAULT_CAMP_DAYS));
  }

  return (
    <DateField
      label={getText(`camp.form.${name}`)}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(date) => {
        if (name === 'fightDate') moveEarlierDates(date);
        field.onChange(date);
      }}
    />
  );
}
