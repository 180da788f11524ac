import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/types/services/core';
import { createPersistentControls } from './controls';
import type { FakeStorage } from './coreFakes';

export interface FakeClock extends Clock {
  controls: StoreApi<{ offsetMs: number }>;
  /** Jumps ahead without running any interval, as when the app is suspended. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(storage: FakeStorage): FakeClock {
  const controls = createPersistentControls('clock', storage, { offsetMs: 0 });
  return {
    controls,
    now: () => Date.now() + controls.getState().offsetMs,
    advanceTime: (durationMs) =>
      controls.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
  };
}
