import type { StorePlatform } from '@/domain/billing/products';
import type { TrialPeriod } from '@/domain/billing/trialPeriod';

export interface Offer {
  readonly productId: string;
  /** Formatted by the store, in the user's currency. For the subscription, the price of each paid month. */
  readonly displayPrice: string;
  /** Null unless the store offers this user a free trial. */
  readonly trialPeriod: TrialPeriod | null;
}

/** The store's receipt. It grants nothing until the server has verified it. */
export interface StorePurchase {
  readonly productId: string;
  readonly purchaseToken: string;
  /** Whether the store knows that the purchase was delivered. */
  readonly isFinished: boolean;
}

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly purchase: StorePurchase }
  | { readonly status: 'pending' | 'cancelled' | 'already_owned' };

export type BillingErrorCode = 'store_unreachable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The device's app store. A failed call rejects with a BillingError. */
export interface Billing {
  readonly platform: StorePlatform;
  /** Omits the products that the store does not sell to this user. */
  getOffers(productIds: readonly string[]): Promise<Offer[]>;
  /** Opens the store's payment sheet. `accountToken` binds the purchase to one account. */
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  /** Like `currentEntitlements`, but asks the store first, which may prompt for credentials. */
  restore(): Promise<StorePurchase[]>;
  /** What the store account owns, and every unfinished purchase. */
  currentEntitlements(): Promise<StorePurchase[]>;
  /** Call only after the server has verified `purchase`. Until then, the store keeps reporting it as unfinished. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports a change made outside `purchase`, such as an approved pending payment. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
