import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import type { StorePlatform } from '@/domain/billing/products';
import type { VerificationResult } from '@/domain/billing/purchaseContracts';
import { isAccountDeleted } from '@/functions/src/common/accountMarkers';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { getEntitlementCollection } from '@/functions/src/entitlements/entitlementDocuments';

import { getBillingAccountCollection, getPurchaseDocument } from './billingDocuments';
import { createPurchaseEntitlement } from './createPurchaseEntitlement';
import { findProduct } from './findProduct';
import type { PurchaseReference, PurchaseState } from './storeGateway';

export interface FetchedPurchase extends PurchaseReference, PurchaseState {
  readonly platform: StorePlatform;
  /** When the request to the store began. */
  readonly fetchedAt: number;
}

async function findBuyerId(
  firestore: Firestore,
  transaction: Transaction,
  accountToken: string | null,
): Promise<string | undefined> {
  if (accountToken === null) return undefined;
  const query = getBillingAccountCollection(firestore).where(
    'accountToken',
    '==',
    accountToken.toLowerCase(),
  );
  return (await transaction.get(query)).docs[0]?.id;
}

async function findFirstExistingUserId(
  firestore: Firestore,
  transaction: Transaction,
  userIds: readonly (string | undefined)[],
): Promise<string | undefined> {
  for (const userId of userIds) {
    if (userId && !(await isAccountDeleted(firestore, transaction, userId))) return userId;
  }
  return undefined;
}

function deleteEntitlement(firestore: Firestore, transaction: Transaction, purchase: DocumentSnapshot): void {
  const userId: string | undefined = purchase.get('userId');
  if (userId) transaction.delete(getEntitlementCollection(firestore, userId).doc(purchase.id));
}

/**
 * Writes the entitlement of the one account that `purchase` serves. That is the first of these that has not
 * been deleted: the buyer, the recorded holder, the holder of the replaced subscription, and `callerId`.
 * The buyer precedes the holder because the App Store reuses a lapsed subscription's id for a new payment.
 */
export async function applyPurchase(
  { firestore, getTime }: ServerDependencies,
  purchase: FetchedPurchase,
  callerId?: string,
): Promise<VerificationResult> {
  const { platform, productId, purchaseKey, replacedPurchaseKey, fetchedAt } = purchase;
  const product = await findProduct(firestore, productId);
  if (!product) return { status: 'invalid' };
  if (purchase.status === 'pending') return { status: 'pending' };

  return firestore.runTransaction(async (transaction): Promise<VerificationResult> => {
    const snapshot = await transaction.get(getPurchaseDocument(firestore, platform, purchaseKey));
    const record = snapshot.data();
    if (record?.isReplaced || (record && record.productId !== productId)) return { status: 'invalid' };

    const replacedSnapshot = replacedPurchaseKey
      ? await transaction.get(getPurchaseDocument(firestore, platform, replacedPurchaseKey))
      : undefined;
    const userId = await findFirstExistingUserId(firestore, transaction, [
      await findBuyerId(firestore, transaction, purchase.accountToken),
      record?.userId,
      replacedSnapshot?.get('userId'),
      callerId,
    ]);
    if (!userId) return { status: 'invalid' };
    if (callerId && callerId !== userId) return { status: 'invalid', reason: 'other_account' };

    const entitlementDocument = getEntitlementCollection(firestore, userId).doc(snapshot.id);
    if (record && record.fetchedAt > fetchedAt) {
      // A concurrent call has already applied a newer answer of the store.
      const entitlement = (await transaction.get(entitlementDocument)).data();
      return entitlement ? { status: 'verified', entitlement } : { status: 'invalid' };
    }

    if (record?.userId !== userId) deleteEntitlement(firestore, transaction, snapshot);
    if (replacedSnapshot) {
      deleteEntitlement(firestore, transaction, replacedSnapshot);
      transaction.set(replacedSnapshot.ref, { isReplaced: true });
    }
    const identity = { id: snapshot.id, userId, courseId: product.courseId, platform };
    const entitlement = createPurchaseEntitlement(identity, purchase, getTime());
    transaction.set(entitlementDocument, entitlement);
    transaction.set(snapshot.ref, { isReplaced: false, platform, productId, purchaseKey, userId, fetchedAt });
    return { status: 'verified', entitlement };
  });
}
