import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from '../controls/ChipGroup';
import { DateField, type DateFieldProps } from './DateField';
import { Field } from './Field';
import { TextField, type TextFieldProps } from './TextField';

/** Binds an input to the field `name` of the enclosing FormProvider. */
type BoundProps<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormNumberField(props: BoundProps<TextFieldProps>): ReactElement {
  return <FormTextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormDateField({ name, ...props }: BoundProps<DateFieldProps>): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <DateField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormChipField<T>({ name, ...props }: BoundProps<ChipGroupProps<T>>): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={props.label} error={fieldState.error?.message}>
      <ChipGroup {...props} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
