import { RECONNECT_INTERVAL_MS } from '@/lib/domain/heart-rate/strapTiming';
import { logError } from '@/lib/logError';
import type { BluetoothState, HeartRateMonitor } from '@/types/services/timer';

/** The other Bluetooth states say why no connection is possible. */
export type ConnectionState = 'connecting' | 'connected' | Exclude<BluetoothState, 'on'>;

interface ConnectionListener {
  onPacket: (packet: Uint8Array) => void;
  onStateChange: (state: ConnectionState) => void;
}

/** Keeps a strap connected, with one attempt at a time. Returns the function that disconnects it. */
export function maintainConnection(
  monitor: HeartRateMonitor,
  strapId: string,
  listener: ConnectionListener,
): () => Promise<void> {
  let isClosed = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  const reportState = (state: ConnectionState): void => {
    if (!isClosed) listener.onStateChange(state);
  };
  const onPacket = (packet: Uint8Array): void => {
    if (!isClosed) listener.onPacket(packet);
  };

  /** Resolves when the attempt fails or its connection drops. */
  async function runConnection(): Promise<void> {
    const bluetoothState = await monitor.getBluetoothState();
    if (bluetoothState !== 'on') return reportState(bluetoothState);
    if (isClosed) return;
    reportState('connecting');
    await new Promise<void>((resolve) => {
      // A rejection is the normal result while the strap is not worn.
      monitor
        .connectStrap(strapId, { onPacket, onDisconnect: resolve })
        .then(() => reportState('connected'), resolve);
    });
    reportState('connecting');
  }

  async function runAttempts(): Promise<void> {
    while (!isClosed) {
      const interval = new Promise((resolve) => {
        retryTimeout = setTimeout(resolve, RECONNECT_INTERVAL_MS);
      });
      await runConnection().catch(logError);
      await interval;
    }
  }

  void runAttempts();
  return () => {
    isClosed = true;
    clearTimeout(retryTimeout);
    return monitor.disconnectStrap(strapId);
  };
}
