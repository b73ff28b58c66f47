import { type DocumentReference, FieldValue, type Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { advanceSyncHead } from '@/functions/src/sync/advanceSyncHead';

const MAX_PARALLEL_WRITES = 20;

/** Updates a document at or under `users/{uid}`, and advances that user's sync head so that devices pull it. */
async function updateUserDocument(
  firestore: Firestore,
  reference: DocumentReference,
  fields: Record<string, FieldValue | null>,
): Promise<void> {
  const [, userId] = reference.path.split('/');
  const batch = firestore.batch().update(reference, fields);
  advanceSyncHead(firestore, batch, userId);
  await batch.commit();
}

/** Removes `authorId` from other users' enrollments and lists of blocked authors. */
export async function removeAuthorReferences(firestore: Firestore, authorId: string): Promise<void> {
  const [enrollments, profiles] = await Promise.all([
    firestore.collectionGroup('enrollments').where('course.ownerId', '==', authorId).select().get(),
    firestore.collection('users').where('blockedAuthorIds', 'array-contains', authorId).select().get(),
  ]);
  const enrollmentFields = { 'course.ownerId': null, committedAt: FieldValue.serverTimestamp() };
  const profileFields = { blockedAuthorIds: FieldValue.arrayRemove(authorId) };

  const limitConcurrency = pLimit(MAX_PARALLEL_WRITES);
  await Promise.all([
    ...enrollments.docs.map(({ ref }) =>
      limitConcurrency(updateUserDocument, firestore, ref, enrollmentFields),
    ),
    ...profiles.docs.map(({ ref }) => limitConcurrency(updateUserDocument, firestore, ref, profileFields)),
  ]);
}
