import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { NUTRITION_STYLES } from '@/constants/nutrition';
import { useBatches } from '@/hooks/nutrition/useBatches';
import { useWaterProgress } from '@/hooks/nutrition/useWater';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { LocalDate } from '@/lib/domain/common/dates';
import { isBatchCurrent, RECENT_BATCH_COUNT } from '@/lib/domain/nutrition/batches';
import { BatchRow } from '../batches/BatchRow';
import { formatLitres, formatWaterTarget } from '../nutritionText';
import { AddGlassButton } from '../water/AddGlassButton';

/** What one tap logs: a portion of each current batch, and a glass of water. */
export function QuickLogCard({ localDate }: { localDate: LocalDate }): ReactElement {
  const navigation = useAppNavigation();
  const batches = useBatches(RECENT_BATCH_COUNT).data?.filter((batch) =>
    isBatchCurrent(batch, localDate),
  );
  const water = useWaterProgress(localDate);
  return (
    <ListCard>
      {batches?.map((batch) => (
        <BatchRow key={batch.recipe.id} batch={batch} localDate={localDate} />
      ))}
      <ListRow
        {...NUTRITION_STYLES.water}
        title={getText('nutrition.water.title')}
        subtitle={
          water ? `${formatLitres(water.totalMl)} ${formatWaterTarget(water.targetMl)}` : undefined
        }
        action={<AddGlassButton localDate={localDate} />}
        onPress={() => navigation.navigate('Water', { localDate })}
      />
    </ListCard>
  );
}
