import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { getEntitlementCollection } from '@/functions/src/entitlements/entitlementDocuments';

import { getBillingAccountCollection, getPurchaseCollection } from './billingDocuments';

/**
 * Deletes the purchase records, account token and entitlements of `userId`, redeemed codes included, so that
 * another account can restore the purchases. Write `deletedUsers/{userId}` first: it stops a store notification
 * from writing them again. A call that was interrupted can be repeated.
 */
export async function releaseUserPurchases({ firestore }: ServerDependencies, userId: string): Promise<void> {
  const purchases = await getPurchaseCollection(firestore).where('userId', '==', userId).select().get();
  const entitlements = await getEntitlementCollection(firestore, userId).select().get();

  const batch = firestore.batch();
  batch.delete(getBillingAccountCollection(firestore).doc(userId));
  for (const { ref } of [...purchases.docs, ...entitlements.docs]) batch.delete(ref);
  await batch.commit();
}
