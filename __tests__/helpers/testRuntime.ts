import { createApi } from '@/lib/api/client';
import { RECORD_TABLES } from '@/lib/db/recordTables';
import { openUserRuntime } from '@/lib/stores/userRuntime';
import { TEST_USER_ID } from './records';
import { createTestFakes } from './testFakes';

const openRuntimes = [];

afterEach(() => Promise.all(openRuntimes.splice(0).map((runtime) => runtime.close())));

/** Opens a user's database and stores. Close it and pass the same `fakes` again to model process death. */
export async function openTestRuntime(
  fakes = createTestFakes(),
  session = { sessionToken: 'token', user: { id: TEST_USER_ID } },
) {
  const api = createApi({ ...fakes, getSessionToken: () => session.sessionToken });
  const runtime = await openUserRuntime(session.user.id, fakes, api);
  openRuntimes.push(runtime);
  return { ...runtime, fakes };
}

export function listRecords({ database }, type) {
  const table = RECORD_TABLES[type];
  return database.read((db) => db.select().from(table).orderBy(table.id));
}

/** Resolves with the state of `store` once `predicate` holds. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => predicate(state) && resolve(state);
    store.subscribe(checkState);
    checkState(store.getState());
  });
}
