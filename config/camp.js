module.exports = {
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Roundbook reads your sleep, resting heart rate and heart rate variability to work out your morning readiness.',
        // The app never requests write access, but the library links that API.
        NSHealthUpdateUsageDescription: 'Roundbook only reads from Health and saves nothing to it.',
        background: false,
      },
    ],
    'react-native-health-connect',
  ],
  androidPermissions: [
    'android.permission.health.READ_SLEEP',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_HEART_RATE_VARIABILITY',
  ],
};
