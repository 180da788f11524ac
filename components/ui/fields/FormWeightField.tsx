import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { WeightUnit } from '@/types/records';
import { FormNumberField, FormTextField } from './FormFields';
import type { TextFieldProps } from './TextField';

// Stone needs a space between its two numbers, which the decimal keypads lack.
const STONE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';
const STONE_PLACEHOLDER = '10 st 7';

interface FormWeightFieldProps extends Omit<TextFieldProps, 'unit'> {
  name: string;
  unit: WeightUnit;
}

/** The input for `createWeightSchema`. */
export function FormWeightField({ unit, ...props }: FormWeightFieldProps): ReactElement {
  if (unit !== 'st') return <FormNumberField {...props} unit={unit} />;
  return (
    <FormTextField
      selectTextOnFocus
      keyboardType={STONE_KEYBOARD}
      placeholder={STONE_PLACEHOLDER}
      {...props}
      unit="lb"
    />
  );
}
