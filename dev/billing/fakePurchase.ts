import { z } from 'zod';

/** A purchase in the fake store. Its token is its JSON, which is how the fake server side learns its state. */
export const fakePurchaseSchema = z.object({
  purchaseKey: z.string().regex(/^fake-[\w.-]+$/),
  productId: z.string(),
  accountToken: z.string().nullable(),
  status: z.enum(['pending', 'active', 'cancelled', 'grace_period', 'on_hold', 'ended']),
  purchasedAt: z.int(),
  endsAt: z.int().nullable(),
  isTrial: z.boolean(),
});

export type FakePurchase = Readonly<z.infer<typeof fakePurchaseSchema>>;

export function encodeFakeToken(purchase: FakePurchase): string {
  return JSON.stringify(fakePurchaseSchema.parse(purchase));
}

export function decodeFakeToken(purchaseToken: string): FakePurchase | null {
  try {
    return fakePurchaseSchema.parse(JSON.parse(purchaseToken));
  } catch {
    return null;
  }
}
