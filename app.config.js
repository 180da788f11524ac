const { APPLICATION_ID } = require('./config/applicationId');
const { version } = require('./package.json');

const ACCENT_COLOR = '#D2042D';

// Each area lists its config plugins, and optionally androidPermissions and notificationSounds.
const areas = [
  require('./config/timer'),
  require('./config/roadwork'),
  require('./config/nutrition'),
  require('./config/camp'),
  require('./config/speech'),
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Roundbook',
  slug: 'roundbook',
  scheme: 'roundbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    permissions: areas.flatMap((area) => area.androidPermissions ?? []),
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 140, backgroundColor: ACCENT_COLOR },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT_COLOR,
        sounds: areas.flatMap((area) => area.notificationSounds ?? []),
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-apple-authentication',
    'expo-localization',
    'expo-sqlite',
    ...areas.flatMap((area) => area.plugins),
  ],
};
