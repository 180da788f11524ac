import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { type DefaultValues, type FieldValues, FormProvider, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/layout/Sheet';
import { AppText } from '@/components/ui/text/AppText';
import { getText } from '@/i18n/getText';
import type { SpokenItem, SpokenItemOf } from '@/lib/domain/speech/spokenItem';

export interface EditorProps<Type extends SpokenItem['type']> {
  item: SpokenItemOf<Type>;
  onDone: (item: SpokenItem) => void;
  onClose: () => void;
}

interface EditorSheetProps<Input extends FieldValues, Output> {
  title: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: Output) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet that changes an item of the review and stores nothing. */
export function EditorSheet<Input extends FieldValues, Output>({
  title,
  schema,
  defaultValues,
  onSubmit,
  onClose,
  children,
}: EditorSheetProps<Input, Output>): ReactElement {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const footer = (
    <>
      {Object.keys(form.formState.errors).length > 0 && (
        <AppText variant="caption" color="danger" isCentered>
          {getText('common.validation.summary')}
        </AppText>
      )}
      <Button label={getText('common.done')} onPress={form.handleSubmit(onSubmit)} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
