import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/types/services/core';

const STORAGE_KEY = 'roundbook.theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface ThemeStatus {
  preference: ThemePreference;
  restorePreference(): Promise<void>;
  savePreference(preference: ThemePreference): Promise<void>;
}

export function createThemeStore(storage: KeyValueStorage): StoreApi<ThemeStatus> {
  return createStore<ThemeStatus>((set) => ({
    preference: 'system',
    async restorePreference() {
      const stored = await storage.getItem(STORAGE_KEY);
      set({
        preference: THEME_PREFERENCES.find((preference) => preference === stored) ?? 'system',
      });
    },
    async savePreference(preference) {
      set({ preference });
      await storage.setItem(STORAGE_KEY, preference);
    },
  }));
}
