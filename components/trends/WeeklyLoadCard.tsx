import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { TrainingTotalsRow } from '@/components/history/TrainingTotalsRow';
import { Button } from '@/components/ui/controls/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { StatusBadge } from '@/components/ui/feedback/StatusBadge';
import { Card } from '@/components/ui/layout/Card';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useTrainingTotals } from '@/hooks/history/useSessions';
import { useToday } from '@/hooks/runtime/useClock';
import { useRecentWeeks } from '@/hooks/trends/useTrends';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import { getWeekStart } from '@/lib/domain/common/dates';
import { getLastWeekLoadChange } from '@/lib/domain/trends/trendMetrics';
import { ChangeBadge } from './ChangeBadge';
import { LoadBars } from './LoadBars';

const WEEK_COUNT = 10;

export function WeeklyLoadCard(): ReactElement {
  const navigation = useAppNavigation();
  const openTrends = (): void => navigation.navigate('Trends');
  if (useFeatureAccess('trends') === 'allowed') return <LoadChartCard onPress={openTrends} />;
  return (
    <Card
      title={getText('history.trends.thisWeek')}
      accessory={
        <Button
          variant="secondary"
          size="small"
          icon={TrendingUp}
          label={getText('history.trends.title')}
          onPress={openTrends}
        />
      }
    >
      <CurrentWeekTotals />
    </Card>
  );
}

function LoadChartCard({ onPress }: { onPress: () => void }): ReactElement {
  const weeks = useRecentWeeks(WEEK_COUNT).data ?? [];
  const changePercent = getLastWeekLoadChange(weeks);
  return (
    <Card
      title={getText('history.trends.metrics.load.title')}
      accessory={
        changePercent === null ? (
          <StatusBadge tone="muted" icon={TrendingUp} label={getText('history.trends.title')} />
        ) : (
          <ChangeBadge percent={changePercent} suffix={getText('history.trends.lastWeek')} />
        )
      }
      onPress={onPress}
    >
      <LoadBars weeks={weeks} />
      <CurrentWeekTotals />
    </Card>
  );
}

function CurrentWeekTotals(): ReactElement {
  const today = useToday();
  const totalsQuery = useTrainingTotals({ startDate: getWeekStart(today), endDate: today });
  return (
    <QueryView query={totalsQuery}>{(totals) => <TrainingTotalsRow totals={totals} />}</QueryView>
  );
}
