import type { UserDatabase } from '@/data/userDatabase';
import { createAccessContext } from '@/domain/access';
import { type VerificationResult, verifyPurchaseContract } from '@/domain/billing/purchaseContracts';
import { isEntitlementActive } from '@/domain/entitlement';
import type { StorePurchase } from '@/services/billing';
import type { Services } from '@/services/services';

export interface PurchaseDependencies {
  readonly services: Pick<Services, 'backend' | 'billing' | 'clock'>;
  readonly database: UserDatabase;
  readonly disposeSignal: AbortSignal;
}

/** `unconfirmed` means that the server did not answer, and `ended` that the purchase expired or was refunded. */
export type DeliveryOutcome = 'granted' | 'unconfirmed' | 'pending' | 'other_account' | 'invalid' | 'ended';

/** Resolves to null if the server gave no answer. The store then keeps the purchase unfinished, for a retry. */
async function verifyAndFinish(
  { services: { backend, billing }, disposeSignal }: PurchaseDependencies,
  purchase: StorePurchase,
): Promise<VerificationResult | null> {
  // After sign-out, the request would carry the next user's ID token.
  if (disposeSignal.aborted) return null;
  const { productId, purchaseToken } = purchase;
  let result: VerificationResult | null = null;
  try {
    result = await backend.callFunction(verifyPurchaseContract, {
      platform: billing.platform,
      productId,
      purchaseToken,
    });
    if (result.status === 'verified') await billing.finishPurchase(purchase);
  } catch (error) {
    console.warn(`The purchase of "${productId}" stays unfinished`, error);
  }
  return result;
}

/** Has the server verify each purchase, pulls the entitlements, and resolves to one outcome for each purchase. */
export async function deliverPurchases(
  dependencies: PurchaseDependencies,
  purchases: readonly StorePurchase[],
): Promise<DeliveryOutcome[]> {
  const { database, services } = dependencies;
  const results: (VerificationResult | null)[] = [];
  for (const purchase of purchases) results.push(await verifyAndFinish(dependencies, purchase));

  const { status: syncStatus } = await database.sync();
  const { now } = createAccessContext(database.getSnapshot(), services.clock.getTime());
  return results.map((result) => {
    if (!result) return 'unconfirmed';
    if (result.status === 'pending') return 'pending';
    if (result.status === 'invalid') return result.reason ?? 'invalid';
    if (syncStatus !== 'synced') return 'unconfirmed';
    return isEntitlementActive(result.entitlement, now) ? 'granted' : 'ended';
  });
}
