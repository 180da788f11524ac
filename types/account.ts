import type { ApiSchemas } from './records';

export type Account = ApiSchemas['Account'];
export type AuthSession = ApiSchemas['AuthSession'];
export type PlatformCredential = ApiSchemas['PlatformCredential'];
export type Tier = Account['tier'];
export type PaidTier = Exclude<Tier, 'free'>;
