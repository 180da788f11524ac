import type { Account, PaidTier, Tier } from '@/types/account';

export const TIERS: readonly Tier[] = ['free', 'pro', 'undisputed'];

/** The lowest tier that has each paid feature. Every other feature is free. */
export const TIER_BY_FEATURE = {
  live_zones: 'pro',
  session_analysis: 'pro',
  templates: 'pro',
  circuits: 'pro',
  interval_roadwork: 'pro',
  cut_plan: 'pro',
  camp_phases: 'pro',
  camp_comparison: 'pro',
  trends: 'pro',
  no_ads: 'pro',
  six_daily_scans: 'pro',
  fifteen_daily_scans: 'undisputed',
  spoken_day: 'undisputed',
} as const satisfies Record<string, PaidTier>;

export type PaidFeature = keyof typeof TIER_BY_FEATURE;

/** `read_only` means that an expired subscription had the feature. */
export type FeatureAccess = 'allowed' | 'read_only' | 'locked';

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);
}

export function hasFeature(tier: Tier, feature: PaidFeature): boolean {
  return includesTier(tier, TIER_BY_FEATURE[feature]);
}

/** For display. The server enforces the limit. */
export function getDailyScanLimit(tier: Tier): number {
  if (hasFeature(tier, 'fifteen_daily_scans')) return 15;
  return hasFeature(tier, 'six_daily_scans') ? 6 : 3;
}

/** With `createdAt`, data from after the expiry is locked instead of read-only. */
export function getFeatureAccess(
  account: Pick<Account, 'tier' | 'subscription'>,
  feature: PaidFeature,
  createdAt?: string,
): FeatureAccess {
  if (hasFeature(account.tier, feature)) return 'allowed';
  const { subscription } = account;
  if (!subscription || !hasFeature(subscription.product, feature)) return 'locked';
  const isAfterExpiry =
    createdAt !== undefined && Date.parse(createdAt) > Date.parse(subscription.expiresAt);
  return isAfterExpiry ? 'locked' : 'read_only';
}
