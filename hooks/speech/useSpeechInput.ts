import { useEffect, useEffectEvent, useState } from 'react';
import { logError } from '@/lib/logError';
import type { SpeechResult } from '@/types/services/speech';
import { useServices } from '../runtime/useRuntime';

export type SpeechProblem = 'silence' | 'permission_denied' | 'unavailable';

export interface SpeechInput {
  isListening: boolean;
  partialTranscript: string;
  problem: SpeechProblem | null;
  toggleListening: () => void;
}

interface SpeechInputOptions {
  isContinuous?: boolean;
  startsOnMount?: boolean;
}

/**
 * Calls `onTranscripts` with the recognizer's alternatives, of which there is at least one.
 * `contextualStrings` must be a constant, because a change restarts the recognition.
 */
export function useSpeechInput(
  contextualStrings: string[],
  onTranscripts: (transcripts: string[]) => void,
  { isContinuous, startsOnMount = false }: SpeechInputOptions = {},
): SpeechInput {
  const { speech } = useServices();
  const [isListening, setIsListening] = useState(startsOnMount);
  const [partialTranscript, setPartialTranscript] = useState('');
  const [problem, setProblem] = useState<SpeechProblem | null>(null);

  const handleResult = useEffectEvent((result: SpeechResult) => {
    setIsListening(false);
    if (result.status === 'cancelled') return;
    if (result.status !== 'completed') setProblem(result.status);
    else if (result.transcripts.some(Boolean)) onTranscripts(result.transcripts);
    else setProblem('silence');
  });

  useEffect(() => {
    if (!isListening) return;
    let isActive = true;
    void speech
      .recognizeSpeech({
        contextualStrings,
        isContinuous,
        onPartialTranscript: setPartialTranscript,
      })
      .catch((error: unknown): SpeechResult => {
        logError(error);
        return { status: 'unavailable' };
      })
      .then((result) => {
        if (!isActive) return;
        isActive = false;
        handleResult(result);
      });
    return () => {
      // The recognizer is shared, so only the input that started it cancels it.
      if (isActive) speech.cancelRecognition();
      isActive = false;
    };
  }, [isListening, speech, contextualStrings, isContinuous]);

  function startListening(): void {
    setIsListening(true);
    setPartialTranscript('');
    setProblem(null);
  }

  return {
    isListening,
    partialTranscript,
    problem,
    toggleListening: () => (isListening ? speech.stopRecognition() : startListening()),
  };
}
