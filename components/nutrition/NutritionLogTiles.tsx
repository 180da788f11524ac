import type { ReactElement } from 'react';
import { ActionTile } from '@/components/ui/controls/ActionTile';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

export function NutritionLogTiles({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const localDate = useToday();

  function openScreen(name: 'FoodSearch' | 'Water'): void {
    onClose();
    navigation.navigate(name, { localDate });
  }

  return (
    <>
      <ActionTile
        {...NUTRITION_STYLES.food}
        label={getText('nutrition.search.tile')}
        onPress={() => openScreen('FoodSearch')}
      />
      <ActionTile
        {...NUTRITION_STYLES.water}
        label={getText('nutrition.water.title')}
        onPress={() => openScreen('Water')}
      />
    </>
  );
}
