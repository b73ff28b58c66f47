import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { isAccountDeleted } from './accountMarkers';

/**
 * Runs a transaction that creates documents of `userId`. Reading the deletion marker orders it against
 * deleteAccount: it either commits before the deletion starts, which then removes its writes, or it rejects.
 */
export function runUserTransaction<Result>(
  firestore: Firestore,
  userId: string,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    if (await isAccountDeleted(firestore, transaction, userId)) {
      throw new HttpsError('unauthenticated', 'The account has been deleted');
    }
    return updateDocuments(transaction);
  });
}
