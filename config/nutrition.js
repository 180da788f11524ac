const { MICROPHONE_PERMISSION } = require('./speech');

module.exports = {
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Roundbook uses the camera to read food barcodes and scan your meals.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
  ],
};
