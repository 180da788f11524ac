import { randomUUID } from 'expo-crypto';
import { Storage } from 'expo-sqlite/kv-store';
import type { CoreServices } from '@/types/services/core';
import { createAppHost } from './appHost';
import { databaseFiles } from './databaseFiles';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { network } from './network';
import { tokenStorage } from './tokenStorage';

export function createCoreServices(): CoreServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error('EXPO_PUBLIC_API_URL is required: set it to the address of the server');
  return {
    apiUrl,
    appHost: createAppHost(),
    clock: { now: Date.now },
    createId: randomUUID,
    databaseFiles,
    DatePicker,
    haptics,
    network,
    preferenceStorage: Storage,
    tokenStorage,
  };
}
