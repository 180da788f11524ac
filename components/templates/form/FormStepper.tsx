import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Stepper } from '@/components/ui/controls/Stepper';
import { AppText } from '@/components/ui/text/AppText';

type FormStepperProps = Omit<ComponentProps<typeof Stepper>, 'value' | 'onChange'> & {
  name: string;
};

export function FormStepper({ name, ...props }: FormStepperProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <>
      <Stepper {...props} value={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </>
  );
}
