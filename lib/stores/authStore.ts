import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, readBody } from '@/lib/api/client';
import type { Account, AuthSession } from '@/types/account';
import type { Services } from '@/types/services/services';

export const AUTH_STORAGE_KEY = 'roundbook.authSession';

export interface StoredAuthSession extends AuthSession {
  issuedAtMs: number;
  /** The name from platform sign-in, which first run offers. */
  suggestedName?: string | null;
  /** `DELETE /me` was sent and its outcome is unknown. A 401 then means that it succeeded. */
  isDeletionPending?: boolean;
}

export interface AuthStatus {
  isRestored: boolean;
  session: StoredAuthSession | null;
  /** The server answered 401. The session is cleared once no activity is being recorded. */
  isSessionExpired: boolean;
  isRedeemingLink: boolean;
  /** Why the last opened link was refused, or null. */
  linkError: unknown;
  restoreSession(): Promise<void>;
  requestLink(email: string): Promise<void>;
  redeemLink(linkToken: string): Promise<void>;
  redeemCode(email: string, verificationCode: string): Promise<void>;
  signInWithPlatform(): Promise<void>;
  saveSession(session: AuthSession, suggestedName?: string | null): Promise<void>;
  /** Caches `account`, unless another user has signed in since it was requested. */
  saveAccount(account: Account): Promise<void>;
  setDeletionPending(isDeletionPending: boolean): Promise<void>;
  clearSession(): Promise<void>;
}

export function createAuthStore({
  apiUrl,
  network,
  tokenStorage,
  platformSignIn,
  clock,
}: Services): StoreApi<AuthStatus> {
  const api = createApi({ apiUrl, network, getSessionToken: () => null });
  // Apple reveals the name only once, so it must outlive a failed request.
  let platformName: string | null = null;

  const store = createStore<AuthStatus>((set, get) => ({
    isRestored: false,
    session: null,
    isSessionExpired: false,
    isRedeemingLink: false,
    linkError: null,
    async restoreSession() {
      try {
        set({ session: JSON.parse((await tokenStorage.getItem(AUTH_STORAGE_KEY)) ?? 'null') });
      } finally {
        set({ isRestored: true });
      }
    },
    async requestLink(email) {
      set({ linkError: null });
      await api.POST('/auth/link', { body: { email } });
    },
    async redeemLink(linkToken) {
      set({ isRedeemingLink: true, linkError: null });
      try {
        await get().saveSession(await readBody(api.POST('/auth/verify', { body: { linkToken } })));
      } catch (linkError) {
        set({ linkError });
      } finally {
        set({ isRedeemingLink: false });
      }
    },
    async redeemCode(email, verificationCode) {
      await get().saveSession(
        await readBody(api.POST('/auth/verify', { body: { email, verificationCode } })),
      );
    },
    async signInWithPlatform() {
      const result = await platformSignIn.requestCredential();
      if (!result) return;
      platformName = result.name ?? platformName;
      await get().saveSession(
        await readBody(api.POST('/auth/platform', { body: result.credential })),
        platformName,
      );
      platformName = null;
    },
    async saveSession(authSession, suggestedName) {
      const session = { ...authSession, suggestedName, issuedAtMs: clock.now() };
      await tokenStorage.setItem(AUTH_STORAGE_KEY, JSON.stringify(session));
      set({ session, isSessionExpired: false, linkError: null });
    },
    async saveAccount(user) {
      if (get().session?.user.id === user.id)
        await updateSession({ user, isDeletionPending: false });
    },
    setDeletionPending: (isDeletionPending) => updateSession({ isDeletionPending }),
    async clearSession() {
      await tokenStorage.removeItem(AUTH_STORAGE_KEY);
      set({ session: null });
    },
  }));

  async function updateSession(fields: Partial<StoredAuthSession>): Promise<void> {
    const current = store.getState().session;
    if (!current) return;
    const session = { ...current, ...fields };
    store.setState({ session });
    await tokenStorage.setItem(AUTH_STORAGE_KEY, JSON.stringify(session));
  }

  return store;
}
