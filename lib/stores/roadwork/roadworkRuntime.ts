import type { StoreApi } from 'zustand/vanilla';
import type { TimerRuntime } from '../timer/timerRuntime';
import type { UserContext } from '../userContext';
import { createLocationStore, type LocationStatus } from './locationStore';
import { startRecordingEffects } from './recordingEffects';
import { createRecordingStore, type RecordingStatus } from './recordingStore';

export interface RoadworkRuntime {
  locationStore: StoreApi<LocationStatus>;
  recordingStore: StoreApi<RecordingStatus>;
}

export async function createRoadworkRuntime(
  context: UserContext & TimerRuntime,
): Promise<RoadworkRuntime> {
  const recordingStore = await createRecordingStore(context);
  const locationStore = createLocationStore(context);
  startRecordingEffects(context, recordingStore, locationStore);
  return { locationStore, recordingStore };
}
