import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { acceptEdit } from '@/domain/sync/acceptChanges';
import { type Edit, editSchema } from '@/domain/sync/changes';
import { syncEditsContract } from '@/domain/sync/contracts';
import type { Callable } from '@/functions/src/common/defineCallable';
import { deleteQueryResults } from '@/functions/src/common/deleteQueryResults';
import { MAX_DOCUMENTS_PER_COMMIT } from '@/functions/src/common/firestoreLimits';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { unpublishCourse } from '@/functions/src/publishing/unpublishCourse';

import { defineSyncCallable } from './defineSyncCallable';
import { type ReadSet, runSyncTransaction } from './runSyncTransaction';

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

/** Resolves to 'accepted', or to the reason for the rejection, for each of `results`. */
function commitEdits(
  firestore: Firestore,
  userId: string,
  results: readonly z.ZodSafeParseResult<Edit>[],
): Promise<string[]> {
  const edits = results.flatMap((result) => result.data ?? []);
  return runSyncTransaction(firestore, userId, getReadSet(edits), (store) =>
    results.map((result) =>
      result.success ? acceptEdit(store, result.data) : z.prettifyError(result.error),
    ),
  );
}

/** Leaves no tombstones: devices drop these documents when they pull the course's tombstone. */
async function deleteCourseContent(firestore: Firestore, userId: string, courseId: string): Promise<void> {
  await unpublishCourse(firestore, userId, courseId);
  await Promise.all(
    ['cards', 'reviewItems'].map((name) =>
      deleteQueryResults(firestore.collection(`users/${userId}/${name}`).where('courseId', '==', courseId)),
    ),
  );
}

/** A call takes several commits. If it is interrupted, the device gets no response and repeats every edit. */
export function createSyncEdits(dependencies: ServerDependencies): Callable {
  const { firestore } = dependencies;

  return defineSyncCallable(dependencies, syncEditsContract, async (request, userId) => {
    const results = request.edits.map((payload) => editSchema.safeParse(payload));
    const statuses: string[] = [];
    for (const chunk of splitIntoChunks(results, MAX_DOCUMENTS_PER_COMMIT)) {
      statuses.push(...(await commitEdits(firestore, userId, chunk)));
    }

    const deletedCourseIds = results.flatMap(({ data: edit }, index) =>
      edit?.type === 'deleteCourse' && statuses[index] === 'accepted' ? edit.courseId : [],
    );
    for (const courseId of new Set(deletedCourseIds)) await deleteCourseContent(firestore, userId, courseId);

    return {
      rejectedEdits: statuses.flatMap((reason, index) => (reason === 'accepted' ? [] : [{ index, reason }])),
    };
  });
}
