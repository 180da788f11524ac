import type { Unsubscribe } from './core';

/** "denied" can be requested again, and "blocked" only changed in Settings. "off" is the device-wide switch. */
export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'blocked' | 'off';

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  measuredAtMs: number;
}

/** Receives fixes in time order. A background task stays alive until the promise settles. */
export type FixListener = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt, if it still offers one. */
  requestAccess(): Promise<LocationAccess>;
  /** Reports fixes in the foreground without recording them. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Starts updates that continue while the phone is locked. It is idempotent. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Whether updates run while the app is in the background. At launch, this means that the system relaunched it. */
  hasBackgroundUpdates(): Promise<boolean>;
  /** Sets the one listener for updates. It first receives the fixes that arrived without a listener. */
  subscribeToUpdates(listener: FixListener): Unsubscribe;
}

export interface RoadworkServices {
  location: LocationService;
}
