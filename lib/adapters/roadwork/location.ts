import {
  Accuracy,
  ActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  type LocationOptions,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { AppState } from 'react-native';
import { LIGHT_COLORS } from '@/constants/colors';
import { getText } from '@/i18n/getText';
import { logError } from '@/lib/logError';
import type { LocationAccess, LocationService } from '@/types/services/roadwork';
import { LOCATION_TASK_NAME, subscribeToUpdates, toLocationFixes } from './locationTask';

// Auto-pause needs fixes while standing still, so there is no distance filter.
const FIX_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** Uses the foreground permission only, which covers updates that start while the app is visible. */
export const location: LocationService = {
  getAccess: async () => toAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await requestForegroundPermissionsAsync()),
  watchFixes(listener) {
    const subscription = watchPositionAsync(
      { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
      (position) => toLocationFixes([position]).forEach((fix) => listener(fix)),
    ).catch(logError);
    return () => void subscription.then((watch) => watch?.remove());
  },
  async startUpdates() {
    // Android throws when a foreground service is started from the background. Running updates continue.
    if (await location.hasBackgroundUpdates()) return;
    await startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...FIX_OPTIONS,
      activityType: ActivityType.Fitness,
      // The native default is true, and iOS does not resume paused updates in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: getText('roadwork.notification.title'),
        notificationBody: getText('roadwork.notification.body'),
        notificationColor: LIGHT_COLORS.accent,
      },
    });
  },
  async stopUpdates() {
    if (await hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
  hasBackgroundUpdates: async () =>
    AppState.currentState === 'background' && hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME),
  subscribeToUpdates,
};

async function toAccess({
  granted,
  status,
  canAskAgain,
  ios,
  android,
}: LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) return 'off';
  if (granted)
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
      ? 'approximate'
      : 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
