const LOCATION_PERMISSION =
  'Roundbook uses your location to map your roadwork and measure its distance and pace, including while your phone is locked.';

module.exports = {
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        // The app requests neither of the next two, but expo-location links their APIs.
        locationAlwaysAndWhenInUsePermission: LOCATION_PERMISSION,
        motionUsagePermission: 'Roundbook can use motion to tell when you stop during roadwork.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
  ],
};
