import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { SessionRow } from '@/components/history/SessionRow';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { Row } from '@/components/ui/layout/Stack';
import { Metric } from '@/components/ui/text/Metric';
import { useToday } from '@/hooks/runtime/useClock';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { formatRelativeDate, getDurationQuantity } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import type { RoadworkTotals } from '@/lib/db/roadwork/roadworkQueries';
import type { Session } from '@/types/records';
import { DistanceMetric } from '../roadworkMetrics';

export function RoadworkOverview({
  weekTotals,
  recentSessions,
}: {
  weekTotals: RoadworkTotals;
  recentSessions: Session[];
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  if (recentSessions.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={Route}
          color="green"
          title={getText('roadwork.setup.emptyTitle')}
          message={getText('roadwork.setup.emptyMessage')}
          action={{
            label: getText('roadwork.setup.logManually'),
            onPress: () => navigation.navigate('SessionForm', { draft: { type: 'roadwork' } }),
          }}
        />
      </Card>
    );
  }
  return (
    <>
      <Card title={getText('roadwork.setup.lastWeek')}>
        <Row justify="space-between" wraps>
          <DistanceMetric distanceM={weekTotals.distanceM} />
          <Metric
            label={getText('roadwork.metrics.time')}
            {...getDurationQuantity(weekTotals.durationSec)}
          />
          <Metric label={getText('history.metrics.sessions')} value={weekTotals.sessionCount} />
        </Row>
      </Card>
      <ListCard label={getText('roadwork.setup.recent')}>
        {recentSessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            dateText={formatRelativeDate(session.localDate, today)}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
