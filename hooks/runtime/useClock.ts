import { useCallback, useSyncExternalStore } from 'react';
import { type LocalDate, toLocalDate } from '@/lib/domain/common/dates';
import { useServices } from './useRuntime';

const POLL_INTERVAL_MS = 5000;
const MINUTE_MS = 60_000;

/** Re-renders when the value that `select` derives from the time changes. */
export function useClockValue<T extends string | number | boolean>(
  select: (nowMs: number) => T,
): T {
  const { clock, appHost } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = appHost.subscribeToVisibility(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appHost],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

/** Returns the current time in milliseconds, rounded down to the minute. */
export function useCurrentMinuteMs(): number {
  return useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
}
