import type { Firestore } from 'firebase-admin/firestore';

import type { deleteAiRecordContract } from '@/domain/ai/contracts';
import type { RequestOf } from '@/domain/callable';
import { deleteQueryResults } from '@/functions/src/common/deleteQueryResults';

import { getRequestCollection } from './reservations';

/** Deletes a thread with its messages, or a translation, and the results kept for retries. Idempotent. */
export async function deleteAiRecord(
  firestore: Firestore,
  { collectionName, recordId }: RequestOf<typeof deleteAiRecordContract>,
  userId: string,
): Promise<void> {
  const reference = firestore.doc(`users/${userId}/${collectionName}/${recordId}`);
  // The parent goes first, so that a turn in progress cannot add messages afterwards.
  await reference.delete();
  await firestore.recursiveDelete(reference);
  await deleteQueryResults(getRequestCollection(firestore, userId).where('recordId', '==', recordId));
}
