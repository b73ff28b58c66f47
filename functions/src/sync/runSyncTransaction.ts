import type { Firestore } from 'firebase-admin/firestore';

import type { ReviewItem } from '@/domain/reviewItem';
import type { ServerDocumentStore, StoredReviewLog } from '@/domain/sync/acceptChanges';
import { type CardDocument, type CourseDocument, getSyncHeadPath } from '@/domain/sync/documents';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';

import { advanceSyncHead } from './advanceSyncHead';
import { BufferedCollection } from './BufferedCollection';
import { fromReviewItemDocument, toReviewItemDocument } from './reviewItemDocument';

/** Firestore requires every read of a transaction before its first write. */
export interface ReadSet {
  readonly courseIds?: readonly string[];
  readonly cardIds?: readonly string[];
  readonly reviewItemIds: readonly string[];
  readonly logIds?: readonly string[];
  /** The review items whose logs are all needed. */
  readonly historyItemIds?: readonly string[];
}

/** Reads `readSet`, runs `applyChanges` on it in memory and commits the documents that changed. */
export function runSyncTransaction<Result>(
  firestore: Firestore,
  userId: string,
  { courseIds = [], cardIds = [], reviewItemIds, logIds = [], historyItemIds = [] }: ReadSet,
  applyChanges: (store: ServerDocumentStore) => Result,
): Promise<Result> {
  const user = firestore.doc(`users/${userId}`);

  return runUserTransaction(firestore, userId, async (transaction) => {
    const courses = new BufferedCollection<CourseDocument>(transaction, user.collection('courses'));
    const cards = new BufferedCollection<CardDocument>(transaction, user.collection('cards'));
    const logs = new BufferedCollection<StoredReviewLog>(transaction, user.collection('reviewLogs'));
    const items = new BufferedCollection<ReviewItem>(
      transaction,
      user.collection('reviewItems'),
      fromReviewItemDocument,
      (item) => toReviewItemDocument(item, userId),
    );

    // Locks the head, which serializes the user's commits.
    await transaction.get(firestore.doc(getSyncHeadPath(userId)));
    await Promise.all([
      courses.loadByIds(courseIds),
      cards.loadByIds(cardIds),
      items.loadByIds(reviewItemIds),
      logs.loadByIds(logIds),
      logs.loadByField('reviewItemId', historyItemIds),
    ]);

    const result = applyChanges({
      getCourse: (courseId) => courses.getDocument(courseId),
      setCourse: (course) => courses.setDocument(course.id, course),
      getCard: ({ cardId }) => cards.getDocument(cardId),
      setCard: (card) => cards.setDocument(card.id, card),
      getReviewItem: ({ cardId }) => items.getDocument(cardId),
      setReviewItem: (item) => items.setDocument(item.cardId, item),
      deleteReviewItem: ({ cardId }) => items.deleteDocument(cardId),
      getLog: (logId) => logs.getDocument(logId),
      setLog: (log) => logs.setDocument(log.id, log),
      listLogs: (reviewItemId) => logs.listDocuments().filter((log) => log.reviewItemId === reviewItemId),
    });

    const writeCount = [courses, cards, items, logs].reduce(
      (sum, collection) => sum + collection.flushWrites(),
      0,
    );
    if (writeCount > 0) advanceSyncHead(firestore, transaction, userId);
    return result;
  });
}
