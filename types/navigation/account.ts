import type { PaidFeature } from '@/lib/domain/account/tiers';

export type AccountParamList = {
  Settings: undefined;
  ProfileForm: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Paywall: { feature?: PaidFeature } | undefined;
};
