import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { CheckInTiles } from '@/components/readiness/CheckInTiles';
import { ReadinessCard } from '@/components/readiness/ReadinessCard';
import { ReadinessHistory } from '@/components/readiness/ReadinessHistory';
import { ScoreBreakdownCard } from '@/components/readiness/ScoreBreakdownCard';
import { IconButton } from '@/components/ui/controls/IconButton';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Columns } from '@/components/ui/layout/Columns';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useReadinessDays } from '@/hooks/readiness/useReadiness';
import { useToday } from '@/hooks/runtime/useClock';
import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { getReadinessDay } from '@/lib/domain/readiness/readinessDay';
import type { ScreenProps } from '@/types/navigation/root';

export function ReadinessScreen({ navigation }: ScreenProps<'Readiness'>): ReactElement {
  const today = useToday();
  const query = useReadinessDays();

  return (
    <DetailScreen
      width={query.data?.length === 0 ? 'narrow' : 'wide'}
      title={getText('camp.readiness.title')}
      subtitle={formatDate(today, 'long')}
      action={
        <IconButton
          icon={Plus}
          label={getText('camp.checkIn.add')}
          onPress={() => navigation.navigate('ReadinessForm')}
        />
      }
    >
      <QueryView query={query}>
        {(days) => {
          const day = getReadinessDay(days, today);
          const todayCards = (
            <>
              <ReadinessCard days={days} localDate={today} />
              <CheckInTiles day={day} />
              <ScoreBreakdownCard day={day} days={days} />
            </>
          );
          if (days.length === 0) return todayCards;
          return <Columns first={todayCards} second={<ReadinessHistory days={days} />} />;
        }}
      </QueryView>
    </DetailScreen>
  );
}
