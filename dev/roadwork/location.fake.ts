import type { StoreApi } from 'zustand/vanilla';
import { type Coordinate, toCoordinate } from '@/lib/domain/roadwork/geometry';
import type {
  FixListener,
  LocationAccess,
  LocationFix,
  LocationService,
} from '@/types/services/roadwork';
import { createPersistentControls } from '../core/controls';
import type { CoreFakes } from '../core/coreFakes';

const FIX_INTERVAL_MS = 1000;
const POLL_INTERVAL_MS = 200;
const LOOP_LENGTH_M = 5000;

interface LocationControls {
  access: LocationAccess;
  /** The access that the system prompt results in. */
  promptResult: LocationAccess;
  hasSignal: boolean;
  speedMps: number;
  accuracyM: number;
  position: Coordinate;
  distanceM: number;
}

export interface FakeLocation extends LocationService {
  controls: StoreApi<LocationControls>;
  hasStartedUpdates(): Promise<boolean>;
}

/** Travels a winding loop. It reports a fix for every second of the clock, so a clock jump replays the route. */
export function createFakeLocation({ appHost, clock, storage }: CoreFakes): FakeLocation {
  const controls = createPersistentControls<LocationControls>('location', storage, {
    access: 'undetermined',
    promptResult: 'granted',
    hasSignal: true,
    speedMps: 3.4,
    accuracyM: 5,
    position: { lat: 53.38, lon: -1.47 },
    distanceM: 0,
  });
  let updateListener: FixListener | null = null;
  let updateInterval: ReturnType<typeof setInterval> | undefined;
  let lastFixMs = 0;

  function canReportFixes(): boolean {
    const { access, hasSignal } = controls.getState();
    return access === 'granted' && hasSignal;
  }

  function reportDueFixes(): void {
    const { speedMps, accuracyM } = controls.getState();
    let { position, distanceM } = controls.getState();
    const fixes: LocationFix[] = [];
    while (lastFixMs + FIX_INTERVAL_MS <= clock.now()) {
      lastFixMs += FIX_INTERVAL_MS;
      const bearing = getBearing(distanceM);
      position = toCoordinate(position, {
        eastM: speedMps * Math.sin(bearing),
        northM: speedMps * Math.cos(bearing),
      });
      distanceM += speedMps;
      fixes.push({ ...position, accuracyM, measuredAtMs: lastFixMs });
    }
    if (fixes.length === 0) return;
    controls.setState({ position, distanceM });
    if (canReportFixes()) void updateListener?.(fixes);
  }

  return {
    controls,
    getAccess: async () => controls.getState().access,
    async requestAccess() {
      const { access, promptResult } = controls.getState();
      if (access === 'undetermined' || access === 'denied')
        controls.setState({ access: promptResult });
      return controls.getState().access;
    },
    watchFixes(listener) {
      const interval = setInterval(() => {
        const { position, accuracyM } = controls.getState();
        if (canReportFixes()) listener({ ...position, accuracyM, measuredAtMs: clock.now() });
      }, FIX_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    async startUpdates() {
      if (updateInterval !== undefined) return;
      lastFixMs = clock.now() - FIX_INTERVAL_MS;
      updateInterval = setInterval(reportDueFixes, POLL_INTERVAL_MS);
    },
    async stopUpdates() {
      clearInterval(updateInterval);
      updateInterval = undefined;
    },
    hasStartedUpdates: async () => updateInterval !== undefined,
    hasBackgroundUpdates: async () =>
      updateInterval !== undefined && appHost.controls.getState().isPhoneLocked,
    subscribeToUpdates(listener) {
      updateListener = listener;
      return () => (updateListener = null);
    },
  };
}

/** Returns the bearing in radians after `distanceM`: one turn per loop, with bends. */
function getBearing(distanceM: number): number {
  const angle = (2 * Math.PI * distanceM) / LOOP_LENGTH_M;
  return (
    angle + 0.45 * Math.sin(2 * angle) + 0.6 * Math.sin(5 * angle + 1) + 0.35 * Math.sin(13 * angle)
  );
}
