import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SpeechRecognizer, SpeechResult } from '@/types/services/speech';

export const SPEECH_OUTCOMES = ['completed', 'permission_denied', 'unavailable'] as const;

interface SpeechControls {
  transcript: string;
  outcome: (typeof SPEECH_OUTCOMES)[number];
  speakingMs: number;
}

export interface FakeSpeech extends SpeechRecognizer {
  controls: StoreApi<SpeechControls>;
}

export function createFakeSpeech(): FakeSpeech {
  const controls = createStore<SpeechControls>(() => ({
    transcript: 'six threes, minute rest',
    outcome: 'completed',
    speakingMs: 600,
  }));
  let endRecognition: ((result: SpeechResult) => void) | undefined;
  const stopRecognition = (): void =>
    endRecognition?.({ status: 'completed', transcripts: [controls.getState().transcript] });
  return {
    controls,
    stopRecognition,
    cancelRecognition: () => endRecognition?.({ status: 'cancelled' }),
    async recognizeSpeech({ isContinuous, onPartialTranscript }) {
      const { transcript, outcome, speakingMs } = controls.getState();
      if (outcome !== 'completed') return { status: outcome };
      onPartialTranscript(transcript);
      const timeout = isContinuous ? undefined : setTimeout(stopRecognition, speakingMs);
      const result = await new Promise<SpeechResult>((resolve) => (endRecognition = resolve));
      clearTimeout(timeout);
      return result;
    },
  };
}
