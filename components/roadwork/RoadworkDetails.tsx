import type { ReactElement } from 'react';
import { TimeInZones } from '@/components/heart-rate/TimeInZones';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Card } from '@/components/ui/layout/Card';
import { useProfile } from '@/hooks/account/useProfile';
import { useRecord } from '@/hooks/data/useRecords';
import { useRouteSummary } from '@/hooks/roadwork/useRoadworkQueries';
import { getText } from '@/i18n/getText';
import type { Session } from '@/types/records';
import { EffortCard } from './details/EffortCard';
import { IntervalResultsCard } from './details/IntervalResultsCard';
import { RouteCard } from './details/RouteCard';
import { SplitsCard } from './details/SplitsCard';

export function RoadworkDetails({ session }: { session: Session }): ReactElement {
  const mode = session.mode ?? 'run';
  const profile = useProfile();
  const summaryQuery = useRouteSummary(session.id, mode);
  const series = useRecord('heart_rate_series', session.id).data?.bpmBySecond;
  const heartRate = series ? { series, maxHr: session.maxHr ?? profile.maxHr } : null;
  return (
    <QueryView query={summaryQuery}>
      {(summary) => (
        <>
          <RouteCard
            session={session}
            mode={mode}
            track={summary?.track ?? []}
            heartRate={heartRate}
          />
          {session.intervals && <IntervalResultsCard results={session.intervals} mode={mode} />}
          {summary && summary.splits.length > 0 && (
            <SplitsCard splits={summary.splits} mode={mode} series={series} />
          )}
          {heartRate && (
            <Card title={getText('roadwork.details.zones')}>
              <TimeInZones {...heartRate} />
            </Card>
          )}
          <EffortCard session={session} />
        </>
      )}
    </QueryView>
  );
}
