import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { formatKcal } from '@/components/nutrition/nutritionText';
import { FoodSearchField } from '@/components/nutrition/search/FoodSearchField';
import { SuggestionRow } from '@/components/nutrition/search/SuggestionRow';
import { ActionTile } from '@/components/ui/controls/ActionTile';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { Row } from '@/components/ui/layout/Stack';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { AppText } from '@/components/ui/text/AppText';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useFoodEntries } from '@/hooks/nutrition/useFoodEntries';
import { useFoodForms } from '@/hooks/nutrition/useFoodForms';
import { useFoodSearch } from '@/hooks/nutrition/useFoodSearch';
import { useSelectedDate } from '@/hooks/nutrition/useSelectedDate';
import { useToday } from '@/hooks/runtime/useClock';
import { formatRelativeDate, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { sumMacros } from '@/lib/domain/nutrition/macros';
import { countMatchingEntries, getSuggestionKey } from '@/lib/domain/nutrition/suggestions';
import type { ScreenProps } from '@/types/navigation/root';

export function FoodSearchScreen({ navigation, route }: ScreenProps<'FoodSearch'>): ReactElement {
  const [localDate] = useSelectedDate(route.params.localDate);
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const search = useFoodSearch(searchText);
  const entries = useFoodEntries(localDate).data ?? [];
  const forms = useFoodForms(localDate);
  const manualAction = {
    label: getText('nutrition.search.manual'),
    onPress: () =>
      navigation.navigate('ManualFood', forms.getManualParams({ name: searchText.trim() })),
  };

  return (
    <DetailScreen
      title={getText('nutrition.search.title')}
      subtitle={joinDetails(
        formatRelativeDate(localDate, today),
        formatKcal(sumMacros(entries).kcal),
      )}
    >
      <FoodSearchField value={searchText} onChangeText={setSearchText} />
      {searchText === '' && (
        <Row gap="sm">
          <ActionTile {...NUTRITION_STYLES.manual} {...manualAction} />
          <ActionTile
            {...NUTRITION_STYLES.barcode}
            label={getText('nutrition.barcode.title')}
            onPress={() => navigation.navigate('Barcode', { localDate })}
          />
          <ActionTile
            {...NUTRITION_STYLES.customFood}
            label={getText('nutrition.customFoods.title')}
            onPress={() => navigation.navigate('CustomFoods', { localDate })}
          />
        </Row>
      )}
      <QueryView query={search}>
        {({ kind, suggestions }) =>
          suggestions.length === 0 ? (
            <Card>
              <EmptyState
                icon={SearchX}
                color="blue"
                title={getText('nutrition.search.emptyTitle')}
                message={getText('nutrition.search.emptyMessage')}
                action={manualAction}
              />
            </Card>
          ) : (
            <>
              <ListCard label={getText(`nutrition.search.kinds.${kind}`)}>
                {suggestions.map((suggestion) => (
                  <SuggestionRow
                    key={getSuggestionKey(suggestion)}
                    suggestion={suggestion}
                    entryCount={countMatchingEntries(suggestion, entries)}
                    localDate={localDate}
                    onPress={() =>
                      navigation.navigate('FoodAmount', forms.getAmountParams(suggestion))
                    }
                  />
                ))}
              </ListCard>
              {kind === 'results' && <Button variant="secondary" {...manualAction} />}
            </>
          )
        }
      </QueryView>
      <AppText variant="caption" color="muted" isCentered>
        {getText('nutrition.search.credit')}
      </AppText>
    </DetailScreen>
  );
}
