import { z } from 'zod';

/** The id of the monthly subscription in both stores. Every other product is a course's `productId`. */
export const MONTHLY_PRODUCT_ID = 'premium_monthly';

export const storePlatformSchema = z.enum(['ios', 'android']);

export type StorePlatform = z.infer<typeof storePlatformSchema>;

export function isSubscriptionProduct(productId: string): boolean {
  return productId === MONTHLY_PRODUCT_ID;
}
