import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ListRow } from '@/components/ui/layout/ListRow';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { measurePortion } from '@/lib/domain/nutrition/batches';
import type { BatchRecipe } from '@/types/records';
import { formatKcal } from '../nutritionText';

interface RecipeRowProps {
  recipe: BatchRecipe;
  onPress: () => void;
  onCookAgain: () => void;
}

export function RecipeRow({ recipe, onPress, onCookAgain }: RecipeRowProps): ReactElement {
  return (
    <ListRow
      title={recipe.name}
      subtitle={joinDetails(
        getText('nutrition.batches.portionCount', { count: recipe.portionCount }),
        formatKcal(measurePortion(recipe).kcal),
      )}
      action={
        <Button
          size="small"
          variant="secondary"
          label={getText('nutrition.batches.cookAgain')}
          accessibilityLabel={getText('nutrition.batches.cookAgainOf', { name: recipe.name })}
          onPress={onCookAgain}
        />
      }
      onPress={onPress}
    />
  );
}
