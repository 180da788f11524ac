import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getText } from '@/i18n/getText';
import { type PurchaseOutcome, settlePurchase } from '@/lib/stores/purchases';
import type { Product, PurchaseResult } from '@/types/services/account';
import { useAppRuntime, useServices, useUserRuntime } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';

export interface PurchaseFeedback {
  outcome: PurchaseOutcome;
  message: string;
}

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}

export function usePurchases(onFeedback: (feedback: PurchaseFeedback) => void): {
  purchase: Action<[productId: string]>;
  restoration: Action<[]>;
} {
  const { authStore } = useAppRuntime();
  const { api, services } = useUserRuntime();

  async function reportResult(
    result: PurchaseResult,
    paidOutcome: 'purchased' | 'restored',
  ): Promise<void> {
    const outcome = await settlePurchase(api, authStore, result, paidOutcome);
    const tier = getText(`account.tiers.${authStore.getState().session?.user.tier ?? 'free'}`);
    onFeedback({ outcome, message: getText(`account.paywall.outcomes.${outcome}`, { tier }) });
  }

  return {
    purchase: useAction(
      async (productId: string) =>
        reportResult(await services.billing.purchase(productId), 'purchased'),
      (reason) =>
        onFeedback({
          outcome: 'failed',
          message: getText('account.paywall.unconfirmed', { reason }),
        }),
    ),
    restoration: useAction(
      async () => reportResult(await services.billing.restore(), 'restored'),
      (message) => onFeedback({ outcome: 'failed', message }),
    ),
  };
}
