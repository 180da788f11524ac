import type { StoreApi } from 'zustand/vanilla';
import type { QueryBuilder } from '@/lib/db/database';
import { deleteSamples, listSamples, writeSample } from '@/lib/db/heart-rate/samples';
import { createWriteBatcher } from '@/lib/db/heart-rate/writeBatcher';
import { createChange, writeChanges } from '@/lib/db/records';
import { findRecord } from '@/lib/db/recordTables';
import { buildSeries } from '@/lib/domain/heart-rate/series';
import { addHeartRate } from '@/lib/domain/heart-rate/sessionHeartRate';
import type { Session } from '@/types/records';
import type { Unsubscribe } from '@/types/services/core';
import type { UserContext } from '../userContext';
import type { StrapStatus } from './strapStore';

interface SeriesOptions {
  /** The sample offset at which the session starts. The default is 0. */
  startOffsetSec?: number;
  /** See addHeartRate. */
  pauseOffsetsSec?: number[];
}

/** Records the strap for any activity. To discard a recording, call deleteSamples. */
export interface HeartRateRecorder {
  /** Stores each reading at the session's second that `getOffsetSec` returns. Null skips the reading. */
  startRecording(sessionId: string, getOffsetSec: (nowMs: number) => number | null): Unsubscribe;
  /**
   * Writes `session` inside the caller's transaction. When it has samples, they become its
   * heart-rate figures and its heart_rate_series record.
   */
  writeSession(db: QueryBuilder, session: Session, options?: SeriesOptions): Promise<void>;
}

export function createHeartRateRecorder(
  { userId, database, services: { clock } }: UserContext,
  strapStore: StoreApi<StrapStatus>,
): HeartRateRecorder {
  const queueWrite = createWriteBatcher(database);
  return {
    startRecording: (sessionId, getOffsetSec) =>
      strapStore.getState().subscribeToReadings(({ bpm, receivedAtMs }) => {
        const offsetSec = getOffsetSec(receivedAtMs);
        if (offsetSec === null) return;
        const sample = { offsetSec: Math.floor(offsetSec), bpm };
        queueWrite((db) => writeSample(db, sessionId, sample));
      }),

    async writeSession(db, session, { startOffsetSec = 0, pauseOffsetsSec } = {}) {
      const samples = (await listSamples(db, session.id)).map(({ offsetSec, bpm }) => ({
        offsetSec: offsetSec - startOffsetSec,
        bpm,
      }));
      await deleteSamples(db, session.id);
      const bpmBySecond = buildSeries(samples, session.durationSec);
      if (bpmBySecond.every((bpm) => bpm === null))
        return writeChanges(db, [createChange('session', session)], clock.now());

      const maxHr = (await findRecord(db, 'profile', userId))?.maxHr ?? null;
      const changes = [
        createChange('session', addHeartRate(session, bpmBySecond, maxHr, pauseOffsetsSec)),
        createChange('heart_rate_series', { id: session.id, bpmBySecond }),
      ];
      return writeChanges(db, changes, clock.now());
    },
  };
}
