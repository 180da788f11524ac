import { createContext, useContext } from 'react';
import { type FeatureAccess, getFeatureAccess, type PaidFeature } from '@/lib/domain/account/tiers';
import type { Account } from '@/types/account';
import { useAppNavigation } from '../ui/useAppNavigation';

export const AccountContext = createContext<Account | null>(null);

/** Returns the account as cached on this device. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

export function useFeatureAccess(feature: PaidFeature, createdAt?: string): FeatureAccess {
  return getFeatureAccess(useAccount(), feature, createdAt);
}

/** Returns a function that runs `action` when the tier has `feature`, and opens the paywall otherwise. */
export function useFeatureGuard(feature: PaidFeature): (action: () => unknown) => void {
  const access = useFeatureAccess(feature);
  const navigation = useAppNavigation();
  return (action) => {
    if (access === 'allowed') action();
    else navigation.navigate('Paywall', { feature });
  };
}
