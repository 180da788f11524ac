import type { ReactElement } from 'react';
import { TrainingTotalsRow } from '@/components/history/TrainingTotalsRow';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { useTrainingTotals } from '@/hooks/history/useSessions';
import { useToday } from '@/hooks/runtime/useClock';
import { getText } from '@/i18n/getText';
import { getWeekStart } from '@/lib/domain/common/dates';

export function WeeklyLoadCard(): ReactElement {
  const today = useToday();
  const totalsQuery = useTrainingTotals({ startDate: getWeekStart(today), endDate: today });
  return (
    <Card title={getText('today.training.title')}>
      <QueryView query={totalsQuery}>{(totals) => <TrainingTotalsRow totals={totals} />}</QueryView>
    </Card>
  );
}
