/** Text that each generated native file must contain. */
export const REQUIRED_TEXT_BY_FILE: Record<string, string[]> = {
  'ios/Roundbook/Info.plist': [
    'NSBluetoothAlwaysUsageDescription',
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSupportsLiveActivities',
    'NSSpeechRecognitionUsageDescription',
    '<string>audio</string>',
    '<string>bluetooth-central</string>',
    '<string>location</string>',
    '<string>roundbook</string>',
  ],
  'ios/Roundbook/Roundbook.entitlements': [
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
    'com.apple.security.application-groups',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.CAMERA',
    'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.RECORD_AUDIO',
    'android.permission.health.READ_HEART_RATE_VARIABILITY',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_SLEEP',
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'mediaPlayback|connectedDevice',
    'neverForLocation',
    'android:scheme="roundbook"',
  ],
  'android/gradle.properties': ['android.minSdkVersion=26'],
};

/** Text that none of those files may contain. */
export const FORBIDDEN_TEXT = [
  // A plugin's generic permission text, which App Review rejects.
  'Allow $(PRODUCT_NAME)',
  // Duplicate location permissions, which Google Play rejects.
  'uses-permission-sdk-23',
  'ACCESS_BACKGROUND_LOCATION',
];
