import type { ReactElement } from 'react';
import { FormNumberField } from '@/components/ui/fields/FormFields';
import { Row } from '@/components/ui/layout/Stack';
import { getText } from '@/i18n/getText';
import { MACRO_NAMES } from '@/lib/domain/nutrition/macros';

/** The inputs for `createMacrosSchema`, under the form field "macros". */
export function MacroFields({
  kcalHint = getText('nutrition.entry.kcalHint'),
}: {
  kcalHint?: string;
}): ReactElement {
  return (
    <>
      <FormNumberField
        name="macros.kcal"
        label={getText('nutrition.macros.kcal')}
        unit={getText('nutrition.units.kcal')}
        hint={kcalHint}
      />
      <Row gap="sm" align="flex-start">
        {MACRO_NAMES.map((name) => (
          <FormNumberField
            key={name}
            name={`macros.${name}`}
            label={getText(`nutrition.macros.${name}`)}
            unit={getText('nutrition.units.gram')}
            placeholder="0"
            isFlexible
          />
        ))}
      </Row>
    </>
  );
}
