import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { isProductOwned } from '@/domain/billing/accessStatus';
import type { preparePurchaseContract } from '@/domain/billing/purchaseContracts';
import type { ResponseOf } from '@/domain/callable';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { readApplicableEntitlements } from '@/functions/src/entitlements/entitlementDocuments';

import { getBillingAccountCollection } from './billingDocuments';
import { findProduct } from './findProduct';

function getOrCreateAccountToken(firestore: Firestore, userId: string): Promise<string> {
  const accountDocument = getBillingAccountCollection(firestore).doc(userId);
  return runUserTransaction(firestore, userId, async (transaction) => {
    const account = (await transaction.get(accountDocument)).data();
    if (account) return account.accountToken;
    const accountToken = randomUUID();
    transaction.create(accountDocument, { accountToken });
    return accountToken;
  });
}

export async function preparePurchase(
  { firestore, getTime }: ServerDependencies,
  productId: string,
  userId: string,
): Promise<ResponseOf<typeof preparePurchaseContract>> {
  const product = await findProduct(firestore, productId);
  if (!product?.isOnSale) return { status: 'unavailable' };
  const entitlements = await readApplicableEntitlements(firestore, userId, product.courseId);
  // Neither store knows what the account bought in the other.
  if (isProductOwned({ entitlements, now: getTime() }, product.courseId)) return { status: 'already_owned' };
  return { status: 'ready', accountToken: await getOrCreateAccountToken(firestore, userId) };
}
