import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FakeStorage } from './coreFakes';

/** Creates the state of a fake that must outlive a reload. */
export function createPersistentControls<T>(
  name: string,
  storage: FakeStorage,
  initialState: T,
): StoreApi<T> {
  return createStore<T>()(
    persist(() => initialState, {
      name: `roundbook.dev.${name}`,
      storage: createJSONStorage(() => storage),
    }),
  );
}
