import { writeLocalValue } from '@/lib/db/localValues';
import { createChange } from '@/lib/db/records';
import { SYNC_CURSOR } from '@/lib/db/syncQueue';
import { applyServerRecords } from '@/lib/sync/wireRecords';
import { createTestSession, createTestWeighIn } from '../../helpers/records';
import { createTestFakes } from '../../helpers/testFakes';
import { listRecords, openTestRuntime, waitForState } from '../../helpers/testRuntime';
import { setUpTestServer } from '../../helpers/testServer';
import { signInTestUser } from '../../helpers/testUser';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await signInTestUser(server.apiUrl);
});

async function openSyncedDevice(sendRequest = fetch) {
  const runtime = await openTestRuntime(
    createTestFakes({ apiUrl: server.apiUrl, fetch: sendRequest }),
    user.session,
  );
  const { requestSync } = runtime.syncStore.getState();
  await requestSync();
  return { ...runtime, requestSync };
}

describe('sync store', () => {
  it('pushes the writes made offline when the network returns', async () => {
    const { fakes, records, syncStore } = await openSyncedDevice();
    const session = createTestSession();
    fakes.network.controls.setState({ isOffline: true });
    await records.saveRecord('session', session);
    await waitForState(syncStore, (status) => status.pendingCount === 1);

    fakes.network.controls.setState({ isOffline: false });

    await waitForState(syncStore, (status) => status.pendingCount === 0);
    expect(await listRecords(await openSyncedDevice(), 'session')).toEqual([session]);
  });

  it('syncs more records than one push and one page hold', async () => {
    const { records, requestSync } = await openSyncedDevice();

    await records.applyChanges(
      Array.from({ length: 1201 }, () => createChange('weigh_in', createTestWeighIn())),
    );
    await requestSync();

    expect(await listRecords(await openSyncedDevice(), 'weigh_in')).toHaveLength(1201);
  });

  it('keeps a refused record on the phone as not shared', async () => {
    const device = await openSyncedDevice();
    const weighIn = createTestWeighIn({ kg: 664 });

    await device.records.saveRecord('weigh_in', weighIn);
    const status = await waitForState(device.syncStore, ({ rejectedCount }) => rejectedCount === 1);

    expect(await status.listRejectedWrites()).toMatchObject([{ id: weighIn.id }]);
    expect(await listRecords(device, 'weigh_in')).toEqual([weighIn]);
  });

  it('shares a record on Retry after a 403', async () => {
    const sendRequest = jest.fn(fetch);
    const { records, syncStore } = await openSyncedDevice(sendRequest);
    sendRequest.mockResolvedValueOnce(new Response('', { status: 403 }));
    await records.saveRecord('weigh_in', createTestWeighIn());
    const status = await waitForState(syncStore, ({ rejectedCount }) => rejectedCount === 1);

    await status.retryRejectedWrites();

    expect(await listRecords(await openSyncedDevice(), 'weigh_in')).toHaveLength(1);
  });

  it.each([429, 500, 503])('keeps a write pending after status %i', async (status) => {
    const { records, syncStore, requestSync } = await openSyncedDevice(
      async () => new Response('', { status }),
    );

    await records.saveRecord('weigh_in', createTestWeighIn());
    await requestSync();

    expect(syncStore.getState()).toMatchObject({
      failure: 'server',
      pendingCount: 1,
      rejectedCount: 0,
    });
  });

  it('uploads the records that a restored server lost', async () => {
    const { database, requestSync } = await openSyncedDevice();
    const { id, ...data } = createTestWeighIn();
    await database.write(async (db) => {
      await applyServerRecords(db, [{ type: 'weigh_in', id, updatedAt: 1, deleted: false, data }]);
      await writeLocalValue(db, SYNC_CURSOR, '7-1');
    });

    await requestSync();

    expect(await listRecords(await openSyncedDevice(), 'weigh_in')).toEqual([{ id, ...data }]);
  });
});
