import type { StoreApi } from 'zustand/vanilla';
import { type Api, readBody } from '@/lib/api/client';
import type { PurchaseResult } from '@/types/services/account';
import type { AuthStatus } from './authStore';

export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'expired'
  | 'nothing_to_restore'
  | Exclude<PurchaseResult['status'], 'success'>;

/** Sends the store's receipt to the server, which alone decides the tier. */
export async function settlePurchase(
  api: Api,
  authStore: StoreApi<AuthStatus>,
  result: PurchaseResult,
  paidOutcome: 'purchased' | 'restored',
): Promise<PurchaseOutcome> {
  if (result.status !== 'success') return result.status;
  const { receipt } = result.entitlement;
  if (receipt === null) return 'nothing_to_restore';
  const account = await readBody(api.PUT('/subscription', { body: { receipt } }));
  await authStore.getState().saveAccount(account);
  return account.tier === 'free' ? 'expired' : paidOutcome;
}
