import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { LOG_CONTEXTUAL_STRINGS } from '@/constants/speech';
import { useRecord } from '@/hooks/data/useRecords';
import { useUserRuntime } from '@/hooks/runtime/useRuntime';
import { useSpeechInput } from '@/hooks/speech/useSpeechInput';
import { useAction } from '@/hooks/ui/useAction';
import { useAppNavigation } from '@/hooks/ui/useAppNavigation';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { getText } from '@/i18n/getText';
import { appendLine, parseDebrief } from '@/lib/domain/speech/parseSession';
import { SpeechStatus } from './SpeechStatus';

/** Adds a spoken RPE and notes to a saved session, with Undo. No other field changes. */
export function SpeakDebriefButton({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { records } = useUserRuntime();
  const showToast = useShowToast();
  const session = useRecord('session', sessionId).data;
  const [transcript, setTranscript] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  const saving = useAction(async (spokenText: string) => {
    if (!session) return;
    setTranscript(spokenText);
    setErrorText(null);
    const { rpe, notes } = parseDebrief(spokenText);
    await records.updateRecord('session', sessionId, {
      rpe: rpe ?? session.rpe,
      notes: appendLine(session.notes, notes),
    });
    showToast({
      message: rpe ? getText('speech.debrief.rated', { rpe }) : getText('speech.debrief.noted'),
      action: {
        label: getText('common.undo'),
        onPress: () =>
          records.updateRecord('session', sessionId, { rpe: session.rpe, notes: session.notes }),
      },
    });
    if (rpe) navigation.replace('SessionDetail', { sessionId });
  }, setErrorText);
  const input = useSpeechInput(
    LOG_CONTEXTUAL_STRINGS,
    ([spokenText = '']) => void saving.run(spokenText),
  );

  return (
    <>
      <Button
        size="glove"
        variant={input.isListening ? 'primary' : 'contrast'}
        icon={input.isListening ? Square : Mic}
        label={getText(input.isListening ? 'speech.stop' : 'speech.debrief.speak')}
        onPress={input.toggleListening}
      />
      <SpeechStatus input={input}>
        {errorText !== null && (
          <Notice
            tone="danger"
            title={transcript}
            message={errorText}
            action={{ label: getText('common.retry'), onPress: () => saving.run(transcript) }}
          />
        )}
        {session && session.notes !== '' && (
          <Notice
            tone="success"
            message={getText('speech.session.notes', { notes: session.notes })}
          />
        )}
      </SpeechStatus>
    </>
  );
}
