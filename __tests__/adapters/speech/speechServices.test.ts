import { EventEmitter } from 'node:events';
import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createSpeechServices } from '@/lib/adapters/speech/speechServices';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { isRecognitionAvailable: () => true, setCategoryIOS: jest.fn() },
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
}));

const createResultEvent = (transcript, isFinal) => [
  'result',
  { isFinal, results: [{ transcript }] },
];

/** Runs one recognition in which the library emits `events` and then "end". */
function recognizeWithEvents(events, { granted = true, isContinuous, installedLocales = [] } = {}) {
  const emitter = new EventEmitter();
  Object.assign(recognition, {
    requestPermissionsAsync: async () => ({ granted }),
    addListener: (name, listener) =>
      emitter.on(name, listener) && { remove: () => emitter.off(name, listener) },
    getSupportedLocales: async () => ({ locales: ['en-GB', 'en-US'], installedLocales }),
    start: jest.fn(() =>
      [...events, ['end']].forEach(([name, event]) => emitter.emit(name, event)),
    ),
  });
  return createSpeechServices().speech.recognizeSpeech({
    contextualStrings: [],
    isContinuous,
    onPartialTranscript: jest.fn(),
  });
}

describe('speech recognizer', () => {
  it('returns every alternative of the last result', async () => {
    const result = await recognizeWithEvents([
      ['result', { results: [{ transcript: 'six' }] }],
      ['result', { results: [{ transcript: 'six trees' }, { transcript: '63' }] }],
    ]);

    expect(result).toEqual({ status: 'completed', transcripts: ['six trees', '63'] });
  });

  it.each([
    ['aborted', 'cancelled'],
    ['no-speech', 'completed'],
    ['network', 'unavailable'],
  ])('maps the error "%s" to %s', async (error, expected) => {
    expect((await recognizeWithEvents([['error', { error }]])).status).toBe(expected);
  });

  it.each([
    ['restart after a pause', [' weighed', ' weighed 70']],
    ['repeat the earlier text', ['ran 5K weighed', 'ran 5K weighed 70']],
  ])('joins continuous results that %s', async (_, [partial, final]) => {
    const events = [
      createResultEvent('ran 5K', true),
      createResultEvent(partial, false),
      createResultEvent(final, true),
    ];

    const result = await recognizeWithEvents(events, { isContinuous: true });

    expect(result.transcripts).toEqual(['ran 5K weighed 70']);
  });

  it('keeps what was heard before the empty last result of iOS 18', async () => {
    const result = await recognizeWithEvents([
      createResultEvent('six threes', true),
      ['result', { isFinal: true, results: [] }],
    ]);

    expect(result.transcripts).toEqual(['six threes']);
  });

  it('keeps what was heard before an error', async () => {
    const result = await recognizeWithEvents([
      createResultEvent('ran 5K', false),
      ['error', { error: 'network' }],
    ]);

    expect(result).toEqual({ status: 'completed', transcripts: ['ran 5K'] });
  });

  it.each([
    [['en-US', 'en-GB'], 'en-GB', true],
    [['de-DE', 'en-US'], 'en-US', true],
    [['de-DE'], 'en-GB', false],
  ])(
    'with %j installed, listens in %s',
    async (installedLocales, lang, requiresOnDeviceRecognition) => {
      await recognizeWithEvents([], { installedLocales });

      expect(recognition.start.mock.calls[0][0]).toMatchObject({
        lang,
        requiresOnDeviceRecognition,
      });
    },
  );

  it('reports a denied permission', async () => {
    expect(await recognizeWithEvents([], { granted: false })).toEqual({
      status: 'permission_denied',
    });
  });

  it('restores the playback category on iOS only', async () => {
    await recognizeWithEvents([]);

    expect(recognition.setCategoryIOS).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
