import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Api, createApi } from '@/lib/api/client';
import { hasErrorCode, logUnexpectedError } from '@/lib/api/errors';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { getDatabaseFileName } from '@/lib/db/openDatabase';
import { logError } from '@/lib/logError';
import type { Services } from '@/types/services/services';
import { monitorAccount } from './accountMonitor';
import type { AuthStatus } from './authStore';
import { queueRevocation, sendRevocations } from './revocations';
import { openUserRuntime, type UserRuntime } from './userRuntime';

export interface UserStatus {
  /** Null while signed out, and while the database opens. */
  runtime: UserRuntime | null;
  hasOpenFailed: boolean;
  /** Opens the runtime of the signed-in user, after closing any other. */
  updateRuntime(): Promise<void>;
  /** Keeps the user's database, with any pending writes, and pauses a timer or run. */
  signOut(): Promise<void>;
  /** Erases the account on the server, then the user's database. */
  deleteAccount(): Promise<void>;
}

export function createUserStore(
  services: Services,
  authStore: StoreApi<AuthStatus>,
): StoreApi<UserStatus> {
  const enqueueTask = createTaskQueue();
  const deletedUserIds = new Set<string>();
  const store = createStore<UserStatus>((_set, get) => ({
    runtime: null,
    hasOpenFailed: false,
    updateRuntime: () => enqueueTask(replaceRuntime),
    async signOut() {
      const { runtime } = get();
      await runtime?.timerStore.getState().pauseTimer().catch(logError);
      await runtime?.recordingStore.getState().pauseRecording().catch(logError);
      const { session, clearSession } = authStore.getState();
      if (session) await queueRevocation(services, session.sessionToken);
      await clearSession();
      sendRevocations(services).catch(logUnexpectedError);
    },
    async deleteAccount() {
      const { runtime } = get();
      if (!runtime) return;
      await requestAccountDeletion(runtime.api, authStore);
      await eraseLocalAccount(runtime.userId);
    },
  }));

  async function eraseLocalAccount(userId: string): Promise<void> {
    deletedUserIds.add(userId);
    await authStore.getState().clearSession();
    await store.getState().updateRuntime();
  }

  async function replaceRuntime(): Promise<void> {
    const userId = authStore.getState().session?.user.id;
    const previous = store.getState().runtime;
    if (previous?.userId === userId) return;
    store.setState({ runtime: null, hasOpenFailed: false });
    if (previous) await closeRuntime(previous).catch(logError);
    if (userId === undefined) return;
    try {
      store.setState({ runtime: await startRuntime(userId) });
    } catch (error) {
      logError(error);
      store.setState({ hasOpenFailed: true });
    }
  }

  async function closeRuntime({ userId, close }: UserRuntime): Promise<void> {
    await close();
    if (deletedUserIds.delete(userId))
      await services.databaseFiles.deleteDatabase(getDatabaseFileName(userId));
  }

  async function startRuntime(userId: string): Promise<UserRuntime> {
    const api = createApi({
      apiUrl: services.apiUrl,
      network: services.network,
      // A request that outlives its user must not carry the next user's token.
      getSessionToken() {
        const { session } = authStore.getState();
        return session?.user.id === userId ? session.sessionToken : null;
      },
      onUnauthorized() {
        if (authStore.getState().session?.isDeletionPending)
          eraseLocalAccount(userId).catch(logError);
        else authStore.setState({ isSessionExpired: true });
      },
    });
    const runtime = await openUserRuntime(userId, services, api);
    monitorAccount(runtime, authStore);
    void runtime.syncStore.getState().requestSync();
    return runtime;
  }

  authStore.subscribe((current, previous) => {
    if (current.session?.user.id !== previous.session?.user.id)
      void store.getState().updateRuntime();
  });
  return store;
}

async function requestAccountDeletion(api: Api, authStore: StoreApi<AuthStatus>): Promise<void> {
  const { session, setDeletionPending } = authStore.getState();
  if (!session?.isDeletionPending) {
    // Without this check, the 401 of an expired session would pass for a completed deletion.
    await api.GET('/me');
    await setDeletionPending(true);
  }
  try {
    await api.DELETE('/me');
  } catch (error) {
    if (hasErrorCode(error, 'gym_owner')) await setDeletionPending(false);
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
}
