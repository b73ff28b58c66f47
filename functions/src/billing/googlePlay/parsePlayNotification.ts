import { z } from 'zod';

import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import type { PurchaseNotification } from '@/functions/src/billing/storeGateway';

const purchaseTokenSchema = z.object({ purchaseToken: z.string() });

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseTokenSchema.optional(),
  oneTimeProductNotification: purchaseTokenSchema.extend({ sku: z.string() }).optional(),
  voidedPurchaseNotification: purchaseTokenSchema.optional(),
});

/** Returns null for another app's notification, and for one that names no purchase, such as a test. */
export function parsePlayNotification(payload: unknown, packageName: string): PurchaseNotification | null {
  const notification = developerNotificationSchema.safeParse(payload).data;
  if (notification?.packageName !== packageName) return null;

  const { subscriptionNotification, oneTimeProductNotification, voidedPurchaseNotification } = notification;
  if (subscriptionNotification) {
    return { purchaseKey: subscriptionNotification.purchaseToken, productId: MONTHLY_PRODUCT_ID };
  }
  if (oneTimeProductNotification) {
    return {
      purchaseKey: oneTimeProductNotification.purchaseToken,
      productId: oneTimeProductNotification.sku,
    };
  }
  if (voidedPurchaseNotification) {
    return { purchaseKey: voidedPurchaseNotification.purchaseToken, productId: null };
  }
  return null;
}
