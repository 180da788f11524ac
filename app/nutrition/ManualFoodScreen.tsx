import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScanEstimateCard } from '@/components/nutrition/camera/ScanEstimateCard';
import { NameField, ServingWeightField, TimeField } from '@/components/nutrition/forms/FoodFields';
import { MacroFields } from '@/components/nutrition/forms/MacroFields';
import {
  createManualFoodSchema,
  type ManualFoodSubject,
  toManualFoodInput,
} from '@/components/nutrition/forms/manualFoodSchema';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useDeletion } from '@/hooks/data/useDeletion';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useServices } from '@/hooks/runtime/useRuntime';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function ManualFoodScreen({ route: { params } }: ScreenProps<'ManualFood'>): ReactElement {
  if ('draft' in params)
    return <ManualFoodForm entry={params.draft} barcode={params.barcode} isNew />;
  return (
    <RecordLoader type="food_entry" id={params.entryId}>
      {(entry) => <ManualFoodForm entry={entry} />}
    </RecordLoader>
  );
}

function ManualFoodForm(subject: ManualFoodSubject): ReactElement {
  const { entry, barcode, isNew } = subject;
  const { clock, createId } = useServices();
  const [customFoodId] = useState(createId);
  const saveAndClose = useSaveAndClose();
  const deletion = useDeletion('food_entry', entry);
  const form = useForm({
    resolver: zodResolver(createManualFoodSchema(subject, customFoodId, clock)),
    defaultValues: toManualFoodInput(subject),
  });
  const savesFood = useWatch({ control: form.control, name: 'savesFood' });
  const isScanReview = isNew && entry.source === 'scan';
  const newTitle = getText(isScanReview ? 'nutrition.scan.reviewTitle' : 'nutrition.search.manual');

  function setSavesFood(value: boolean): void {
    form.setValue('savesFood', value, { shouldDirty: true });
    form.resetField('servingG');
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? newTitle : getText('nutrition.entry.editTitle')}
      subtitle={barcode && getText('nutrition.barcode.number', { barcode })}
      submitLabel={isNew ? getText('nutrition.entry.submit') : undefined}
      deletion={isNew ? undefined : deletion}
      onSubmit={({ name, changes }) =>
        saveAndClose(
          changes,
          getText(isNew ? 'nutrition.entry.logged' : 'nutrition.entry.updated', { name }),
        )
      }
    >
      {isScanReview && <ScanEstimateCard />}
      {barcode !== undefined && (
        <ListCard>
          <ListRow
            {...NUTRITION_STYLES.barcode}
            title={getText('nutrition.barcode.unknownTitle')}
            subtitle={getText('nutrition.barcode.unknownMessage')}
          />
        </ListCard>
      )}
      <Card>
        <NameField />
        <MacroFields />
      </Card>
      {barcode === undefined && entry.foodId === null && entry.portionOfId === null && (
        <ListCard>
          <SwitchRow
            {...NUTRITION_STYLES.customFood}
            title={getText('nutrition.customFoods.save')}
            subtitle={getText('nutrition.customFoods.saveHint')}
            value={savesFood}
            onChange={setSavesFood}
          />
        </ListCard>
      )}
      <Card>
        {savesFood && <ServingWeightField />}
        <TimeField />
      </Card>
    </FormScreen>
  );
}
