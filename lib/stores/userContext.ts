import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '@/lib/api/client';
import type { Database } from '@/lib/db/database';
import type { RecordRepository } from '@/lib/db/records';
import type { Services } from '@/types/services/services';

/** At most one activity is recorded at a time. While one is, a 401 does not show Sign-in. */
export interface ActivityStatus {
  activity: 'timer' | 'run' | null;
}

/** What every store of the signed-in user is built from. */
export interface UserContext {
  userId: string;
  services: Services;
  api: Api;
  database: Database;
  records: RecordRepository;
  activityStore: StoreApi<ActivityStatus>;
  /** Registers work for sign-out. Cleanups run in reverse order, before the database closes. */
  addCleanup: (cleanup: () => unknown) => void;
}
