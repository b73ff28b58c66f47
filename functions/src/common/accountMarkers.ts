import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

/** While `deletedUsers/{userId}` exists, rules, callables and store notifications refuse the uid. */
export function getDeletionMarkerCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('deletedUsers');
}

/** Rules and callables refuse an ID token whose `auth_time` is before this document's `revokedAt`. */
export function getRevocationReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('sessionRevocations').doc(userId);
}

export async function isAccountDeleted(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  return (await transaction.get(getDeletionMarkerCollection(firestore).doc(userId))).exists;
}
