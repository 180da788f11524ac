import type {
  AppHost,
  CoreServices,
  DatabaseFiles,
  KeyValueStorage,
  Network,
} from '@/types/services/core';
import { createFakeAppHost, type FakeAppHost } from './appHost.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeDatabaseFiles, type FakeDatabaseFiles } from './databaseFiles.fake';
import { FakeDatePicker } from './DatePicker.fake';
import { createFakeNetwork, type FakeNetwork } from './network.fake';

export type FakeStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** What the browser or the test runner provides. */
export interface FakeEnvironment {
  apiUrl: string;
  appHost: AppHost;
  databaseFiles: DatabaseFiles;
  fetch: Network['fetch'];
  /** Outlives a reload, as a phone's storage outlives the app's process. */
  storage: FakeStorage;
}

export interface CoreFakes extends CoreServices {
  appHost: FakeAppHost;
  clock: FakeClock;
  databaseFiles: FakeDatabaseFiles;
  network: FakeNetwork;
  storage: FakeStorage;
}

export function createCoreFakes({
  apiUrl,
  appHost,
  databaseFiles,
  fetch,
  storage,
}: FakeEnvironment): CoreFakes {
  const keyValueStorage: KeyValueStorage = {
    getItem: async (key) => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
    removeItem: async (key) => storage.removeItem(key),
  };
  return {
    apiUrl,
    appHost: createFakeAppHost(appHost),
    clock: createFakeClock(storage),
    createId: () => crypto.randomUUID(),
    databaseFiles: createFakeDatabaseFiles(databaseFiles),
    DatePicker: FakeDatePicker,
    haptics: { playHaptic: () => undefined },
    network: createFakeNetwork(fetch, storage),
    preferenceStorage: keyValueStorage,
    storage,
    tokenStorage: keyValueStorage,
  };
}
