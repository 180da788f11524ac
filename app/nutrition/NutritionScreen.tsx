import type { ReactElement } from 'react';
import { AddFoodTiles } from '@/components/nutrition/day/AddFoodTiles';
import { DayNavigation } from '@/components/nutrition/day/DayNavigation';
import { DayTotalsCard } from '@/components/nutrition/day/DayTotalsCard';
import { EatenCard } from '@/components/nutrition/day/EatenCard';
import { QuickLogCard } from '@/components/nutrition/day/QuickLogCard';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useFoodEntries } from '@/hooks/nutrition/useFoodEntries';
import { useDailyTargets } from '@/hooks/nutrition/useTargets';
import { useSelectedDate } from '@/hooks/nutrition/useSelectedDate';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { sumMacros } from '@/lib/domain/nutrition/macros';

export function NutritionScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [localDate, selectDate] = useSelectedDate();
  const entriesQuery = useFoodEntries(localDate);
  const targetsQuery = useDailyTargets(localDate);
  return (
    <TabScreen
      title={getText('nutrition.title')}
      caption={formatRelativeDate(localDate, today)}
      actions={<DayNavigation localDate={localDate} today={today} onChange={selectDate} />}
    >
      <Columns
        first={
          <>
            <QueryView query={targetsQuery}>
              {(targets) => (
                <DayTotalsCard totals={sumMacros(entriesQuery.data ?? [])} targets={targets} />
              )}
            </QueryView>
            <AddFoodTiles localDate={localDate} />
            <QuickLogCard localDate={localDate} />
          </>
        }
        second={
          <>
            <QueryView query={entriesQuery}>
              {(entries) => <EatenCard entries={entries} localDate={localDate} />}
            </QueryView>
            <ListCard>
              <ListRow
                {...NUTRITION_STYLES.batch}
                title={getText('nutrition.batches.title')}
                subtitle={getText('nutrition.batches.summary')}
                onPress={() => navigation.navigate('Batches', { localDate })}
              />
              <ListRow
                {...NUTRITION_STYLES.targets}
                title={getText('nutrition.targets.title')}
                subtitle={getText('nutrition.targets.summary')}
                onPress={() => navigation.navigate('NutritionTargets')}
              />
            </ListCard>
          </>
        }
      />
    </TabScreen>
  );
}
