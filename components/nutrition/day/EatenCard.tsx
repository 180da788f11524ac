import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { RowList } from '@/components/ui/layout/ListCard';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { sumMacros } from '@/lib/domain/nutrition/macros';
import type { FoodEntry } from '@/types/records';
import { FoodEntryRow } from '../FoodEntryRow';
import { formatKcal } from '../nutritionText';

export function EatenCard({
  entries,
  localDate,
}: {
  entries: FoodEntry[];
  localDate: LocalDate;
}): ReactElement {
  const navigation = useAppNavigation();
  const isToday = useToday() === localDate;
  if (entries.length === 0)
    return (
      <Card>
        <EmptyState
          {...NUTRITION_STYLES.food}
          title={getText('nutrition.day.emptyTitle')}
          message={getText('nutrition.day.emptyMessage')}
          action={{
            label: getText('nutrition.search.title'),
            onPress: () => navigation.navigate('FoodSearch', { localDate }),
          }}
        />
      </Card>
    );
  return (
    <Card
      label={getText(isToday ? 'nutrition.day.eatenToday' : 'nutrition.day.eaten')}
      accessory={
        <AppText variant="caption" color="muted">
          {formatKcal(sumMacros(entries).kcal)}
        </AppText>
      }
      style={styles.card}
    >
      <RowList>
        {entries.map((entry) => (
          <FoodEntryRow key={entry.id} entry={entry} hidesIcon />
        ))}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
});
