import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import {
  createQuantitySchema,
  createTimeSchema,
  toQuantityInput,
} from '@/components/nutrition/forms/entrySchemas';
import { TimeField } from '@/components/nutrition/forms/FoodFields';
import { QuantityFields, QuantitySummary } from '@/components/nutrition/forms/QuantityFields';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { RecordLoader } from '@/components/ui/screens/RecordLoader';
import { useDeletion } from '@/hooks/data/useDeletion';
import { useSaveAndClose } from '@/hooks/data/useSaveAndClose';
import { useServices } from '@/hooks/runtime/useRuntime';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { createChange } from '@/lib/db/records';
import { convertMeasuredFood, type Food, getMeasuredQuantity } from '@/lib/domain/nutrition/food';
import type { ScreenProps } from '@/types/navigation/root';
import type { FoodEntry } from '@/types/records';

export function FoodAmountScreen({ route: { params } }: ScreenProps<'FoodAmount'>): ReactElement {
  if ('draft' in params) return <FoodAmountForm entry={params.draft} newFood={params.food} />;
  return (
    <RecordLoader type="food_entry" id={params.entryId}>
      {(entry) => <FoodAmountForm entry={entry} />}
    </RecordLoader>
  );
}

/** Without `newFood`, `entry` is stored, and the form scales the macros that it copied. */
function FoodAmountForm({ entry, newFood }: { entry: FoodEntry; newFood?: Food }): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const saveAndClose = useSaveAndClose();
  const deletion = useDeletion('food_entry', entry);
  // The units must not change when a sync replaces `entry` under the open form.
  const [food] = useState(newFood ?? convertMeasuredFood(entry));
  const form = useForm({
    resolver: zodResolver(
      z.object({ quantity: createQuantitySchema(food), time: createTimeSchema(entry, clock) }),
    ),
    defaultValues: {
      quantity: toQuantityInput(getMeasuredQuantity(entry)),
      time: new Date(entry.consumedAt),
    },
  });
  return (
    <FormScreen
      form={form}
      title={getText(newFood ? 'nutrition.search.title' : 'nutrition.entry.editTitle')}
      submitLabel={newFood && getText('nutrition.entry.submit')}
      deletion={newFood ? undefined : deletion}
      action={
        !newFood && (
          <IconButton
            icon={Pencil}
            label={getText('nutrition.entry.editMacros')}
            onPress={() => navigation.replace('ManualFood', { entryId: entry.id })}
          />
        )
      }
      onSubmit={({ quantity, time }) =>
        saveAndClose(
          [createChange('food_entry', { ...entry, ...quantity, ...time })],
          getText(newFood ? 'nutrition.entry.logged' : 'nutrition.entry.updated', {
            name: food.name,
          }),
        )
      }
    >
      <Card title={food.name}>
        <QuantitySummary food={food} />
      </Card>
      <Card>
        <QuantityFields food={food} />
      </Card>
      <Card>
        <TimeField />
      </Card>
    </FormScreen>
  );
}
