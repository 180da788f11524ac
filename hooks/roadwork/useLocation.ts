import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import {
  getGpsSignal,
  type GpsSignal,
  SIGNAL_TIMEOUT_SEC,
} from '@/lib/domain/roadwork/recording/liveMetrics';
import type { LocationStatus } from '@/lib/stores/roadwork/locationStore';
import { useServices, useUserRuntime } from '../runtime/useRuntime';

const ACCESS_POLL_INTERVAL_MS = 2000;

export function useLocationStatus<T>(select: (status: LocationStatus) => T): T {
  return useStore(useUserRuntime().locationStore, select);
}

/** Polls while the screen is focused, because Android's quick settings switch location without an app event. */
export function useLocationAccessPolling(): void {
  const refreshAccess = useLocationStatus((status) => status.refreshAccess);
  useFocusEffect(
    useCallback(() => {
      void refreshAccess();
      const interval = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [refreshAccess]),
  );
}

/** Watches the GPS while the screen is focused, which also gets a fix before the start. Access must be granted. */
export function useGpsSignal(): GpsSignal {
  const { location } = useServices();
  const [signal, setSignal] = useState<GpsSignal>('searching');
  useFocusEffect(
    useCallback(() => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const stopWatching = location.watchFixes((fix) => {
        setSignal(getGpsSignal(fix));
        clearTimeout(timeout);
        timeout = setTimeout(() => setSignal('searching'), SIGNAL_TIMEOUT_SEC * 1000);
      });
      return () => {
        stopWatching();
        clearTimeout(timeout);
        setSignal('searching');
      };
    }, [location]),
  );
  return signal;
}
