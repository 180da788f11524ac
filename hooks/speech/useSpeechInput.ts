import { useEffect, useRef, useState } from 'react';
import { logError } from '@/lib/logError';
import { useServices } from '../runtime/useRuntime';

export type SpeechProblem = 'silence' | 'permission_denied' | 'unavailable';

export interface SpeechInput {
  isListening: boolean;
  partialTranscript: string;
  problem: SpeechProblem | null;
  toggleListening: () => void;
}

/** Calls `onTranscripts` with the recognizer's alternatives, of which there is at least one. */
export function useSpeechInput(
  contextualStrings: string[],
  onTranscripts: (transcripts: string[]) => void,
): SpeechInput {
  const { speech } = useServices();
  const [isListening, setIsListening] = useState(false);
  const [partialTranscript, setPartialTranscript] = useState('');
  const [problem, setProblem] = useState<SpeechProblem | null>(null);
  const onTranscriptsRef = useRef(onTranscripts);

  useEffect(() => {
    onTranscriptsRef.current = onTranscripts;
  });
  useEffect(() => () => speech.cancelRecognition(), [speech]);

  async function startListening(): Promise<void> {
    setIsListening(true);
    setPartialTranscript('');
    setProblem(null);
    try {
      const result = await speech.recognizeSpeech({
        contextualStrings,
        onPartialTranscript: setPartialTranscript,
      });
      if (result.status === 'cancelled') return;
      if (result.status !== 'completed') setProblem(result.status);
      else if (result.transcripts.some(Boolean)) onTranscriptsRef.current(result.transcripts);
      else setProblem('silence');
    } catch (error) {
      logError(error);
      setProblem('unavailable');
    } finally {
      setIsListening(false);
    }
  }

  return {
    isListening,
    partialTranscript,
    problem,
    toggleListening: () => (isListening ? speech.stopRecognition() : void startListening()),
  };
}
