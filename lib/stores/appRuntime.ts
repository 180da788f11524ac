import type { StoreApi } from 'zustand/vanilla';
import { logUnexpectedError } from '@/lib/api/errors';
import { logError } from '@/lib/logError';
import type { Services } from '@/types/services/services';
import { type AuthStatus, createAuthStore } from './authStore';
import { sendRevocations } from './revocations';
import { createThemeStore, type ThemeStatus } from './themeStore';
import { createToastStore, type ToastStatus } from './toastStore';
import { createUserStore, type UserStatus } from './userStore';

/** The stores that last as long as the process. */
export interface AppRuntime {
  services: Services;
  authStore: StoreApi<AuthStatus>;
  userStore: StoreApi<UserStatus>;
  themeStore: StoreApi<ThemeStatus>;
  toastStore: StoreApi<ToastStatus>;
}

/** Restores the stored session without the network, then listens for sign-in links. */
export function startAppRuntime(services: Services): AppRuntime {
  const authStore = createAuthStore(services);
  const userStore = createUserStore(services, authStore);
  const themeStore = createThemeStore(services.preferenceStorage);

  function handleLink(url: string): void {
    const linkToken = new URL(url).searchParams.get('linkToken');
    const { session, isRedeemingLink, redeemLink } = authStore.getState();
    if (linkToken && !session && !isRedeemingLink) void redeemLink(linkToken);
  }

  async function restoreState(): Promise<void> {
    await themeStore.getState().restorePreference().catch(logError);
    await authStore.getState().restoreSession().catch(logError);
    services.appHost.subscribeToLinks(handleLink);
    await sendRevocations(services);
  }

  restoreState().catch(logUnexpectedError);
  services.network.subscribeToConnectivity((isConnected) => {
    if (isConnected) sendRevocations(services).catch(logUnexpectedError);
  });
  return { services, authStore, userStore, themeStore, toastStore: createToastStore() };
}
