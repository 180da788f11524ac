import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  deleteAutoSession,
  listAutoSessions,
  writeAutoSession,
} from '@/lib/db/heart-rate/autoSessions';
import { IS_AUTO_TIMING_ON } from '@/lib/db/heart-rate/strapValues';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { findRecord } from '@/lib/db/recordTables';
import {
  type AutoSession,
  type AutoSessionConfirmation,
  buildStrapSession,
} from '@/lib/domain/heart-rate/autoSession';
import { logError } from '@/lib/logError';
import type { UserContext } from '../userContext';
import { createAutoSessionDetector } from './autoSessionDetector';
import type { HeartRateRecorder } from './heartRateRecorder';
import type { StrapStatus } from './strapStore';

export interface AutoTimingStatus {
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Makes the session that is being recorded a draft now. */
  closeSession(): void;
  /** Logs the draft as a session. It is idempotent. */
  confirmDraft(draft: AutoSession, confirmation: AutoSessionConfirmation): Promise<void>;
  /** Keeps the samples until the next launch, for `restoreDraft`. */
  discardDraft(draft: AutoSession): Promise<void>;
  restoreDraft(draft: AutoSession): Promise<void>;
}

/** Times sessions from the strap while no timer or run is active. */
export async function createAutoTimingStore(
  context: UserContext,
  strapStore: StoreApi<StrapStatus>,
  recorder: HeartRateRecorder,
): Promise<StoreApi<AutoTimingStatus>> {
  const { database, activityStore, addCleanup } = context;
  for (const { id } of await database.read((db) => listAutoSessions(db, ['discarded'])))
    await database.write((db) => deleteAutoSession(db, id)).catch(logError);
  const { processReading, closeSession } = await createAutoSessionDetector(context);
  const isStoredOn = await database.read((db) => readLocalValue(db, IS_AUTO_TIMING_ON));

  const store = createStore<AutoTimingStatus>((set) => ({
    isEnabled: isStoredOn,
    setEnabled(isEnabled) {
      set({ isEnabled });
      if (!isEnabled) closeSession();
      return database.write((db) => writeLocalValue(db, IS_AUTO_TIMING_ON, isEnabled));
    },
    closeSession,
    confirmDraft: (draft, confirmation) =>
      database.write(async (db) => {
        const startOffsetSec = Math.round((confirmation.startMs - draft.startMs) / 1000);
        if (!(await findRecord(db, 'session', draft.id)))
          await recorder.writeSession(db, buildStrapSession(draft, confirmation), {
            startOffsetSec,
          });
        await deleteAutoSession(db, draft.id);
      }),
    discardDraft: (draft) =>
      database.write((db) => writeAutoSession(db, { ...draft, status: 'discarded' })),
    restoreDraft: (draft) => database.write((db) => writeAutoSession(db, draft)),
  }));

  addCleanup(
    strapStore.getState().subscribeToReadings((reading) => {
      if (store.getState().isEnabled && activityStore.getState().activity === null)
        processReading(reading);
    }),
  );
  addCleanup(
    activityStore.subscribe(({ activity }) => {
      if (activity !== null) closeSession();
    }),
  );
  return store;
}
