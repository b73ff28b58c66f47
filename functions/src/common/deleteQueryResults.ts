import type { Query } from 'firebase-admin/firestore';

import { MAX_DOCUMENTS_PER_COMMIT } from './firestoreLimits';

/** Deletes the documents that match `query`, without their subcollections. */
export async function deleteQueryResults(query: Query): Promise<void> {
  const firstPageQuery = query.select().limit(MAX_DOCUMENTS_PER_COMMIT);
  let page = await firstPageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    await batch.commit();
    if (page.size < MAX_DOCUMENTS_PER_COMMIT) return;
    page = await firstPageQuery.startAfter(page.docs.at(-1)).get();
  }
}
