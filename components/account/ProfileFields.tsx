import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { DateField } from '@/components/ui/fields/DateField';
import { FormChipField, FormNumberField, FormTextField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { getDefaultMaxHr } from '@/lib/domain/account/profile';
import { toLocalDate } from '@/lib/domain/common/dates';
import type { ProfileInput } from './profileSchema';

const SEX_OPTIONS = ['female', 'male', null] as const;
const PICKER_START_AGE_YEARS = 25;

/** The profile fields that first run and Settings share. `children` follow the max heart rate. */
export function ProfileFields({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label={getText('account.profile.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <DateOfBirthField />
        <FormNumberField
          name="maxHr"
          label={getText('account.profile.maxHr')}
          hint={getText('account.profile.maxHrHint')}
          unit={getText('common.units.bpm')}
          inputMode="numeric"
        />
        {children}
      </Card>
      <Card title={getText('account.profile.optional')}>
        <FormChipField
          name="sex"
          label={getText('account.profile.sex')}
          layout="fill"
          options={SEX_OPTIONS}
          getLabel={(sex) => getText(`account.profile.sexes.${sex ?? 'unset'}`)}
        />
        <FormNumberField
          name="heightCm"
          label={getText('account.profile.height')}
          hint={getText('account.profile.optionalHint')}
          unit={getText('common.units.cm')}
        />
      </Card>
    </>
  );
}

/** Also updates maxHr, unless the user has changed it from its default. */
function DateOfBirthField(): ReactElement {
  const today = useToday();
  const { getValues, setValue } = useFormContext<ProfileInput>();
  const { field, fieldState } = useController<ProfileInput, 'dob'>({ name: 'dob' });
  const formatDefaultMaxHr = (dob: Date | null): string =>
    dob ? String(getDefaultMaxHr(toLocalDate(dob), today)) : '';

  function changeDob(dob: Date): void {
    if (getValues('maxHr') === formatDefaultMaxHr(getValues('dob')))
      setValue('maxHr', formatDefaultMaxHr(dob), { shouldValidate: true });
    field.onChange(dob);
  }

  return (
    <DateField
      label={getText('account.profile.dob')}
      value={field.value}
      initialValue={subYears(parseISO(today), PICKER_START_AGE_YEARS)}
      maximumDate={parseISO(today)}
      error={fieldState.error?.message}
      onChange={changeDob}
    />
  );
}
