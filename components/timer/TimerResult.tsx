import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { SessionSummaryCard } from '@/components/history/SessionSummaryCard';
import { RpeGrid } from '@/components/log/RpeGrid';
import { SpeakDebriefButton } from '@/components/speech/SpeakDebriefButton';
import { Button } from '@/components/ui/controls/Button';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { DetailScreen } from '@/components/ui/screens/DetailScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useRecord } from '@/hooks/data/useRecords';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { getText } from '@/i18n/getText';

/** Asks for the RPE of a session that is already saved. */
export function TimerResult({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { records } = useUserRuntime();
  const sessionQuery = useRecord('session', sessionId);
  const rating = useAction(async (rpe: number) => {
    await records.updateRecord('session', sessionId, { rpe });
    navigation.replace('SessionDetail', { sessionId });
  });
  return (
    <DetailScreen
      title={getText('timer.result.title')}
      subtitle={getText('timer.result.saved')}
      backIcon={X}
      backLabel={getText('common.close')}
      footer={
        <Button
          variant="secondary"
          size="glove"
          label={getText('timer.result.skip')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <QueryView query={sessionQuery}>
        {(session) => session && <SessionSummaryCard session={session} />}
      </QueryView>
      <AppText role="heading" variant="metricSmall" isCentered>
        {getText('timer.result.question')}
      </AppText>
      <RpeGrid onSelect={rating.run} />
      <SpeakDebriefButton sessionId={sessionId} />
      <Button
        variant="secondary"
        icon={NotebookPen}
        label={getText('timer.result.addNotes')}
        onPress={() => navigation.replace('SessionForm', { sessionId })}
      />
    </DetailScreen>
  );
}
