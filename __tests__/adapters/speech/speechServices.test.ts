import { EventEmitter } from 'node:events';
import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createSpeechServices } from '@/lib/adapters/speech/speechServices';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { isRecognitionAvailable: () => true, setCategoryIOS: jest.fn() },
}));

/** Runs one recognition in which the library emits `events` and then "end". */
function recognizeWithEvents(events, granted = true) {
  const emitter = new EventEmitter();
  Object.assign(recognition, {
    requestPermissionsAsync: async () => ({ granted }),
    addListener: (name, listener) =>
      emitter.on(name, listener) && { remove: () => emitter.off(name, listener) },
    start: () => [...events, ['end']].forEach(([name, event]) => emitter.emit(name, event)),
  });
  return createSpeechServices().speech.recognizeSpeech({
    contextualStrings: [],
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

  it('reports a denied permission', async () => {
    expect(await recognizeWithEvents([], false)).toEqual({ status: 'permission_denied' });
  });

  it('restores the playback category on iOS only', async () => {
    await recognizeWithEvents([]);

    expect(recognition.setCategoryIOS).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
