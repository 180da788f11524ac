import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  BluetoothState,
  HeartRateMonitor,
  Strap,
  StrapListener,
} from '@/types/services/timer';

export const FAKE_STRAP: Strap = { id: 'fake-strap-1', name: 'Polar H10 8C4F21' };
const OTHER_STRAP: Strap = { id: 'fake-strap-2', name: 'HRM-Dual 402117' };

const PACKET_INTERVAL_MS = 1000;
const CONTACT_WITH_RR_FLAGS = 0x16;
const NO_CONTACT_FLAGS = 0x04;

interface StrapControls {
  bluetoothState: BluetoothState;
  /** Out of range, the strap disconnects and refuses connections. */
  isInRange: boolean;
  hasContact: boolean;
  bpm: number;
  /** The difference between consecutive RR intervals. */
  rmssdMs: number;
  batteryPercent: number;
  attemptCount: number;
}

/** While connected, it sends one packet a second. Pair it with `pairStrap(FAKE_STRAP)`. */
export interface FakeHeartRateMonitor extends HeartRateMonitor {
  controls: StoreApi<StrapControls>;
  /** Sends the next packet now. */
  sendPacket(): void;
}

export function createFakeHeartRateMonitor(): FakeHeartRateMonitor {
  const controls = createStore<StrapControls>(() => ({
    bluetoothState: 'on',
    isInRange: true,
    hasContact: true,
    bpm: 72,
    rmssdMs: 60,
    batteryPercent: 80,
    attemptCount: 0,
  }));
  let listener: StrapListener | null = null;
  let packetInterval: ReturnType<typeof setInterval> | undefined;
  let packetCount = 0;

  function isReachable(): boolean {
    const { bluetoothState, isInRange } = controls.getState();
    return bluetoothState === 'on' && isInRange;
  }

  function sendPacket(): void {
    listener?.onPacket(encodePacket(controls.getState(), packetCount++));
  }

  function dropConnection(): void {
    clearInterval(packetInterval);
    listener?.onDisconnect();
    listener = null;
  }

  controls.subscribe(() => {
    if (!isReachable()) dropConnection();
  });

  return {
    controls,
    sendPacket,
    requestPermission: async () => undefined,
    getBluetoothState: async () => controls.getState().bluetoothState,
    startScan(onStrap) {
      const reportStraps = (): void => {
        if (isReachable()) [FAKE_STRAP, OTHER_STRAP].forEach((strap) => onStrap(strap));
      };
      reportStraps();
      return controls.subscribe(reportStraps);
    },
    async connectStrap(strapId, strapListener) {
      controls.setState(({ attemptCount }) => ({ attemptCount: attemptCount + 1 }));
      if (!isReachable()) throw new Error(`connection refused, strapId=${strapId}`);
      dropConnection();
      listener = strapListener;
      packetInterval = setInterval(sendPacket, PACKET_INTERVAL_MS);
    },
    disconnectStrap: async () => dropConnection(),
    readBatteryPercent: async () => controls.getState().batteryPercent,
  };
}

function encodePacket(
  { hasContact, bpm, rmssdMs }: StrapControls,
  packetIndex: number,
): Uint8Array {
  if (!hasContact) return Uint8Array.of(NO_CONTACT_FLAGS, 0);
  const rrIntervalMs = 60_000 / bpm + (packetIndex % 2 === 0 ? rmssdMs : -rmssdMs) / 2;
  const rrUnits = Math.round(rrIntervalMs * 1.024);
  return Uint8Array.of(CONTACT_WITH_RR_FLAGS, bpm, rrUnits & 0xff, rrUnits >> 8);
}
