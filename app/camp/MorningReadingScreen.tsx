import { type ReactElement, useState } from 'react';

import { ReadingIntro } from '@/components/readiness/morning-reading/ReadingIntro';
import { ReadingProgress } from '@/components/readiness/morning-reading/ReadingProgress';
import { ReadingResultCard } from '@/components/readiness/morning-reading/ReadingResultCard';
import { TodayReadiness } from '@/components/today/TodayReadiness';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { useSaveReadiness } from '@/hooks/readiness/useReadiness';
import { useToday } from '@/hooks/runtime/useClock';
import { useAction } from '@/hooks/ui/useAction';
import { getText } from '@/i18n/getText';
import type { MorningReadingResult } from '@/lib/domain/readiness/morningReading';
import type { ScreenProps } from '@/types/navigation/root';

type ReadingState = { status: 'idle' | 'measuring' } | MorningReadingResult;

export function MorningReadingScreen({ navigation }: ScreenProps<'MorningReading'>): ReactElement {
  const localDate = useToday();
  const saveReadiness = useSaveReadiness();
  const [state, setState] = useState<ReadingState>({ status: 'idle' });
  const [isSaved, setIsSaved] = useState(false);
  const { status } = state;

  const completion = useAction(async (result: MorningReadingResult) => {
    setState(result);
    if (result.status !== 'measured') return;
    await saveReadiness({
      localDate,
      source: 'strap',
      restingHr: result.restingHr,
      hrvMs: result.rmssdMs ?? undefined,
      hrvMetric: 'rmssd',
    });
    setIsSaved(true);
  });

  return (
    <DetailScreen title={getText('camp.morningReading.title')}>
      {(status === 'weak_signal' || status === 'not_resting') && (
        <Notice tone="warning" message={getText(`camp.morningReading.failures.${status}`)} />
      )}
      {status !== 'measuring' && status !== 'measured' && (
        <ReadingIntro onStart={() => setState({ status: 'measuring' })} />
      )}
      {status === 'measuring' && (
        <ReadingProgress onFinish={completion.run} onCancel={() => setState({ status: 'idle' })} />
      )}
      {state.status === 'measured' && (
        <>
          <ReadingResultCard
            restingHr={state.restingHr}
            rmssdMs={state.rmssdMs}
            isSaved={isSaved}
          />
          {isSaved && <TodayReadiness />}
          <Button
            label={getText(isSaved ? 'common.done' : 'common.save')}
            isLoading={completion.isPending}
            onPress={() => (isSaved ? navigation.goBack() : completion.run(state))}
          />
        </>
      )}
    </DetailScreen>
  );
}
