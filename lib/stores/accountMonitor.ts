import type { StoreApi } from 'zustand/vanilla';
import { readBody } from '@/lib/api/client';
import { logUnexpectedError } from '@/lib/api/errors';
import { logError } from '@/lib/logError';
import type { AuthStatus } from './authStore';
import type { UserContext } from './userContext';

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60_000;

/** Updates the cached tier, renews a token that is over a day old, and reports a renewed purchase. */
export async function refreshAccount(
  { api, services }: UserContext,
  authStore: StoreApi<AuthStatus>,
): Promise<void> {
  const { session, saveSession, saveAccount } = authStore.getState();
  if (!session) return;
  if (Math.abs(services.clock.now() - session.issuedAtMs) > TOKEN_RENEWAL_AGE_MS) {
    const renewed = await readBody(api.POST('/auth/refresh'));
    if (authStore.getState().session?.sessionToken === session.sessionToken)
      await saveSession(renewed);
  }
  const account = await readBody(api.GET('/me'));
  await saveAccount(account);

  const { tier, receipt } = await services.billing.currentEntitlement();
  const wasRenewedInStore = account.subscription?.status === 'expired' && tier !== 'free';
  if (wasRenewedInStore && receipt)
    await saveAccount(await readBody(api.PUT('/subscription', { body: { receipt } })));
}

/** Refreshes the account on foreground, and signs out after a 401 once no activity is being recorded. */
export function monitorAccount(context: UserContext, authStore: StoreApi<AuthStatus>): void {
  const { activityStore, addCleanup, services } = context;

  function clearExpiredSession(): void {
    const { session, isSessionExpired, clearSession } = authStore.getState();
    if (session && isSessionExpired && activityStore.getState().activity === null)
      clearSession().catch(logError);
  }

  addCleanup(authStore.subscribe(clearExpiredSession));
  addCleanup(activityStore.subscribe(clearExpiredSession));
  addCleanup(
    services.appHost.subscribeToVisibility((isForeground) => {
      if (isForeground) refreshAccount(context, authStore).catch(logUnexpectedError);
    }),
  );
  refreshAccount(context, authStore).catch(logUnexpectedError);
}
