import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechRequest, SpeechResult, SpeechServices } from '@/types/services/speech';
import { type LanguageOptions, selectLanguage } from './speechLanguage';

const RESULT_BY_ERROR: Record<string, SpeechResult> = {
  aborted: { status: 'cancelled' },
  'not-allowed': { status: 'permission_denied' },
  'no-speech': { status: 'completed', transcripts: [] },
  'speech-timeout': { status: 'completed', transcripts: [] },
};

export function createSpeechServices(): SpeechServices {
  let isEndRequested = false;
  return {
    speech: {
      async recognizeSpeech(request) {
        isEndRequested = false;
        const { granted } = await recognition.requestPermissionsAsync();
        if (!granted) return { status: 'permission_denied' };
        if (!recognition.isRecognitionAvailable()) return { status: 'unavailable' };
        const language = await selectLanguage();
        // A stop or a cancel before this point reached no recognizer.
        if (isEndRequested) return { status: 'cancelled' };
        try {
          return await runRecognition(request, language);
        } finally {
          restorePlaybackCategory();
        }
      },
      stopRecognition() {
        isEndRequested = true;
        recognition.stop();
      },
      cancelRecognition() {
        isEndRequested = true;
        recognition.abort();
      },
    },
  };
}

function runRecognition(
  { contextualStrings, isContinuous = false, onPartialTranscript }: SpeechRequest,
  language: LanguageOptions,
): Promise<SpeechResult> {
  return new Promise((resolve) => {
    let transcripts: string[] = [];
    let finalText = '';
    let failure: SpeechResult | undefined;
    const subscriptions = [
      recognition.addListener('result', (event) => {
        // iOS 18 and later can follow the last transcript with an empty result.
        if (event.results.length === 0) return;
        transcripts = event.results.map((alternative) => alternative.transcript);
        if (isContinuous) {
          const text = appendSegment(finalText, transcripts[0]?.trim() ?? '');
          if (event.isFinal) finalText = text;
          transcripts = [text];
        }
        onPartialTranscript(transcripts[0] ?? '');
      }),
      recognition.addListener('error', ({ error }) => {
        // A phone call or a lost connection must not discard what was already heard.
        if (error === 'aborted' || !transcripts.some(Boolean))
          failure = RESULT_BY_ERROR[error] ?? { status: 'unavailable' };
      }),
      recognition.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        resolve(failure ?? { status: 'completed', transcripts });
      }),
    ];
    recognition.start({
      ...language,
      interimResults: true,
      continuous: isContinuous,
      addsPunctuation: isContinuous,
      contextualStrings,
    });
  });
}

/** Android and iOS 18 start a new transcript after each pause. Other versions repeat it from the start. */
function appendSegment(finalText: string, segment: string): string {
  return segment.startsWith(finalText) ? segment : `${finalText} ${segment}`.trim();
}

// Recognition leaves the iOS audio session in playAndRecord, where bells are quiet.
function restorePlaybackCategory(): void {
  if (Platform.OS === 'ios')
    recognition.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['mixWithOthers'],
      mode: 'default',
    });
}
