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
import type { TimerHeartRateContext } from '../timer/timerHeartRate';
import { createAutoSessionDetector } from './autoSessionDetector';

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
  context: TimerHeartRateContext,
): Promise<StoreApi<AutoTimingStatus>> {
  const { database, activityStore, heartRateRecorder, strapStore, timerStore, addCleanup } =
    context;
  for (const { id } of await database.read((db) => listAutoSessions(db, ['discarded'])))
    await database.write((db) => deleteAutoSession(db, id)).catch(logError);
  const { processReading, closeSession, startCoolDown } = await createAutoSessionDetector(context);
  const isStoredOn = await database.read((db) => readLocalValue(db, IS_AUTO_TIMING_ON));

  const store = createStore<AutoTimingStatus>((set) => ({
    isEnabled: isStoredOn,
    setEnabled(isEnabled) {
      set({ isEnabled });
      if (!isEnabled) closeSession();
      return database.write((db) => writeLocalValue(db, IS_AUTO_TIMING_ON, isEnabled));
    },
    closeSession: startCoolDown,
    confirmDraft: (draft, confirmation) =>
      database.write(async (db) => {
        const startOffsetSec = Math.round((confirmation.startMs - draft.startMs) / 1000);
        if (!(await findRecord(db, 'session', draft.id)))
          await heartRateRecorder.writeSession(db, buildStrapSession(draft, confirmation), {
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
      // The timer's activity lasts until its result is dismissed, which can be hours after its run.
      const isActive = timerStore.getState().run || activityStore.getState().activity === 'run';
      if (isActive) startCoolDown();
      else if (store.getState().isEnabled) processReading(reading);
    }),
  );
  addCleanup(
    activityStore.subscribe(({ activity }) => {
      if (activity !== null) closeSession();
    }),
  );
  return store;
}
