import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChipGroup } from '@/components/ui/controls/ChipGroup';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Field } from '@/components/ui/fields/Field';
import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/layout/Stack';
import { SIZE } from '@/constants/layout';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { parseAmount } from '@/lib/domain/nutrition/amounts';
import { type Food, measureFood } from '@/lib/domain/nutrition/food';
import {
  changeQuantityUnit,
  listQuantityUnits,
  stepQuantity,
} from '@/lib/domain/nutrition/quantity';
import { formatGrams } from '../nutritionText';
import { createQuantitySchema, type QuantityInput, toQuantityInput } from './entrySchemas';
import { MacroSummary } from './MacroSummary';

interface QuantityForm {
  quantity: QuantityInput;
}

/** The macros of the form field "quantity", as it is typed. */
export function QuantitySummary({ food }: { food: Food }): ReactElement {
  const input = useWatch<QuantityForm, 'quantity'>({ name: 'quantity' });
  return <MacroSummary macros={createQuantitySchema(food).safeParse(input).data ?? null} />;
}

/** The inputs for `createQuantitySchema`, under the form field "quantity". */
export function QuantityFields({ food }: { food: Food }): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController<QuantityForm, 'quantity'>({ name: 'quantity' });
  const quantity = { ...value, amount: parseAmount(value.amount) ?? 0 };
  const label = getText('nutrition.entry.amount');

  function getUnitLabel(servingLabel: string | null): string {
    if (servingLabel === null) return getText('nutrition.entry.grams');
    const { quantityG } = measureFood(food, { amount: 1, servingLabel });
    return joinDetails(servingLabel, quantityG !== null && formatGrams(quantityG));
  }

  return (
    <>
      <Field label={label} error={fieldState.error?.message}>
        <Row gap="sm">
          <IconButton
            icon={Minus}
            size={SIZE.button}
            label={getText('common.decrease', { label })}
            onPress={() => onChange(toQuantityInput(stepQuantity(quantity, -1)))}
          />
          <TextField
            label={label}
            hidesLabel
            isFlexible
            inputMode="decimal"
            selectTextOnFocus
            value={value.amount}
            unit={
              value.servingLabel === null
                ? getText('nutrition.units.gram')
                : `× ${value.servingLabel}`
            }
            onChangeText={(amount) => onChange({ ...value, amount })}
          />
          <IconButton
            icon={Plus}
            size={SIZE.button}
            label={getText('common.increase', { label })}
            onPress={() => onChange(toQuantityInput(stepQuantity(quantity, 1)))}
          />
        </Row>
      </Field>
      <ChipGroup
        label={getText('nutrition.entry.unit')}
        options={listQuantityUnits(food)}
        getLabel={getUnitLabel}
        value={value.servingLabel}
        onChange={(servingLabel) =>
          onChange(toQuantityInput(changeQuantityUnit(food, quantity, servingLabel)))
        }
      />
    </>
  );
}
