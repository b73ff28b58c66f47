import { z } from 'zod';

import type { CallableContract, ResponseOf } from '@/domain/callable';
import { entitlementSchema } from '@/domain/entitlement';
import { idSchema } from '@/domain/ids';

import { storePlatformSchema } from './products';

/** An App Store transaction with its three certificates has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

/** Runs before the store's payment sheet, so that nobody pays for what the server would not grant. */
export const preparePurchaseContract = {
  name: 'preparePurchase',
  requestSchema: z.object({ productId: idSchema }),
  responseSchema: z.discriminatedUnion('status', [
    z.object({ status: z.literal('ready'), accountToken: z.uuid() }),
    z.object({ status: z.enum(['already_owned', 'unavailable']) }),
  ]),
} satisfies CallableContract;

export const verifyPurchaseContract = {
  name: 'verifyPurchase',
  requestSchema: z.object({
    platform: storePlatformSchema,
    productId: idSchema,
    /** Google Play's purchase token, or the App Store's signed transaction. */
    purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
  }),
  responseSchema: z.discriminatedUnion('status', [
    // A genuine purchase that has expired or was refunded is verified too; its entitlement is not active.
    z.object({ status: z.literal('verified'), entitlement: entitlementSchema }),
    z.object({ status: z.literal('pending') }),
    z.object({ status: z.literal('invalid'), reason: z.literal('other_account').optional() }),
  ]),
} satisfies CallableContract;

export type VerificationResult = ResponseOf<typeof verifyPurchaseContract>;

/** Makes up for a late or lost store notification, from a device of either platform. */
export const refreshSubscriptionsContract = {
  name: 'refreshSubscriptions',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
} satisfies CallableContract;
