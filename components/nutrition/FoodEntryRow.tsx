import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Metric } from '@/components/ui/text/Metric';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatInteger, formatTime, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { FoodEntry } from '@/types/records';
import { formatFoodQuantity } from './nutritionText';

interface FoodEntryRowProps {
  entry: FoodEntry;
  hidesIcon?: boolean;
  /** For another user's entry. */
  isReadOnly?: boolean;
}

export function FoodEntryRow({ entry, hidesIcon, isReadOnly }: FoodEntryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const quantityText = formatFoodQuantity(entry);
  const formName = quantityText ? 'FoodAmount' : 'ManualFood';
  return (
    <ListRow
      {...(hidesIcon ? {} : NUTRITION_STYLES.food)}
      title={entry.name}
      subtitle={joinDetails(
        formatTime(entry.consumedAt),
        entry.portionOfId ? getText('nutrition.entry.portion') : quantityText,
      )}
      trailing={
        <Metric
          variant="metricSmall"
          value={formatInteger(entry.kcal)}
          unit={getText('nutrition.units.kcal')}
        />
      }
      onPress={isReadOnly ? undefined : () => navigation.navigate(formName, { entryId: entry.id })}
    />
  );
}
