import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteExpiredEntries } from '@/lib/db/gym/cache';
import {
  GYM_VIEW_TABLES,
  IS_OWN_TRAINING,
  type OverviewView,
  readOverview,
} from '@/lib/db/gym/views';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { logError } from '@/lib/logError';
import type { UserContext } from '../userContext';

export interface GymStatus {
  /** Null before the first sync, and after the cache has expired. */
  overview: OverviewView | null;
  /** Shows a coach or specialist the fighter's tabs. */
  isOwnTraining: boolean;
  /** Typed message text, which outlives the thread's screen. */
  draftByThreadId: Record<string, string>;
  setOwnTraining(isOwnTraining: boolean): Promise<void>;
  setDraft(threadId: string, text: string): void;
}

/** Loads the overview before the first render, so that the app opens on the right tabs. */
export async function createGymStore({
  userId,
  database,
  services,
  addCleanup,
}: UserContext): Promise<StoreApi<GymStatus>> {
  const expireCache = (): Promise<void> =>
    database.write((db) => deleteExpiredEntries(db, services.clock.now())).catch(logError);
  const loadOverview = (): Promise<OverviewView | null> =>
    database.read((db) => readOverview(db, userId));

  await expireCache();
  const storedState = {
    overview: await loadOverview(),
    isOwnTraining: await database.read((db) => readLocalValue(db, IS_OWN_TRAINING)),
  };
  const store = createStore<GymStatus>((set, get) => ({
    ...storedState,
    draftByThreadId: {},
    async setOwnTraining(isOwnTraining) {
      await database.write((db) => writeLocalValue(db, IS_OWN_TRAINING, isOwnTraining));
      set({ isOwnTraining });
    },
    setDraft: (threadId, text) =>
      set({ draftByThreadId: { ...get().draftByThreadId, [threadId]: text } }),
  }));

  addCleanup(
    database.subscribeToCommits((wasWritten) => {
      if (GYM_VIEW_TABLES.some(wasWritten))
        loadOverview().then((overview) => store.setState({ overview }), logError);
    }),
  );
  addCleanup(
    services.appHost.subscribeToVisibility((isForeground) => {
      if (isForeground) void expireCache();
    }),
  );
  return store;
}
