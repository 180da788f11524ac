import type { Tier } from '@/types/account';
import type { ApiSchemas } from '@/types/records';
import { hasFeature, type PaidFeature } from '../account/tiers';

export type ScanUsage = ApiSchemas['ScanUsage'];

const SCAN_FEATURES: readonly PaidFeature[] = ['six_daily_scans', 'fifteen_daily_scans'];

/** The count can exceed the limit after a subscription expires. */
export function countScansLeft({ scanCount, scanLimit }: ScanUsage): number {
  return Math.max(0, scanLimit - scanCount);
}

/** Returns the feature that raises the limit of `tier`, or undefined for the top tier. */
export function findScanUpgrade(tier: Tier): PaidFeature | undefined {
  return SCAN_FEATURES.find((feature) => !hasFeature(tier, feature));
}
