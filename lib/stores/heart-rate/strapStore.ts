import { createStore, type StoreApi } from 'zustand/vanilla';
import { PAIRED_STRAP } from '@/lib/db/heart-rate/strapValues';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import {
  type HeartRateMeasurement,
  parseHeartRateMeasurement,
} from '@/lib/domain/heart-rate/parseHeartRateMeasurement';
import { READING_TIMEOUT_SEC } from '@/lib/domain/heart-rate/strapTiming';
import { logError } from '@/lib/logError';
import type { Unsubscribe } from '@/types/services/core';
import type { Strap } from '@/types/services/timer';
import type { UserContext } from '../userContext';
import { type ConnectionState, maintainConnection } from './strapConnection';

export interface StrapReading extends HeartRateMeasurement {
  receivedAtMs: number;
}

export interface StrapStatus {
  pairedStrap: Strap | null;
  connectionState: ConnectionState | 'unpaired';
  batteryPercent: number | null;
  /** Null after READING_TIMEOUT_SEC without a reading. */
  reading: StrapReading | null;
  pairStrap(strap: Strap): Promise<void>;
  forgetStrap(): Promise<void>;
  subscribeToReadings(listener: (reading: StrapReading) => void): Unsubscribe;
}

const UNPAIRED_STATUS = {
  pairedStrap: null,
  connectionState: 'unpaired',
  batteryPercent: null,
  reading: null,
} as const;

/** Connects to the paired strap, if there is one, until sign-out. */
export async function createStrapStore({
  database,
  services: { clock, heartRateMonitor },
  addCleanup,
}: UserContext): Promise<StoreApi<StrapStatus>> {
  let closeConnection: (() => Promise<void>) | null = null;
  let readingTimeout: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<StrapStatus>((_set, _get, { subscribe }) => ({
    ...UNPAIRED_STATUS,
    pairStrap: replaceStrap,
    forgetStrap: () => replaceStrap(null),
    subscribeToReadings: (listener) =>
      subscribe(({ reading }, previous) => {
        if (reading && reading !== previous.reading) listener(reading);
      }),
  }));

  async function replaceStrap(strap: Strap | null): Promise<void> {
    await database.write((db) => writeLocalValue(db, PAIRED_STRAP, strap));
    await disconnectStrap();
    if (strap) connectStrap(strap);
  }

  function connectStrap(strap: Strap): void {
    store.setState({ pairedStrap: strap, connectionState: 'connecting' });
    closeConnection = maintainConnection(heartRateMonitor, strap.id, {
      onPacket: processPacket,
      onStateChange(connectionState) {
        store.setState({ connectionState });
        if (connectionState === 'connected') updateBattery(strap).catch(logError);
      },
    });
  }

  async function disconnectStrap(): Promise<void> {
    await closeConnection?.().catch(logError);
    closeConnection = null;
    clearTimeout(readingTimeout);
    store.setState(UNPAIRED_STATUS);
  }

  async function updateBattery(strap: Strap): Promise<void> {
    const batteryPercent = await heartRateMonitor.readBatteryPercent(strap.id);
    if (store.getState().pairedStrap === strap) store.setState({ batteryPercent });
  }

  function processPacket(packet: Uint8Array): void {
    const measurement = parseHeartRateMeasurement(packet);
    if (!measurement) return;
    clearTimeout(readingTimeout);
    readingTimeout = setTimeout(
      () => store.setState({ reading: null }),
      READING_TIMEOUT_SEC * 1000,
    );
    store.setState({ reading: { ...measurement, receivedAtMs: clock.now() } });
  }

  addCleanup(disconnectStrap);
  const storedStrap = await database.read((db) => readLocalValue(db, PAIRED_STRAP));
  if (storedStrap) connectStrap(storedStrap);
  return store;
}
