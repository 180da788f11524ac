import { refreshAccount } from '@/lib/stores/accountMonitor';
import { startAppRuntime } from '@/lib/stores/appRuntime';
import { createTestFakes } from '../../helpers/testFakes';
import { waitForState } from '../../helpers/testRuntime';
import { setUpTestServer } from '../../helpers/testServer';
import { signInTestUser } from '../../helpers/testUser';

const server = setUpTestServer();
let fakes, app, user, sendDeletion;

beforeEach(async () => {
  sendDeletion = fetch;
  fakes = createTestFakes({
    apiUrl: server.apiUrl,
    fetch: (url, init) => (init.method === 'DELETE' ? sendDeletion : fetch)(url, init),
  });
  app = startAppRuntime(fakes);
  user = await signInTestUser(server.apiUrl);
  await app.authStore.getState().saveSession(user.session);
  const { runtime } = await waitForState(app.userStore, (status) => status.runtime);
  await runtime.syncStore.getState().requestSync();
  // The account refresh at start-up replaces the cached user.
  await waitForState(app.authStore, (status) => status.session?.user !== user.session.user);
});
afterEach(() => app.userStore.getState().runtime?.close());

const deleteAccount = () => app.userStore.getState().deleteAccount();
const dropRequest = () => Promise.reject(new TypeError('connection reset'));
const dropResponse = (url, init) => fetch(url, init).then(dropRequest);
const revokeSession = () => user.api.DELETE('/auth/session');

/** Provokes the 401, and returns the number of database files after the sign-out. */
async function countFilesAfterSignOut() {
  await app.userStore.getState().runtime?.syncStore.getState().requestSync();
  await waitForState(app.authStore, (status) => status.isRestored && !status.session);
  await app.userStore.getState().updateRuntime();
  return fakes.databaseFiles.listFileNames().length;
}

describe('account deletion erases the database file', () => {
  it('when the server confirms', async () => {
    await deleteAccount();

    expect(fakes.databaseFiles.listFileNames()).toEqual([]);
  });

  it('at the next launch after a lost response', async () => {
    sendDeletion = dropResponse;
    await expect(deleteAccount()).rejects.toThrow('request failed');
    await app.userStore.getState().runtime.close();

    app = startAppRuntime(fakes);

    expect(await countFilesAfterSignOut()).toBe(0);
  });

  it('on a retry after a lost response', async () => {
    sendDeletion = dropResponse;
    await expect(deleteAccount()).rejects.toThrow('request failed');
    sendDeletion = fetch;

    await deleteAccount();

    expect(fakes.databaseFiles.listFileNames()).toEqual([]);
  });
});

describe('a 401 keeps the database file', () => {
  it('when the session expired before the deletion', async () => {
    await revokeSession();

    await expect(deleteAccount()).rejects.toMatchObject({ status: 401 });

    expect(await countFilesAfterSignOut()).toBe(1);
  });

  it('after the server refused the deletion', async () => {
    await user.api.POST('/gyms', { body: { name: 'Lock Lane', timeZone: 'Europe/London' } });
    await expect(deleteAccount()).rejects.toMatchObject({ errorCode: 'gym_owner' });

    await revokeSession();

    expect(await countFilesAfterSignOut()).toBe(1);
  });

  it('after the account outlived a lost request', async () => {
    sendDeletion = dropRequest;
    await expect(deleteAccount()).rejects.toThrow('request failed');
    await refreshAccount(app.userStore.getState().runtime, app.authStore);

    await revokeSession();

    expect(await countFilesAfterSignOut()).toBe(1);
  });
});
