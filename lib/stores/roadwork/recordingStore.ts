import { createStore, type StoreApi } from 'zustand/vanilla';
import { writeChanges } from '@/lib/db/records';
import { closeRecording } from '@/lib/db/roadwork/closeRecording';
import { MAX_SESSION_SEC } from '@/lib/domain/common/limits';
import { updateDrawnTrack } from '@/lib/domain/roadwork/mapLayout';
import {
  advanceIntervals,
  endIntervalStep,
  getIntervalProgress,
  type IntervalProgress,
} from '@/lib/domain/roadwork/recording/intervalProgress';
import { getLiveMetrics, type LiveMetrics } from '@/lib/domain/roadwork/recording/liveMetrics';
import {
  alignRecordingWithClock,
  createRecording,
  getOffsetSec,
  isRecordingPaused,
  pauseRecording,
  type Recording,
  type RecordingSetup,
  resumeRecording,
  toRoutePoints,
} from '@/lib/domain/roadwork/recording/recording';
import type { Track } from '@/lib/domain/roadwork/track';
import { logError } from '@/lib/logError';
import type { RecordChange } from '@/types/records';
import type { LocationFix } from '@/types/services/roadwork';
import type { UserContext } from '../userContext';
import { loadRecording, storeRecording } from './recordingStorage';
import { bufferPoints, createRouteBuffer, type RouteBuffer } from './routeBuffer';

export interface RecordingStatus {
  recording: Recording | null;
  metrics: LiveMetrics | null;
  intervalProgress: IntervalProgress | null;
  drawnTrack: Track;
  /** The recording continues in memory, and each later write tries again. */
  hasWriteFailed: boolean;
  /** Does nothing while a timer or another recording is active. */
  startRecording(setup: RecordingSetup): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  skipIntervalStep(): Promise<void>;
  addFixes(fixes: LocationFix[]): Promise<void>;
  /** Returns the changes that save the recording, so that a discard can be undone. A failure leaves it paused. */
  endRecording(outcome: 'save' | 'discard'): Promise<RecordChange[]>;
  /** Brings the state up to the clock. It is idempotent. */
  processTick(): void;
}

const IDLE_STATUS = {
  recording: null,
  metrics: null,
  intervalProgress: null,
  drawnTrack: [],
  hasWriteFailed: false,
};

export async function createRecordingStore(
  context: UserContext,
): Promise<StoreApi<RecordingStatus>> {
  const {
    userId,
    database,
    activityStore,
    services: { clock, createId },
  } = context;
  const loaded = await loadRecording(context);
  // Null while idle and while the final transaction runs, so that no later write revives the recording.
  let buffer: RouteBuffer | null = loaded?.buffer ?? null;
  let publishedOffsetSec = 0;

  const store = createStore<RecordingStatus>((_set, get) => ({
    ...IDLE_STATUS,
    recording: loaded?.recording ?? null,
    async startRecording(setup) {
      if (activityStore.getState().activity !== null) return;
      const recording = createRecording(createId(), setup, clock.now());
      buffer = createRouteBuffer(recording, []);
      publishRecording(recording, buffer, 0);
      await persistRecording(recording, buffer);
    },
    pauseRecording: () => updateRecording(pauseRecording),
    resumeRecording: () => updateRecording(resumeRecording),
    skipIntervalStep: () => updateRecording(endIntervalStep),
    async addFixes(fixes) {
      const { recording } = get();
      if (recording && buffer)
        bufferPoints(buffer, recording, toRoutePoints(recording, fixes, clock.now()));
      await refreshRecording();
    },
    endRecording,
    processTick: () => void refreshRecording().catch(logError),
  }));

  function publishRecording(
    recording: Recording,
    { tracker }: RouteBuffer,
    offsetSec: number,
  ): void {
    publishedOffsetSec = offsetSec;
    store.setState(({ drawnTrack }) => ({
      recording,
      metrics: getLiveMetrics(recording, tracker, offsetSec),
      intervalProgress: getIntervalProgress(recording, tracker.track, offsetSec),
      drawnTrack: updateDrawnTrack(drawnTrack, tracker.track),
    }));
  }

  async function persistRecording(recording: Recording, routeBuffer: RouteBuffer): Promise<void> {
    try {
      await storeRecording(database, recording, routeBuffer);
      store.setState({ hasWriteFailed: false });
    } catch (error) {
      logError(error);
      store.setState({ hasWriteFailed: true });
    }
  }

  async function updateRecording(
    update: (recording: Recording, offsetSec: number) => Recording,
  ): Promise<void> {
    const previous = store.getState().recording;
    if (!previous || !buffer) return;
    const aligned = alignRecordingWithClock(previous, publishedOffsetSec, clock.now());
    const offsetSec = getOffsetSec(aligned, clock.now());
    const recording = update(advanceIntervals(aligned, buffer.tracker.track, offsetSec), offsetSec);
    publishRecording(recording, buffer, offsetSec);
    if (recording !== previous || buffer.unsavedPoints.length > 0)
      await persistRecording(recording, buffer);
  }

  async function refreshRecording(): Promise<void> {
    const { recording } = store.getState();
    const isOverLimit =
      recording &&
      !isRecordingPaused(recording) &&
      getOffsetSec(recording, clock.now()) >= MAX_SESSION_SEC;
    if (isOverLimit) await endRecording('save');
    else await updateRecording((unchanged) => unchanged);
  }

  async function endRecording(outcome: 'save' | 'discard'): Promise<RecordChange[]> {
    await updateRecording(pauseRecording);
    const { recording } = store.getState();
    const finalBuffer = buffer;
    if (!recording || !finalBuffer) return [];
    buffer = null;
    try {
      const savingChanges = await database.write(async (db) => {
        const changes = await closeRecording(db, userId, recording, finalBuffer.tracker);
        if (outcome === 'save') await writeChanges(db, changes, clock.now());
        return changes;
      });
      store.setState(IDLE_STATUS);
      return savingChanges;
    } catch (error) {
      buffer = finalBuffer;
      throw error;
    }
  }

  store.getState().processTick();
  return store;
}
