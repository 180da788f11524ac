import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/IconButton';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useLogFood } from '@/hooks/nutrition/useFoodEntries';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { type MeasuredFood, measureFood } from '@/lib/domain/nutrition/food';
import type { FoodSuggestion } from '@/lib/domain/nutrition/suggestions';
import { formatFoodQuantity, formatKcal } from '../nutritionText';

interface SuggestionRowProps {
  suggestion: FoodSuggestion;
  onPress: () => void;
  /** Adds a button that logs the suggested quantity on this date. */
  localDate?: LocalDate;
  /** The day's entries of this food. It confirms a tap while the keyboard covers the toast. */
  entryCount?: number;
}

export function SuggestionRow({
  suggestion: { food, quantity },
  onPress,
  localDate,
  entryCount = 0,
}: SuggestionRowProps): ReactElement {
  const measured = measureFood(food, quantity);
  return (
    <ListRow
      title={food.name}
      subtitle={joinDetails(formatKcal(measured.kcal), formatFoodQuantity(measured))}
      trailing={
        entryCount > 0 ? (
          <View
            accessible
            role="img"
            aria-label={getText('nutrition.search.entryCount', { count: entryCount })}
          >
            <StatusBadge tone="success" label={String(entryCount)} />
          </View>
        ) : undefined
      }
      action={
        localDate === undefined ? undefined : (
          <LogFoodButton measured={measured} localDate={localDate} />
        )
      }
      onPress={onPress}
    />
  );
}

/** Each button has its own double-tap guard, so that a quick tap on the next food is not dropped. */
function LogFoodButton({
  measured,
  localDate,
}: {
  measured: MeasuredFood;
  localDate: LocalDate;
}): ReactElement {
  const logging = useLogFood(localDate);
  return (
    <IconButton
      icon={Plus}
      label={getText('nutrition.search.log', { name: measured.name })}
      onPress={() => logging.run(measured)}
    />
  );
}
