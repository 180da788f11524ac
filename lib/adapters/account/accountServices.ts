import type { AccountServices, Billing } from '@/types/services/account';
import { createPlatformSignIn } from './platformSignIn';

/** The app has no store billing. An operator grants subscriptions on the server. */
const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  currentEntitlement: async () => ({ tier: 'free', expiresAt: null, receipt: null }),
};

export function createAccountServices(): AccountServices {
  return { billing: unavailableBilling, platformSignIn: createPlatformSignIn() };
}
