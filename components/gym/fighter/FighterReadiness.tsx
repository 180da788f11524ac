import { type ReactElement, useState } from 'react';
import { ReadinessCard } from '@/components/readiness/ReadinessCard';
import { ReadinessChart } from '@/components/readiness/ReadinessChart';
import { Sheet } from '@/components/ui/layout/Sheet';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { addLocalDays } from '@/lib/domain/common/dates';
import type { Readiness } from '@/types/records';

const CHART_DAY_COUNT = 28;

/** Today's readiness, which opens the trend. Hidden for a fighter who has no score. */
export function FighterReadiness({ days }: { days: Readiness[] }): ReactElement | null {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  if (days.every(({ score }) => score === null)) return null;
  return (
    <>
      <ReadinessCard days={days} localDate={today} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={getText('gym.fighter.readinessTrend')} onClose={() => setIsOpen(false)}>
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
