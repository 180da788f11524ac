import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechRequest, SpeechResult, SpeechServices } from '@/types/services/speech';

const LANGUAGE = 'en-US';

const RESULT_BY_ERROR: Record<string, SpeechResult> = {
  aborted: { status: 'cancelled' },
  'not-allowed': { status: 'permission_denied' },
  'no-speech': { status: 'completed', transcripts: [] },
  'speech-timeout': { status: 'completed', transcripts: [] },
};

export function createSpeechServices(): SpeechServices {
  return {
    speech: {
      async recognizeSpeech(request) {
        const { granted } = await recognition.requestPermissionsAsync();
        if (!granted) return { status: 'permission_denied' };
        if (!recognition.isRecognitionAvailable()) return { status: 'unavailable' };
        try {
          return await listenOnce(request);
        } finally {
          restorePlaybackCategory();
        }
      },
      stopRecognition: () => recognition.stop(),
      cancelRecognition: () => recognition.abort(),
    },
  };
}

function listenOnce({
  contextualStrings,
  onPartialTranscript,
}: SpeechRequest): Promise<SpeechResult> {
  return new Promise((resolve) => {
    let result: SpeechResult = { status: 'completed', transcripts: [] };
    const subscriptions = [
      recognition.addListener('result', (event) => {
        const transcripts = event.results.map((alternative) => alternative.transcript);
        result = { status: 'completed', transcripts };
        onPartialTranscript(transcripts[0] ?? '');
      }),
      recognition.addListener('error', (event) => {
        result = RESULT_BY_ERROR[event.error] ?? { status: 'unavailable' };
      }),
      recognition.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        resolve(result);
      }),
    ];
    recognition.start({
      lang: LANGUAGE,
      interimResults: true,
      contextualStrings,
      // On Android this flag fails unless the language model was downloaded.
      requiresOnDeviceRecognition: Platform.OS === 'ios',
    });
  });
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
