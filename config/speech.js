// Every plugin that writes NSMicrophoneUsageDescription must get this text.
const MICROPHONE_PERMISSION =
  'Roundbook uses the microphone so you can say your rounds or log a session with gloves on.';

module.exports = {
  MICROPHONE_PERMISSION,
  plugins: [
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission:
          'Roundbook turns what you say into timer settings and log entries.',
      },
    ],
  ],
};
