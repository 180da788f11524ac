import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { KeyValueStorage } from '@/types/services/core';

// The default, WHEN_UNLOCKED, throws when a background launch reads the token on a locked phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const tokenStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
