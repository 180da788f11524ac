import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { getText } from '@/i18n/getText';
import { Button } from '../controls/Button';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { AppText } from '../text/AppText';
import { DetailScreen, type DetailScreenProps } from './DetailScreen';

interface FormScreenProps<Input extends FieldValues, Output> extends Omit<
  DetailScreenProps<never>,
  'list' | 'footer'
> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  /** Saves `values` and navigates. When it throws, the form stays open with its input. */
  onSubmit: (values: Output) => Promise<void> | void;
  /** Adds a delete button. The screen closes after `onDelete`. */
  deletion?: { label: string; onDelete: () => Promise<void> };
}

/** A form with Save above the keyboard. It asks before unsaved input is discarded. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel = getText('common.save'),
  onSubmit,
  deletion,
  children,
  ...screenProps
}: FormScreenProps<Input, Output>): ReactElement {
  const navigation = useAppNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const guard = useDiscardGuard(isDirty);
  const submission = useAction(async () => {
    // The second tap of a double tap can arrive while the screen slides out.
    if (navigation.isFocused())
      await form.handleSubmit((values) => guard.runWithoutGuard(() => onSubmit(values)))();
  });
  const removal = useAction(() =>
    guard.runWithoutGuard(async () => {
      await deletion?.onDelete();
      if (navigation.isFocused()) navigation.goBack();
    }),
  );

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <AppText variant="caption" color="danger" isCentered>
          {getText('common.validation.summary')}
        </AppText>
      )}
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submission.run} />
    </>
  );
  return (
    <FormProvider {...form}>
      <DetailScreen
        backIcon={X}
        backLabel={getText('common.close')}
        {...screenProps}
        footer={footer}
      >
        {children}
        {deletion && <Button variant="danger" label={deletion.label} onPress={removal.run} />}
      </DetailScreen>
      {guard.isConfirming && (
        <ConfirmSheet
          title={getText('common.discard.title')}
          message={getText('common.discard.message')}
          confirmLabel={getText('common.discard.confirm')}
          cancelLabel={getText('common.discard.cancel')}
          onConfirm={guard.confirmDiscard}
          onCancel={guard.cancelDiscard}
        />
      )}
    </FormProvider>
  );
}
