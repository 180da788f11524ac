import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createCustomFoodSchema } from '@/components/nutrition/forms/manualFoodSchema';
import { NameField, ServingWeightField } from '@/components/nutrition/forms/FoodFields';
import { MacroFields } from '@/components/nutrition/forms/MacroFields';
import { toMacroInput } from '@/components/nutrition/forms/macroSchemas';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useDeletion } from '@/hooks/data/useDeletion';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import type { ScreenProps } from '@/types/navigation/root';
import type { CustomFood } from '@/types/records';

export function CustomFoodFormScreen({
  route: { params },
}: ScreenProps<'CustomFoodForm'>): ReactElement {
  if (!params) return <CustomFoodForm original={null} />;
  return (
    <RecordLoader type="custom_food" id={params.foodId}>
      {(food) => <CustomFoodForm original={food} />}
    </RecordLoader>
  );
}

function CustomFoodForm({ original }: { original: CustomFood | null }): ReactElement {
  const { createId } = useServices();
  const [id] = useState(() => original?.id ?? createId());
  const { name = '', servingG, barcode = null } = original ?? {};
  const saveAndClose = useSaveAndClose();
  const deletion = useDeletion(
    'custom_food',
    { id, name },
    getText('nutrition.customFoods.delete'),
  );
  const form = useForm({
    resolver: zodResolver(createCustomFoodSchema(original)),
    defaultValues: { name, macros: toMacroInput(original), servingG: String(servingG ?? '') },
  });
  return (
    <FormScreen
      form={form}
      title={getText(
        original ? 'nutrition.customFoods.editTitle' : 'nutrition.customFoods.newTitle',
      )}
      subtitle={barcode ? getText('nutrition.barcode.number', { barcode }) : undefined}
      deletion={original ? deletion : undefined}
      onSubmit={({ macros, ...fields }) =>
        saveAndClose(
          [createChange('custom_food', { ...fields, ...macros, id, barcode })],
          getText('nutrition.entry.saved', { name: fields.name }),
        )
      }
    >
      <Card>
        <NameField />
      </Card>
      <Card title={getText('nutrition.customFoods.perServing')}>
        <MacroFields />
        <ServingWeightField />
      </Card>
    </FormScreen>
  );
}
