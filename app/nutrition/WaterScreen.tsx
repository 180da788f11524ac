import type { ReactElement } from 'react';
import { AddWaterCard } from '@/components/nutrition/water/AddWaterCard';
import { WaterSummaryCard } from '@/components/nutrition/water/WaterSummaryCard';
import { WaterWeekCard } from '@/components/nutrition/water/WaterWeekCard';
import { IconButton } from '@/components/ui/controls/IconButton';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Columns } from '@/components/ui/layout/Columns';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { Metric } from '@/components/ui/text/Metric';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useWaterEntries, useWaterProgress } from '@/hooks/nutrition/useWater';
import { useSelectedDate } from '@/hooks/nutrition/useSelectedDate';
import { useToday } from '@/hooks/runtime/useClock';
import { formatInteger, formatRelativeDate, formatTime } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { ScreenProps } from '@/types/navigation/root';

export function WaterScreen({ navigation, route }: ScreenProps<'Water'>): ReactElement {
  const [localDate] = useSelectedDate(route.params.localDate);
  const today = useToday();
  const progress = useWaterProgress(localDate);
  const entriesQuery = useWaterEntries(localDate);
  return (
    <DetailScreen
      width="wide"
      title={getText('nutrition.water.title')}
      subtitle={formatRelativeDate(localDate, today)}
      action={
        <IconButton
          icon={NUTRITION_STYLES.targets.icon}
          label={getText('nutrition.targets.title')}
          onPress={() => navigation.navigate('NutritionTargets')}
        />
      }
    >
      <Columns
        first={
          <>
            {progress && <WaterSummaryCard {...progress} />}
            <AddWaterCard localDate={localDate} />
          </>
        }
        second={
          <>
            <WaterWeekCard endDate={localDate} />
            <QueryView query={entriesQuery}>
              {(entries) =>
                entries.length > 0 && (
                  <ListCard label={getText('nutrition.water.drinks')}>
                    {entries.map(({ id, consumedAt, ml }) => (
                      <ListRow
                        key={id}
                        {...NUTRITION_STYLES.water}
                        title={formatTime(consumedAt)}
                        trailing={
                          <Metric
                            variant="metricSmall"
                            value={formatInteger(ml)}
                            unit={getText('nutrition.units.ml')}
                          />
                        }
                        onPress={() => navigation.navigate('WaterForm', { entryId: id })}
                      />
                    ))}
                  </ListCard>
                )
              }
            </QueryView>
          </>
        }
      />
    </DetailScreen>
  );
}
