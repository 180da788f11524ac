import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CueScheduler, ScheduledCue } from '@/types/services/timer';

export interface FakeCueScheduler extends CueScheduler {
  controls: StoreApi<{ cues: ScheduledCue[] }>;
}

export function createFakeCueScheduler(): FakeCueScheduler {
  const controls = createStore<{ cues: ScheduledCue[] }>(() => ({ cues: [] }));
  return { controls, replaceCues: async (cues) => controls.setState({ cues }) };
}
