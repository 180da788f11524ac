import type { ReactElement } from 'react';
import { FormDateField, FormNumberField, FormTextField } from '@/components/ui/fields/FormFields';
import { getText } from '@/i18n/getText';

export function NameField({
  placeholder = getText('nutrition.entry.namePlaceholder'),
}: {
  placeholder?: string;
}): ReactElement {
  return (
    <FormTextField name="name" label={getText('nutrition.entry.name')} placeholder={placeholder} />
  );
}

/** The input for `createTimeSchema`. */
export function TimeField(): ReactElement {
  return <FormDateField name="time" label={getText('nutrition.entry.when')} hasTime />;
}

export function ServingWeightField(): ReactElement {
  return (
    <FormNumberField
      name="servingG"
      label={getText('nutrition.customFoods.servingWeight')}
      hint={getText('nutrition.customFoods.servingWeightHint')}
      unit={getText('nutrition.units.gram')}
    />
  );
}
