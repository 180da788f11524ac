import { type ReactElement, useState } from 'react';
import { ReadinessCard } from '@/components/readiness/ReadinessCard';
import { ReadinessChart } from '@/components/readiness/ReadinessChart';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Sheet } from '@/components/ui/layout/Sheet';
import { CAMP_STYLES } from '@/constants/camp';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { addLocalDays } from '@/lib/domain/common/dates';
import type { Readiness } from '@/types/records';

const CHART_DAY_COUNT = 28;

/** Today's readiness, which opens the trend. Hidden for a fighter who has no score. */
export function FighterReadiness({ days }: { days: Readiness[] }): ReactElement | null {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const scoredDays = days.filter(({ score }) => score !== null);
  const title = getText('gym.fighter.readinessTrend');
  if (scoredDays.length === 0) return null;
  return (
    <>
      {scoredDays.some(({ localDate }) => localDate === today) ? (
        <ReadinessCard days={days} localDate={today} onPress={() => setIsOpen(true)} />
      ) : (
        <ListCard>
          <ListRow
            {...CAMP_STYLES.readiness}
            title={title}
            subtitle={getText('gym.fighter.noScoreToday')}
            onPress={() => setIsOpen(true)}
          />
        </ListCard>
      )}
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ReadinessChart
            days={days}
            startDate={addLocalDays(today, 1 - CHART_DAY_COUNT)}
            endDate={today}
          />
        </Sheet>
      )}
    </>
  );
}
