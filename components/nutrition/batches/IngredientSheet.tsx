import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import * as z from 'zod';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { RowList } from '@/components/ui/layout/ListCard';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Stack } from '@/components/ui/layout/Stack';
import { useFoodSearch } from '@/hooks/nutrition/useFoodSearch';
import { getText } from '@/i18n/getText';
import { type Ingredient, suggestIngredient, toIngredient } from '@/lib/domain/nutrition/batches';
import { type FoodSuggestion, getSuggestionKey } from '@/lib/domain/nutrition/suggestions';
import { createQuantitySchema, toQuantityInput } from '../forms/entrySchemas';
import { QuantityFields, QuantitySummary } from '../forms/QuantityFields';
import { FoodSearchField } from '../search/FoodSearchField';
import { SuggestionRow } from '../search/SuggestionRow';

interface IngredientSheetProps {
  /** Without it, the sheet starts with a search. */
  ingredient?: Ingredient;
  onSave: (ingredient: Ingredient) => void;
  onClose: () => void;
}

export function IngredientSheet({
  ingredient,
  onSave,
  onClose,
}: IngredientSheetProps): ReactElement {
  const [selection, setSelection] = useState(ingredient && suggestIngredient(ingredient));
  return (
    <Sheet
      title={selection?.food.name ?? getText('nutrition.batches.addIngredient')}
      onClose={onClose}
    >
      {selection ? (
        <IngredientAmount {...selection} onSave={onSave} />
      ) : (
        <IngredientSearch onSelect={setSelection} />
      )}
    </Sheet>
  );
}

function IngredientSearch({
  onSelect,
}: {
  onSelect: (suggestion: FoodSuggestion) => void;
}): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useFoodSearch(searchText);
  // The sheet keeps its full height, so that the field does not move as the results change.
  const { height } = useWindowDimensions();
  return (
    <Stack style={{ minHeight: height }}>
      <FoodSearchField autoFocus value={searchText} onChangeText={setSearchText} />
      <QueryView query={search}>
        {({ suggestions }) =>
          suggestions.length === 0 ? (
            <Notice message={getText('nutrition.batches.noIngredientMatch')} />
          ) : (
            <RowList>
              {suggestions.map((suggestion) => (
                <SuggestionRow
                  key={getSuggestionKey(suggestion)}
                  suggestion={suggestion}
                  onPress={() => onSelect(suggestion)}
                />
              ))}
            </RowList>
          )
        }
      </QueryView>
    </Stack>
  );
}

function IngredientAmount({
  food,
  quantity,
  onSave,
}: FoodSuggestion & Pick<IngredientSheetProps, 'onSave'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ quantity: createQuantitySchema(food) })),
    defaultValues: { quantity: toQuantityInput(quantity) },
  });
  return (
    <FormProvider {...form}>
      <QuantitySummary food={food} />
      <QuantityFields food={food} />
      <Button
        label={getText('common.done')}
        onPress={form.handleSubmit((values) => onSave(toIngredient(values.quantity)))}
      />
    </FormProvider>
  );
}
