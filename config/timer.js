const { MICROPHONE_PERMISSION } = require('./speech');

module.exports = {
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: true }],
  ],
};
