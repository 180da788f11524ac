import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  BATCH_MODES,
  createBatchSchema,
  getInputTotals,
  toBatchInput,
} from '@/components/nutrition/batches/batchSchema';
import { IngredientsField } from '@/components/nutrition/batches/IngredientsField';
import { NameField } from '@/components/nutrition/forms/FoodFields';
import { MacroFields } from '@/components/nutrition/forms/MacroFields';
import { MacroSummary } from '@/components/nutrition/forms/MacroSummary';
import { Stepper } from '@/components/ui/controls/Stepper';
import { FormChipField, FormDateField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { AppText } from '@/components/ui/text/AppText';
import { useDeletion } from '@/hooks/data/useDeletion';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { PORTION_COUNT_RANGE } from '@/lib/domain/nutrition/batches';
import { scaleMacros } from '@/lib/domain/nutrition/macros';
import type { ScreenProps } from '@/types/navigation/root';
import type { BatchRecipe } from '@/types/records';

export function BatchFormScreen({ route: { params } }: ScreenProps<'BatchForm'>): ReactElement {
  if (!params) return <BatchForm original={null} />;
  return (
    <RecordLoader type="batch_recipe" id={params.batchId}>
      {(recipe) => <BatchForm original={recipe} />}
    </RecordLoader>
  );
}

function BatchForm({ original }: { original: BatchRecipe | null }): ReactElement {
  const { clock, createId } = useServices();
  const [id] = useState(() => original?.id ?? createId());
  const [defaultValues] = useState(() => toBatchInput(original, clock.now()));
  const saveAndClose = useSaveAndClose();
  const deletion = useDeletion(
    'batch_recipe',
    { id, name: defaultValues.name },
    getText('nutrition.batches.delete'),
  );
  const form = useForm({ resolver: zodResolver(createBatchSchema(original)), defaultValues });
  const [mode, ingredients, macros, portionCount] = useWatch({
    control: form.control,
    name: ['mode', 'ingredients', 'macros', 'portionCount'],
  });
  const totals = getInputTotals({ mode, ingredients, macros });
  return (
    <FormScreen
      form={form}
      width="wide"
      title={getText(original ? 'nutrition.batches.editTitle' : 'nutrition.batches.newTitle')}
      deletion={original ? deletion : undefined}
      onSubmit={(recipe) =>
        saveAndClose(
          [createChange('batch_recipe', { ...recipe, id })],
          getText('nutrition.entry.saved', { name: recipe.name }),
        )
      }
    >
      <Columns
        first={
          <Card>
            <NameField placeholder={getText('nutrition.batches.namePlaceholder')} />
            <FormChipField
              name="mode"
              layout="fill"
              label={getText('nutrition.batches.wholeBatch')}
              options={BATCH_MODES}
              getLabel={(option) => getText(`nutrition.batches.modes.${option}`)}
            />
            {mode === 'totals' ? <MacroFields /> : <IngredientsField />}
          </Card>
        }
        second={
          <>
            <ListCard>
              <Stepper
                label={getText('nutrition.batches.portions')}
                value={portionCount}
                range={PORTION_COUNT_RANGE}
                onChange={(value) => form.setValue('portionCount', value, { shouldDirty: true })}
              />
            </ListCard>
            <Card label={getText('nutrition.batches.eachPortion')}>
              <MacroSummary macros={totals && scaleMacros(totals, 1 / portionCount)} />
              {original && (
                <AppText variant="caption" color="muted">
                  {getText('nutrition.batches.editNotice')}
                </AppText>
              )}
            </Card>
            <Card>
              <FormDateField name="cookedAt" label={getText('nutrition.batches.cookedAt')} />
            </Card>
          </>
        }
      />
    </FormScreen>
  );
}
