import { createTestWeighIn } from '../../helpers/records';
import { createTestFakes } from '../../helpers/testFakes';
import { createTestGym, fetchOverview } from '../../helpers/testGym';
import { openTestRuntime } from '../../helpers/testRuntime';
import { setUpTestServer } from '../../helpers/testServer';

const server = setUpTestServer();

/** Syncs a fighter's device once. Every request whose URL contains `failingPath` gets a 500. */
async function openDevice(failingPath) {
  const gym = await createTestGym(server.apiUrl);
  const fakes = createTestFakes({
    apiUrl: server.apiUrl,
    fetch: async (url, init) =>
      url.includes(failingPath) ? new Response('', { status: 500 }) : fetch(url, init),
  });
  const runtime = await openTestRuntime(fakes, (await gym.addFighter()).session);
  await runtime.syncStore.getState().requestSync();
  return { ...runtime, gym };
}

describe('while the gym routes fail', () => {
  it('completes the first sync, which first run waits for', async () => {
    const { syncStore } = await openDevice('/me/gym');

    expect(syncStore.getState().lastSyncedAtMs).not.toBeNull();
  });

  it('keeps reporting the failure after a record is pushed', async () => {
    const { records, syncStore } = await openDevice('/me/gym');

    await records.saveRecord('weigh_in', createTestWeighIn());
    await syncStore.getState().requestSync();

    expect(syncStore.getState()).toMatchObject({ failure: 'server', pendingCount: 0 });
  });
});

describe('while the sync routes fail', () => {
  it('sends a message', async () => {
    const { gym, gymWriter, syncStore } = await openDevice('/sync/');
    const [thread] = (await fetchOverview(gym.coach)).threads;

    await gymWriter.sendMessage(thread, 'Running late');
    await syncStore.getState().requestSync();

    expect((await fetchOverview(gym.coach)).threads[0].lastMessage.text).toBe('Running late');
  });
});
