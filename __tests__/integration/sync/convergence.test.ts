import fc from 'fast-check';
import { createApi } from '@/lib/api/client';
import { NetworkError } from '@/lib/api/errors';
import { openDatabase } from '@/lib/db/openDatabase';
import { createRecordRepository } from '@/lib/db/records';
import { loadVersions } from '@/lib/db/syncQueue';
import { createRecordChannel } from '@/lib/sync/recordChannel';
import { createTestSession, TEST_NOW_MS } from '../../helpers/records';
import { createSqlJsFiles } from '../../helpers/sqlJsFiles';
import { listRecords } from '../../helpers/testRuntime';
import { setUpTestServer } from '../../helpers/testServer';
import { signInTestUser } from '../../helpers/testUser';

const YEAR_MS = 365 * 86_400_000;
const server = setUpTestServer();

const clockErrorMs = fc.constantFrom(0, 1, -3_600_000, -YEAR_MS, YEAR_MS);
const step = fc.record({
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  recordId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
  action: fc.constantFrom(
    'edit',
    'edit',
    'delete',
    'sync',
    'syncOffline',
    'syncWithLostResponse',
    'syncWithEditDuringPush',
  ),
});

/** A device with the app's real database and sync code. It appends each of its writes to `history.writes`. */
async function openDevice(user, errorMs, history) {
  let handlePushResponse;
  let isOffline = false;
  const network = {
    async fetch(url, init) {
      if (isOffline) throw new TypeError('offline');
      const response = await fetch(url, init);
      const handler = url.endsWith('/push') && handlePushResponse;
      if (handler) {
        handlePushResponse = undefined;
        await handler();
      }
      return response;
    },
  };
  const database = await openDatabase(createSqlJsFiles(), user.id);
  const records = createRecordRepository(database, {
    now: () => TEST_NOW_MS + history.writes.length + errorMs,
  });
  const channel = createRecordChannel(
    database,
    createApi({ apiUrl: server.apiUrl, network, getSessionToken: () => user.session.sessionToken }),
  );

  async function writeRecord(id, record) {
    await records.applyChanges([{ type: 'session', id, record }]);
    const findVersion = await database.read((db) => loadVersions(db, [{ type: 'session', id }]));
    history.writes.push({
      id,
      notes: record?.notes,
      updatedAt: findVersion({ type: 'session', id }).updatedAt,
    });
  }

  async function syncWithFault(fault = {}) {
    ({ handlePushResponse, isOffline } = fault);
    await channel.exchangeData().catch((error) => expect(error).toBeInstanceOf(NetworkError));
  }

  const editRecord = (id) =>
    writeRecord(id, createTestSession({ id, notes: `write ${history.writes.length}` }));
  const actions = {
    edit: editRecord,
    delete: (id) => writeRecord(id, null),
    sync: () => syncWithFault(),
    syncOffline: () => syncWithFault({ isOffline: true }),
    syncWithLostResponse: () =>
      syncWithFault({
        handlePushResponse: () => Promise.reject(new TypeError('connection reset')),
      }),
    syncWithEditDuringPush: (id) => syncWithFault({ handlePushResponse: () => editRecord(id) }),
  };
  return { database, actions };
}

/** Runs `steps`, syncs every device twice, and returns all writes and each device's sessions. */
async function runHistory(clockErrorsMs, steps) {
  const user = await signInTestUser(server.apiUrl);
  const history = { writes: [] };
  const devices = await Promise.all(
    clockErrorsMs.map((errorMs) => openDevice(user, errorMs, history)),
  );
  for (const { deviceIndex, action, recordId } of steps)
    await devices[deviceIndex].actions[action](recordId);
  for (const device of [...devices, ...devices]) await device.actions.sync();
  return {
    writes: history.writes,
    sessionsByDevice: await Promise.all(devices.map((device) => listRecords(device, 'session'))),
  };
}

function checkHistories(seed, assertResult) {
  const property = fc.asyncProperty(
    fc.tuple(clockErrorMs, clockErrorMs, clockErrorMs),
    fc.array(step, { minLength: 10, maxLength: 40 }),
    async (clockErrorsMs, steps) => assertResult(await runHistory(clockErrorsMs, steps)),
  );
  return fc.assert(property, { seed, numRuns: 50 });
}

describe('three devices with offline edits, deletes, lost responses and wrong clocks', () => {
  it('converge on the same records', () =>
    checkHistories(1, ({ sessionsByDevice: [first, second, third] }) => {
      expect([second, third]).toEqual([first, first]);
    }));

  it('keep the last write of every record', () =>
    checkHistories(2, ({ writes, sessionsByDevice }) => {
      for (const { id } of writes) {
        const recordWrites = writes.filter((write) => write.id === id);
        const lastUpdatedAt = Math.max(...recordWrites.map((write) => write.updatedAt));
        const expectedNotes = recordWrites
          .filter((write) => write.updatedAt === lastUpdatedAt)
          .map((write) => write.notes);
        for (const sessions of sessionsByDevice)
          expect(expectedNotes).toContain(sessions.find((session) => session.id === id)?.notes);
      }
    }));
});
