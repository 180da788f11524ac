const { APPLICATION_ID } = require('./applicationId');
const { MICROPHONE_PERMISSION } = require('./speech');

module.exports = {
  notificationSounds: ['round_start', 'round_end', 'final_bell'].map(
    (cue) => `./assets/sounds/${cue}.wav`,
  ),
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: true }],
    // Manifest mods run in reverse order, so this one runs after react-native-ble-plx's.
    './config/withoutDuplicateLocationPermissions',
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Roundbook connects to your chest strap to show and record your heart rate.',
      },
    ],
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['mediaPlayback', 'connectedDevice'] } } },
    ],
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}` },
    ],
  ],
};
