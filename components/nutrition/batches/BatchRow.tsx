import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ListRow } from '@/components/ui/layout/ListRow';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useLogFood } from '@/hooks/nutrition/useFoodEntries';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { type Batch, measurePortion } from '@/lib/domain/nutrition/batches';
import { formatKcal } from '../nutritionText';

export function BatchRow({
  batch: { recipe, portionsLeft },
  localDate,
}: {
  batch: Batch;
  localDate: LocalDate;
}): ReactElement {
  const navigation = useAppNavigation();
  const logging = useLogFood(localDate);
  const portion = measurePortion(recipe);
  return (
    <ListRow
      {...NUTRITION_STYLES.batch}
      title={recipe.name}
      subtitle={joinDetails(
        getText('nutrition.batches.portionsLeft', {
          left: portionsLeft,
          count: recipe.portionCount,
        }),
        formatKcal(portion.kcal),
      )}
      action={
        <Button
          size="small"
          label={getText('nutrition.batches.logPortion')}
          accessibilityLabel={getText('nutrition.batches.logPortionOf', { name: recipe.name })}
          isDisabled={portionsLeft === 0}
          onPress={() => logging.run(portion, { source: 'batch', portionOfId: recipe.id })}
        />
      }
      onPress={() => navigation.navigate('BatchForm', { batchId: recipe.id })}
    />
  );
}
