import type { StorePlatform } from '@/domain/billing/products';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

export const STORE_REQUEST_TIMEOUT_MS = 10_000;

export interface PurchaseReference {
  /** Identifies the purchase in its store, across renewals. */
  readonly purchaseKey: string;
  readonly productId: string;
}

export interface PurchaseNotification {
  readonly purchaseKey: string;
  /** Null if the notification does not name the product. */
  readonly productId: string | null;
}

/** `ended` covers expiry, refund, revocation and a pause. */
export type PurchaseStatus = 'pending' | 'active' | 'cancelled' | 'grace_period' | 'on_hold' | 'ended';

/** What the store's server reports about a purchase now. */
export interface PurchaseState {
  readonly status: PurchaseStatus;
  /** Null if the store reports none, as for a pending payment. */
  readonly purchasedAt: number | null;
  /** Null for a permanent purchase, and for one that ended at a time that the store does not report. */
  readonly endsAt: number | null;
  readonly isTrial: boolean;
  /** A sandbox or license tester's purchase, for which nobody paid. */
  readonly isTest: boolean;
  /** The value from `preparePurchase`. Null for a purchase made outside the app. */
  readonly accountToken: string | null;
  /** The earlier subscription that this one continues. */
  readonly replacedPurchaseKey?: string;
  /** Present while the store waits for an acknowledgement, without which it refunds the purchase. */
  readonly acknowledgePurchase?: () => Promise<void>;
}

/**
 * One store's server API. A method resolves to null if its argument is not a genuine purchase of this app,
 * and rejects if the store gave no answer, so that the caller can retry.
 */
export interface StoreGateway {
  parsePurchaseToken(productId: string, purchaseToken: string): Promise<PurchaseReference | null>;
  parseNotification(payload: unknown): Promise<PurchaseNotification | null>;
  fetchPurchaseState(reference: PurchaseReference): Promise<PurchaseState | null>;
}

export interface BillingDependencies extends ServerDependencies {
  readonly loadStoreGateway: (platform: StorePlatform) => Promise<StoreGateway>;
}
