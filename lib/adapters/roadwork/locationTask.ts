import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { logError } from '@/lib/logError';
import type { Unsubscribe } from '@/types/services/core';
import type { FixListener, LocationFix } from '@/types/services/roadwork';

export const LOCATION_TASK_NAME = 'roadwork-location';

/** An hour at 1 Hz. */
const MAX_BUFFERED_FIX_COUNT = 3600;

let activeListener: FixListener | null = null;
let bufferedFixes: LocationFix[] = [];

/** Omits a location with negative accuracy, which is how iOS marks an invalid coordinate. */
export function toLocationFixes(locations: LocationObject[]): LocationFix[] {
  return locations
    .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
    .map(({ coords, timestamp }) => ({
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      measuredAtMs: timestamp,
    }));
}

export function subscribeToUpdates(listener: FixListener): Unsubscribe {
  activeListener = listener;
  deliverFixes([]).catch(logError);
  return () => {
    if (activeListener === listener) activeListener = null;
  };
}

/** On a background launch the task runs before the database is open, so fixes wait for a listener. */
async function deliverFixes(newFixes: LocationFix[]): Promise<void> {
  const fixes = [...bufferedFixes, ...newFixes].sort(
    (first, second) => first.measuredAtMs - second.measuredAtMs,
  );
  bufferedFixes = activeListener ? [] : fixes.slice(-MAX_BUFFERED_FIX_COUNT);
  if (fixes.length > 0) await activeListener?.(fixes);
}

// expo-task-manager unregisters a task that is not defined at module scope.
defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
  if (error) logError(error);
  else await deliverFixes(toLocationFixes(data.locations));
});
