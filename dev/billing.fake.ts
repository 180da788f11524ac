import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PaidTier } from '@/types/account';
import type { Billing, Entitlement, Product } from '@/types/services/account';
import type { Clock } from '@/types/services/core';

export const BILLING_OUTCOMES = ['success', 'cancel', 'failure', 'expired', 'unavailable'] as const;

const DAY_MS = 86_400_000;
const PRODUCTS: Product[] = [
  { id: 'pro_monthly', tier: 'pro', priceLabel: '£4.99' },
  { id: 'undisputed_monthly', tier: 'undisputed', priceLabel: '£8.99' },
];

interface BillingControls {
  outcome: (typeof BILLING_OUTCOMES)[number];
  purchasedTier: PaidTier | null;
  responseDelayMs: number;
}

export interface FakeBilling extends Billing {
  controls: StoreApi<BillingControls>;
}

/** Its receipts are those that the dev server's fake verifier accepts. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const controls = createStore<BillingControls>(() => ({
    outcome: 'success',
    purchasedTier: null,
    responseDelayMs: 500,
  }));

  function getEntitlement(): Entitlement {
    const { purchasedTier, outcome } = controls.getState();
    if (!purchasedTier) return { tier: 'free', expiresAt: null, receipt: null };
    const isExpired = outcome === 'expired';
    return {
      tier: isExpired ? 'free' : purchasedTier,
      expiresAt: new Date(clock.now() + (isExpired ? -1 : 30) * DAY_MS).toISOString(),
      receipt: `fake/${purchasedTier}/${isExpired ? 'expired' : 'active'}`,
    };
  }

  return {
    controls,
    getProducts: async () => (controls.getState().outcome === 'unavailable' ? [] : PRODUCTS),
    currentEntitlement: async () => getEntitlement(),
    async purchase(productId) {
      await new Promise((resolve) => setTimeout(resolve, controls.getState().responseDelayMs));
      const { outcome } = controls.getState();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product || outcome === 'unavailable') return { status: 'unavailable' };
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'failure') return { status: 'failed' };
      controls.setState({ purchasedTier: product.tier });
      return { status: 'success', entitlement: getEntitlement() };
    },
    async restore() {
      const { outcome } = controls.getState();
      if (outcome === 'unavailable') return { status: 'unavailable' };
      return outcome === 'failure'
        ? { status: 'failed' }
        : { status: 'success', entitlement: getEntitlement() };
    },
  };
}
