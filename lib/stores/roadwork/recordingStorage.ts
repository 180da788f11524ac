import type { Database } from '@/lib/db/database';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { insertRecordingPoints, listRecordingPoints } from '@/lib/db/roadwork/recordingPoints';
import { ACTIVE_RECORDING } from '@/lib/db/roadwork/roadworkValues';
import {
  getOffsetSec,
  isRecordingPaused,
  pauseRecording,
  type Recording,
} from '@/lib/domain/roadwork/recording/recording';
import { logError } from '@/lib/logError';
import type { UserContext } from '../userContext';
import { createRouteBuffer, type RouteBuffer } from './routeBuffer';

/** When the system relaunches the app within this time of its last point, the recording continues. */
const MAX_RELAUNCH_GAP_SEC = 15 * 60;

/** Stores `recording` with the unsaved points. After a failure they stay in `buffer` for the next call. */
export async function storeRecording(
  database: Database,
  recording: Recording,
  buffer: RouteBuffer,
): Promise<void> {
  const points = buffer.unsavedPoints.splice(0);
  try {
    await database.write(async (db) => {
      await writeLocalValue(db, ACTIVE_RECORDING, recording);
      await insertRecordingPoints(db, points);
    });
  } catch (error) {
    buffer.unsavedPoints = points.concat(buffer.unsavedPoints);
    throw error;
  }
}

/** Loads the recording of an earlier process. Unless the system relaunched the app to continue it, a route is paused at its last point. */
export async function loadRecording({
  database,
  services: { clock, location },
}: UserContext): Promise<{ recording: Recording; buffer: RouteBuffer } | null> {
  const recording = await database.read((db) => readLocalValue(db, ACTIVE_RECORDING));
  if (!recording) return null;
  const buffer = createRouteBuffer(recording, await database.read(listRecordingPoints));
  if (!buffer.latestPoint || isRecordingPaused(recording)) return { recording, buffer };

  const lastActiveSec = Math.max(buffer.latestPoint.offsetSec, ...recording.stepEndOffsetsSec);
  const isRecent = getOffsetSec(recording, clock.now()) - lastActiveSec <= MAX_RELAUNCH_GAP_SEC;
  if (isRecent && (await location.hasBackgroundUpdates().catch(logError)))
    return { recording, buffer };
  return {
    recording: { ...pauseRecording(recording, lastActiveSec), isInterrupted: true },
    buffer,
  };
}
