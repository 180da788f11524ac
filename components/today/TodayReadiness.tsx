import type { ReactElement } from 'react';

import { ReadinessCard } from '@/components/readiness/ReadinessCard';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useReadinessDays } from '@/hooks/readiness/useReadiness';
import { useToday } from '@/hooks/runtime/useClock';
import { addLocalDays } from '@/lib/domain/common/dates';
import { BASELINE_DAYS } from '@/lib/domain/readiness/score';

export function TodayReadiness({ onPress }: { onPress?: () => void }): ReactElement {
  const today = useToday();
  const query = useReadinessDays({
    startDate: addLocalDays(today, -BASELINE_DAYS),
    endDate: today,
  });

  return (
    <QueryView query={query}>
      {(days) => <ReadinessCard days={days} localDate={today} onPress={onPress} />}
    </QueryView>
  );
}
