import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { BatchRow } from '@/components/nutrition/batches/BatchRow';
import { RecipeRow } from '@/components/nutrition/batches/RecipeRow';
import { IconButton } from '@/components/ui/controls/IconButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useBatches, useCookAgain } from '@/hooks/nutrition/useBatches';
import { useSelectedDate } from '@/hooks/nutrition/useSelectedDate';
import { useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { isBatchCurrent, listLatestRecipes } from '@/lib/domain/nutrition/batches';
import type { ScreenProps } from '@/types/navigation/root';

export function BatchesScreen({ navigation, route }: ScreenProps<'Batches'>): ReactElement {
  const [localDate] = useSelectedDate(route.params.localDate);
  const today = useToday();
  const query = useBatches();
  const cooking = useCookAgain();
  const currentBatches = query.data?.filter((batch) => isBatchCurrent(batch, localDate)) ?? [];
  const addAction = {
    label: getText('nutrition.batches.newTitle'),
    onPress: () => navigation.navigate('BatchForm'),
  };
  return (
    <DetailScreen
      title={getText('nutrition.batches.title')}
      subtitle={formatRelativeDate(localDate, today)}
      action={<IconButton icon={Plus} {...addAction} />}
    >
      <QueryView query={query}>
        {(batches) =>
          batches.length === 0 ? (
            <Card>
              <EmptyState
                {...NUTRITION_STYLES.batch}
                title={getText('nutrition.batches.emptyTitle')}
                message={getText('nutrition.batches.emptyMessage')}
                action={addAction}
              />
            </Card>
          ) : (
            <ListCard label={getText('nutrition.batches.recipes')}>
              {listLatestRecipes(batches).map((recipe) => (
                <RecipeRow
                  key={recipe.name}
                  recipe={recipe}
                  onPress={() => navigation.navigate('BatchForm', { batchId: recipe.id })}
                  onCookAgain={() => cooking.run(recipe)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {/* Below the recipes, so that a double tap on Cook again cannot land on Log portion. */}
      {currentBatches.length > 0 && (
        <ListCard label={getText('nutrition.batches.current')}>
          {currentBatches.map((batch) => (
            <BatchRow key={batch.recipe.id} batch={batch} localDate={localDate} />
          ))}
        </ListCard>
      )}
    </DetailScreen>
  );
}
