import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { StorePlatform } from '@/domain/billing/products';
import { deriveId } from '@/domain/ids';

import type { PurchaseReference } from './storeGateway';

/** `billingAccounts/{userId}`. The stores receive `accountToken` and never the uid. */
interface BillingAccountDocument {
  readonly accountToken: string;
}

interface ClaimedPurchaseDocument extends PurchaseReference {
  readonly isReplaced: false;
  readonly platform: StorePlatform;
  readonly userId: string;
  /** When the store request that produced the entitlement began. */
  readonly fetchedAt: number;
}

/**
 * `purchases/{id}`; its entitlement has the same id. A replaced purchase stays as a tombstone, because Google
 * Play may still report its token as valid.
 */
type PurchaseDocument = ClaimedPurchaseDocument | { readonly isReplaced: true };

export function getBillingAccountCollection(
  firestore: Firestore,
): CollectionReference<BillingAccountDocument> {
  return firestore.collection('billingAccounts') as CollectionReference<BillingAccountDocument>;
}

export function getPurchaseCollection(firestore: Firestore): CollectionReference<PurchaseDocument> {
  return firestore.collection('purchases') as CollectionReference<PurchaseDocument>;
}

export function getPurchaseDocument(
  firestore: Firestore,
  platform: StorePlatform,
  purchaseKey: string,
): DocumentReference<PurchaseDocument> {
  return getPurchaseCollection(firestore).doc(deriveId('purchase', platform, purchaseKey));
}
