import { readBody } from '@/lib/api/client';
import { buildRounds, DEFAULT_ROUND_SETUP } from '@/lib/domain/timer/roundSetup';
import { refreshAccount } from '@/lib/stores/accountMonitor';
import { startAppRuntime } from '@/lib/stores/appRuntime';
import { sendRevocations } from '@/lib/stores/revocations';
import { createTestSession } from '../../helpers/records';
import { createTestFakes } from '../../helpers/testFakes';
import { listRecords, waitForState } from '../../helpers/testRuntime';
import { setUpTestServer } from '../../helpers/testServer';
import { createTestUser, signInTestUser } from '../../helpers/testUser';

const TIMER_PLAN = {
  type: 'bag',
  rounds: buildRounds(DEFAULT_ROUND_SETUP),
  preparationSec: 0,
  templateId: null,
};
const server = setUpTestServer();
let fakes, app, user;

beforeEach(async () => {
  fakes = createTestFakes({ apiUrl: server.apiUrl, fetch });
  app = startAppRuntime(fakes);
  user = await signInTestUser(server.apiUrl);
});
afterEach(() => app.userStore.getState().runtime?.close());

async function signIn({ id, session }) {
  await app.authStore.getState().saveSession(session);
  const { runtime } = await waitForState(app.userStore, (status) => status.runtime?.userId === id);
  await runtime.syncStore.getState().requestSync();
  return runtime;
}

async function expireWithPendingWrites() {
  const { records } = await signIn(user);
  fakes.network.controls.setState({ isOffline: true });
  for (let index = 0; index < 3; index++) await records.saveRecord('session', createTestSession());
  await user.api.DELETE('/auth/session');
  fakes.network.controls.setState({ isOffline: false });
  await waitForState(app.userStore, (status) => status.runtime === null);
}

const pullRecords = async ({ api }) => (await readBody(api.GET('/sync/pull'))).records;

describe('after a 401', () => {
  it('uploads 3 pending writes when the same user signs in', async () => {
    await expireWithPendingWrites();
    const sameUser = await signInTestUser(server.apiUrl, user.email);

    await signIn(sameUser);

    expect(await pullRecords(sameUser)).toHaveLength(3);
  });

  it('neither shows nor uploads the pending writes for another user', async () => {
    await expireWithPendingWrites();
    const otherUser = await signInTestUser(server.apiUrl);

    const runtime = await signIn(otherUser);

    expect([await listRecords(runtime, 'session'), await pullRecords(otherUser)]).toEqual([[], []]);
  });

  it('stays signed in until the running timer ends', async () => {
    const { timerStore, syncStore } = await signIn(user);
    await timerStore.getState().startTimer(TIMER_PLAN);
    await user.api.DELETE('/auth/session');
    await syncStore.getState().requestSync();
    expect(app.authStore.getState()).toMatchObject({
      isSessionExpired: true,
      session: user.session,
    });

    await timerStore.getState().discardRun();

    await expect(waitForState(app.authStore, (status) => !status.session)).resolves.toMatchObject({
      isSessionExpired: true,
    });
  });
});

describe('signing out', () => {
  it('pauses the timer, so that its rounds are not logged as done', async () => {
    await (await signIn(user)).timerStore.getState().startTimer(TIMER_PLAN);

    await app.userStore.getState().signOut();
    fakes.clock.advanceTime(3_600_000);

    const runtime = await signIn(await signInTestUser(server.apiUrl, user.email));
    expect(await listRecords(runtime, 'session')).toEqual([]);
  });
});

describe('the stored session', () => {
  it('restores the cached tier on a cold start with no network', async () => {
    await (await signIn(await createTestUser(server.apiUrl, { tier: 'pro' }))).close();
    fakes.network.controls.setState({ isOffline: true });

    app = startAppRuntime(fakes);

    await waitForState(app.userStore, (status) => status.runtime);
    expect(app.authStore.getState().session.user.tier).toBe('pro');
  });

  it('is renewed when it is over a day old', async () => {
    const runtime = await signIn(user);
    fakes.clock.advanceTime(25 * 3_600_000);

    await refreshAccount(runtime, app.authStore);

    expect(app.authStore.getState().session.issuedAtMs).toBeGreaterThan(Date.now());
  });

  it('is revoked at the next contact after signing out offline', async () => {
    await signIn(user);
    fakes.network.controls.setState({ isOffline: true });
    await app.userStore.getState().signOut();

    fakes.network.controls.setState({ isOffline: false });
    await sendRevocations(fakes);

    await expect(user.api.GET('/me')).rejects.toMatchObject({ status: 401 });
  });
});
