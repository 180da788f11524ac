import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Field } from '@/components/ui/fields/Field';
import { RowList } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { type Ingredient, MAX_INGREDIENT_COUNT } from '@/lib/domain/nutrition/batches';
import { formatGrams, formatKcal } from '../nutritionText';
import type { BatchInput } from './batchSchema';
import { IngredientSheet } from './IngredientSheet';

export function IngredientsField(): ReactElement {
  const {
    field: { value: ingredients, onChange },
    fieldState,
  } = useController<BatchInput, 'ingredients'>({ name: 'ingredients' });
  // The index after the last ingredient adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceIngredient(index: number, replacements: Ingredient[]): void {
    onChange([...ingredients.slice(0, index), ...replacements, ...ingredients.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Field
      label={getText('nutrition.batches.modes.ingredients')}
      hidesLabel
      error={fieldState.error?.message}
    >
      {ingredients.length > 0 && (
        <RowList>
          {ingredients.map(({ name, quantityG, kcal }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={joinDetails(quantityG !== null && formatGrams(quantityG), formatKcal(kcal))}
              action={
                <IconButton
                  icon={X}
                  label={getText('nutrition.batches.removeIngredient', { name })}
                  onPress={() => replaceIngredient(index, [])}
                />
              }
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </RowList>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={getText('nutrition.batches.addIngredient')}
        isDisabled={ingredients.length >= MAX_INGREDIENT_COUNT}
        onPress={() => setEditedIndex(ingredients.length)}
      />
      {editedIndex !== null && (
        <IngredientSheet
          ingredient={ingredients[editedIndex]}
          onSave={(ingredient) => replaceIngredient(editedIndex, [ingredient])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}
