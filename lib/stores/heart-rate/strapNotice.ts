import type { StoreApi } from 'zustand/vanilla';
import { getText } from '@/i18n/getText';
import { STRAP_IDLE_TIMEOUT_MS } from '@/lib/domain/heart-rate/strapTiming';
import { logError } from '@/lib/logError';
import type { UserContext } from '../userContext';
import type { StrapStatus } from './strapStore';

/** Keeps the app running in the background while the strap is connected, and for STRAP_IDLE_TIMEOUT_MS after a drop-out. */
export function startStrapNotice(
  { services: { lockScreen }, addCleanup }: UserContext,
  strapStore: StoreApi<StrapStatus>,
): void {
  let shownState: 'connected' | 'connecting' | null = null;
  let hideTimeout: ReturnType<typeof setTimeout> | undefined;

  function setNotice(state: typeof shownState): void {
    if (state === shownState) return;
    shownState = state;
    clearTimeout(hideTimeout);
    if (state === 'connecting')
      hideTimeout = setTimeout(() => setNotice(null), STRAP_IDLE_TIMEOUT_MS);
    const notice = state && {
      title: getText(`timer.strap.states.${state}`),
      detail: getText('timer.strap.backgroundNotice'),
    };
    lockScreen.setStrapNotice(notice).catch(logError);
  }

  function updateNotice({ connectionState }: StrapStatus): void {
    if (connectionState === 'connected') setNotice('connected');
    else setNotice(connectionState === 'connecting' && shownState ? 'connecting' : null);
  }

  updateNotice(strapStore.getState());
  addCleanup(() => setNotice(null));
  addCleanup(strapStore.subscribe(updateNotice));
}
