/** Text that each generated native file must contain. */
export const REQUIRED_TEXT_BY_FILE: Record<string, string[]> = {
  'ios/Roundbook/Info.plist': [
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
    '<string>audio</string>',
    '<string>roundbook</string>',
  ],
  'ios/Roundbook/Roundbook.entitlements': ['com.apple.developer.applesignin'],
  'android/app/src/main/AndroidManifest.xml': [
    'android.permission.RECORD_AUDIO',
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
