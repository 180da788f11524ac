import type { Recording } from '@/lib/domain/roadwork/recording/recording';
import { buildRecordingRecords } from '@/lib/domain/roadwork/recording/recordingRecords';
import type { RouteTracker } from '@/lib/domain/roadwork/routeTracker';
import type { RecordChange } from '@/types/records';
import type { QueryBuilder } from '../database';
import { deleteSamples, listSamples } from '../heart-rate/samples';
import { writeLocalValue } from '../localValues';
import { createChange } from '../records';
import { findRecord } from '../recordTables';
import { deleteRecordingPoints } from './recordingPoints';
import { ACTIVE_RECORDING } from './roadworkValues';

/** Deletes the working data of a paused `recording`, and returns the changes that save it. */
export async function closeRecording(
  db: QueryBuilder,
  userId: string,
  recording: Recording,
  tracker: RouteTracker,
): Promise<RecordChange[]> {
  const { session, route, series } = buildRecordingRecords(recording, tracker, {
    samples: await listSamples(db, recording.sessionId),
    maxHr: (await findRecord(db, 'profile', userId))?.maxHr ?? null,
  });
  await deleteSamples(db, recording.sessionId);
  await deleteRecordingPoints(db);
  await writeLocalValue(db, ACTIVE_RECORDING, null);

  const changes = [createChange('session', session)];
  if (route) changes.push(createChange('route', route));
  if (series) changes.push(createChange('heart_rate_series', series));
  return changes;
}
