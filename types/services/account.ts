import type { ComponentType } from 'react';
import type { PaidTier, PlatformCredential, Tier } from '../account';

export interface PlatformSignIn {
  /** The platform's own branded button. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null when the user cancels. `name` is set only when the platform reveals it. */
  requestCredential(): Promise<{ credential: PlatformCredential; name: string | null } | null>;
}

export interface Product {
  id: string;
  tier: PaidTier;
  /** The monthly price, formatted by the store. */
  priceLabel: string;
}

export interface Entitlement {
  tier: Tier;
  expiresAt: string | null;
  /** The proof that the server verifies. Null when the user has bought nothing. */
  receipt: string | null;
}

export type PurchaseResult =
  | { status: 'success'; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed' | 'unavailable' };

export interface Billing {
  /** Resolves to an empty list when purchases are not available. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  currentEntitlement(): Promise<Entitlement>;
}

export interface AccountServices {
  billing: Billing;
  platformSignIn: PlatformSignIn;
}
