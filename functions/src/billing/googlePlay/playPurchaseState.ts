import { z } from 'zod';

import type { PurchaseState, PurchaseStatus } from '@/functions/src/billing/storeGateway';

const SUBSCRIPTION_STATUSES: Partial<Record<string, PurchaseStatus>> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'ended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
};

/** Indexed by `ProductPurchase.purchaseState`. */
const PRODUCT_STATUSES = ['active', 'ended', 'pending'] as const;
const TEST_PURCHASE_TYPE = 0;
const ACKNOWLEDGED_PRODUCT_STATE = 1;

const timeSchema = z.iso.datetime({ offset: true }).transform((time) => Date.parse(time));
const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: timeSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  /** Identifies the user of a resubscription made in the Play Store, until it is acknowledged. */
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timeSchema.optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

const productPurchaseSchema = accountIdentifiersSchema.extend({
  productId: z.string().optional(),
  purchaseState: z.literal([0, 1, 2]),
  acknowledgementState: z.int().optional(),
  purchaseTimeMillis: z.coerce.number().optional(),
  purchaseType: z.int().optional(),
});

export interface PlayPurchase {
  readonly state: PurchaseState;
  readonly isAcknowledged: boolean;
}

/** Returns null for another product, and for a pending payment that was cancelled. */
export function parseSubscriptionPurchase(body: unknown, productId: string): PlayPurchase | null {
  const purchase = subscriptionPurchaseSchema.parse(body);
  const lineItem = purchase.lineItems.find((item) => item.productId === productId);
  const status = SUBSCRIPTION_STATUSES[purchase.subscriptionState];
  if (!lineItem || !status) return null;
  if (lineItem.expiryTime === undefined && status !== 'pending' && status !== 'ended') {
    throw new Error(`A subscription in ${purchase.subscriptionState} has no expiryTime`);
  }

  const { expiredExternalAccountIdentifiers, expiredPurchaseToken } = purchase.outOfAppPurchaseContext ?? {};
  const accountIdentifiers = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
  return {
    isAcknowledged: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    state: {
      status,
      purchasedAt: purchase.startTime ?? null,
      endsAt: lineItem.expiryTime ?? null,
      isTrial: lineItem.offerPhase?.freeTrial !== undefined,
      isTest: purchase.testPurchase !== undefined,
      accountToken: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
      replacedPurchaseKey: purchase.linkedPurchaseToken ?? expiredPurchaseToken,
    },
  };
}

/** Returns null for another product. */
export function parseProductPurchase(body: unknown, productId: string): PlayPurchase | null {
  const purchase = productPurchaseSchema.parse(body);
  if (purchase.productId !== undefined && purchase.productId !== productId) return null;
  return {
    isAcknowledged: purchase.acknowledgementState === ACKNOWLEDGED_PRODUCT_STATE,
    state: {
      status: PRODUCT_STATUSES[purchase.purchaseState],
      purchasedAt: purchase.purchaseTimeMillis ?? null,
      endsAt: null,
      isTrial: false,
      isTest: purchase.purchaseType === TEST_PURCHASE_TYPE,
      accountToken: purchase.obfuscatedExternalAccountId ?? null,
    },
  };
}
