import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { LockedFeature } from '@/components/account/LockedFeature';
import { Notice } from '@/components/ui/feedback/Notice';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useFeatureAccess } from '@/hooks/account/useAccount';
import { useRecord } from '@/hooks/data/useRecords';
import { usePreviousSession } from '@/hooks/heart-rate/usePreviousSession';
import { useIsStrapPaired } from '@/hooks/heart-rate/useStrap';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';
import type { Session } from '@/types/records';
import { ComparisonCard } from './ComparisonCard';
import { HeartRateChartCard } from './HeartRateChartCard';
import { RoundList } from './RoundList';
import { RoundTable } from './RoundTable';

export function SessionAnalysis({ session }: { session: Session }): ReactElement {
  const isLocked = useFeatureAccess('session_analysis', session.startAt) === 'locked';
  const hasHeartRate = session.avgHr !== null;
  const isTimed = session.source === 'timer';
  if (hasHeartRate && !isLocked) return <HeartRateAnalysis session={session} />;
  return (
    <>
      {session.rounds.length > 0 && <RoundList rounds={session.rounds} />}
      {isLocked && (hasHeartRate || isTimed) && <LockedFeature feature="session_analysis" />}
      {!isLocked && isTimed && <NoHeartRateNotice />}
    </>
  );
}

function HeartRateAnalysis({ session }: { session: Session }): ReactElement {
  const seriesQuery = useRecord('heart_rate_series', session.id);
  const previous = usePreviousSession(session).data ?? null;
  return (
    <>
      <QueryView query={seriesQuery}>
        {(series) => series && <HeartRateChartCard session={session} series={series.bpmBySecond} />}
      </QueryView>
      {previous && <ComparisonCard session={session} previous={previous} />}
      {session.rounds.length > 0 && (
        <RoundTable rounds={session.rounds} previousRounds={previous?.rounds ?? []} />
      )}
    </>
  );
}

function NoHeartRateNotice(): ReactElement {
  const navigation = useAppNavigation();
  const pairing = {
    label: getText('timer.strap.introTitle'),
    onPress: () => navigation.navigate('Strap'),
  };
  return (
    <Notice
      icon={HeartPulse}
      message={getText('timer.analysis.noHeartRate')}
      action={useIsStrapPaired() ? undefined : pairing}
    />
  );
}
