const { withAndroidManifest } = require('expo/config-plugins');

/** react-native-ble-plx repeats expo-location's permissions, and Google Play rejects the duplicates. */
module.exports = function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    delete manifestConfig.modResults.manifest['uses-permission-sdk-23'];
    return manifestConfig;
  });
};
