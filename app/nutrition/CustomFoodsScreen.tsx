import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { SuggestionRow } from '@/components/nutrition/search/SuggestionRow';
import { IconButton } from '@/components/ui/controls/IconButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useCustomFoods } from '@/hooks/nutrition/useFoodSearch';
import { useSelectedDate } from '@/hooks/nutrition/useSelectedDate';
import { getText } from '@/i18n/getText';
import { convertCustomFood } from '@/lib/domain/nutrition/food';
import { suggestFood } from '@/lib/domain/nutrition/suggestions';
import type { ScreenProps } from '@/types/navigation/root';

export function CustomFoodsScreen({ navigation, route }: ScreenProps<'CustomFoods'>): ReactElement {
  const query = useCustomFoods();
  const [localDate] = useSelectedDate(route.params.localDate);
  const addAction = {
    label: getText('nutrition.customFoods.newTitle'),
    onPress: () => navigation.navigate('CustomFoodForm'),
  };
  return (
    <DetailScreen
      title={getText('nutrition.customFoods.title')}
      action={<IconButton icon={Plus} {...addAction} />}
      list={{
        items: query.data ?? [],
        getKey: (food) => food.id,
        renderItem: (food) => (
          <ListCard>
            <SuggestionRow
              suggestion={suggestFood(convertCustomFood(food))}
              localDate={localDate}
              onPress={() => navigation.navigate('CustomFoodForm', { foodId: food.id })}
            />
          </ListCard>
        ),
      }}
    >
      <QueryView query={query}>
        {(foods) =>
          foods.length === 0 && (
            <Card>
              <EmptyState
                {...NUTRITION_STYLES.customFood}
                title={getText('nutrition.customFoods.emptyTitle')}
                message={getText('nutrition.customFoods.emptyMessage')}
                action={addAction}
              />
            </Card>
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
