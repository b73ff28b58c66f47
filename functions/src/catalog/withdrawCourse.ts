import type { Firestore } from 'firebase-admin/firestore';

import { getCatalogCollection, listPageReferences } from './catalogDocuments';

/**
 * Stops serving a course and deletes its text. `isTakenDown` also prevents publishing it again.
 * Resolves to false if the catalog never had `courseId`.
 */
export function withdrawCourse(
  firestore: Firestore,
  courseId: string,
  { isTakenDown = false }: { readonly isTakenDown?: boolean } = {},
): Promise<boolean> {
  const reference = getCatalogCollection(firestore).doc(courseId);
  return firestore.runTransaction(async (transaction) => {
    const course = (await transaction.get(reference)).data();
    if (!course) return false;

    const { id, ownerId, productId, version, createdAt } = course;
    listPageReferences(firestore, course).forEach((page) => transaction.delete(page));
    transaction.set(reference, {
      id,
      ownerId,
      productId,
      version,
      createdAt,
      published: false,
      pageCount: 0,
      isTakenDown: isTakenDown || course.isTakenDown,
    });
    return true;
  });
}

/** Lets a course that was taken down be published or imported again. Resolves to false for any other course. */
export async function revokeTakedown(firestore: Firestore, courseId: string): Promise<boolean> {
  const snapshot = await getCatalogCollection(firestore).doc(courseId).get();
  if (!snapshot.data()?.isTakenDown) return false;
  await snapshot.ref.update({ isTakenDown: false });
  return true;
}
