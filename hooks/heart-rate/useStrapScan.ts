import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { logError } from '@/lib/logError';
import type { BluetoothState, Strap } from '@/types/services/timer';
import { useServices } from '../runtime/useRuntime';

const STATE_POLL_INTERVAL_MS = 1000;
const SCAN_TIMEOUT_MS = 20_000;

interface StrapScan {
  /** Undefined while it loads. */
  bluetoothState: BluetoothState | undefined;
  straps: Strap[];
  /** The scan timed out or failed. */
  hasEnded: boolean;
}

/** Scans from when Bluetooth is on until SCAN_TIMEOUT_MS or unmount. */
export function useStrapScan(): StrapScan {
  const { heartRateMonitor } = useServices();
  const [straps, setStraps] = useState<Strap[]>([]);
  const [hasEnded, setHasEnded] = useState(false);
  const { data: bluetoothState, isError } = useQuery({
    queryKey: ['bluetoothState'],
    queryFn: () => heartRateMonitor.getBluetoothState(),
    refetchInterval: STATE_POLL_INTERVAL_MS,
    gcTime: 0,
  });

  useEffect(() => {
    if (bluetoothState !== 'on' || hasEnded) return;
    const timeout = setTimeout(() => setHasEnded(true), SCAN_TIMEOUT_MS);
    const stopScan = heartRateMonitor.startScan(
      (strap) =>
        setStraps((found) => (found.some(({ id }) => id === strap.id) ? found : [...found, strap])),
      (error) => {
        logError(error);
        setHasEnded(true);
      },
    );
    return () => {
      clearTimeout(timeout);
      stopScan();
    };
  }, [heartRateMonitor, bluetoothState, hasEnded]);

  return { bluetoothState, straps, hasEnded: hasEnded || isError };
}
