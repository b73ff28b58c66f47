import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { acceptEdit } from '@/domain/sync/acceptChanges';
import { type Edit, editSchema } from '@/domain/sync/changes';
import { syncEditsContract } from '@/domain/sync/contracts';
import type { Callable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { unpublishCourse } from '@/functions/src/publishing/unpublishCourse';

import { defineSyncCallable } from './defineSyncCallable';
import { type ReadSet, runSyncTransaction } from './runSyncTransaction';

const DELETE_BATCH_SIZE = 500;

function getReadSet(edits: readonly Edit[]): ReadSet {
  const historyItemIds = edits.flatMap((edit) => (edit.type === 'undoReview' ? [edit.log.reviewItemId] : []));
  const cardIds = edits.flatMap((edit) => ('cardId' in edit ? [edit.cardId] : []));
  return {
    courseIds: edits.flatMap((edit) => ('courseId' in edit ? [edit.courseId] : [])),
    cardIds,
    reviewItemIds: [...cardIds, ...historyItemIds],
    historyItemIds,
  };
}

/** Leaves no tombstones: devices drop these documents when they pull the course's tombstone. */
async function deleteCourseDocuments(
  firestore: Firestore,
  collectionPath: string,
  courseId: string,
): Promise<void> {
  const query = firestore
    .collection(collectionPath)
    .where('courseId', '==', courseId)
    .select()
    .limit(DELETE_BATCH_SIZE);
  let page = await query.get();
  while (!page.empty) {
    const batch = firestore.batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.commit();
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

export function createSyncEdits(dependencies: ServerDependencies): Callable {
  const { firestore } = dependencies;

  return defineSyncCallable(dependencies, syncEditsContract, async (request, userId) => {
    const results = request.edits.map((payload) => editSchema.safeParse(payload));
    const edits = results.flatMap((result) => (result.success ? [result.data] : []));
    const statuses = await runSyncTransaction(firestore, userId, getReadSet(edits), (store) =>
      results.map((result) =>
        result.success ? acceptEdit(store, result.data) : z.prettifyError(result.error),
      ),
    );

    // Too large for the transaction. If it is interrupted, the device gets no response and repeats the edit.
    for (const [index, { data: edit }] of results.entries()) {
      if (edit?.type !== 'deleteCourse' || statuses[index] !== 'accepted') continue;
      await unpublishCourse(firestore, userId, edit.courseId);
      await Promise.all(
        ['cards', 'reviewItems'].map((name) =>
          deleteCourseDocuments(firestore, `users/${userId}/${name}`, edit.courseId),
        ),
      );
    }

    return {
      rejectedEdits: statuses.flatMap((reason, index) => (reason === 'accepted' ? [] : [{ index, reason }])),
    };
  });
}
