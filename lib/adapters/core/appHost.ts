import Constants from 'expo-constants';
import { addEventListener, getInitialURL, openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { logError } from '@/lib/logError';
import type { AppHost } from '@/types/services/core';

export function createAppHost(): AppHost {
  preventAutoHideAsync().catch(logError);
  return {
    version: Constants.expoConfig?.version ?? '',
    regionCode: getLocales()[0].regionCode,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    hideSplashScreen: hide,
    openSystemSettings: openSettings,
    subscribeToLinks(listener) {
      getInitialURL()
        .then((url) => url && listener(url))
        .catch(logError);
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    subscribeToVisibility(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS reports "inactive" for system dialogs and the app switcher.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
