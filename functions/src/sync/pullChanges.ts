import {
  type DocumentReference,
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { deviceDailyStatsSchema } from '@/domain/dailyStats';
import { reviewItemSchema } from '@/domain/reviewItem';
import {
  type Cursor,
  PULL_PAGE_SIZE,
  pullChangesContract,
  PULLED_COLLECTIONS,
  type PulledCollection,
  type PulledDocuments,
  type PullPosition,
} from '@/domain/sync/contracts';
import {
  cardDocumentSchema,
  courseDocumentSchema,
  enrollmentSchema,
  getSyncHeadPath,
  parseProfileDocument,
} from '@/domain/sync/documents';
import type { Callable } from '@/functions/src/common/defineCallable';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { defineSyncCallable } from './defineSyncCallable';
import { parseDocuments } from './parseDocuments';
import { readEntitlements } from './readEntitlements';
import { fromReviewItemDocument } from './reviewItemDocument';

type Pages = ReadonlyMap<PulledCollection, readonly QueryDocumentSnapshot[]>;

function createChangesQuery(
  user: DocumentReference,
  collection: PulledCollection,
  position: PullPosition,
): Query {
  const query = user.collection(collection).orderBy('committedAt').orderBy(FieldPath.documentId());
  const cursor = position.cursors[collection];
  return cursor
    ? query.startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId)
    : query;
}

async function readPages(user: DocumentReference, position: PullPosition): Promise<Pages> {
  const entries = PULLED_COLLECTIONS.map(async (collection) => {
    const { docs } = await createChangesQuery(user, collection, position).limit(PULL_PAGE_SIZE).get();
    return [collection, docs] as const;
  });
  return new Map(await Promise.all(entries));
}

async function countChanges(user: DocumentReference, position: PullPosition): Promise<number> {
  const snapshots = await Promise.all(
    PULLED_COLLECTIONS.map((collection) => createChangesQuery(user, collection, position).count().get()),
  );
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
}

function getCursor(snapshot: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds } = snapshot.get('committedAt') as Timestamp;
  return { seconds, nanoseconds, documentId: snapshot.id };
}

function advanceCursors(position: PullPosition, pages: Pages): PullPosition['cursors'] {
  const cursors = { ...position.cursors };
  for (const [collection, page] of pages) {
    if (page.length > 0) cursors[collection] = getCursor(page[page.length - 1]);
  }
  return cursors;
}

function parsePages(pages: Pages): PulledDocuments {
  return {
    courses: parseDocuments(pages.get('courses') ?? [], courseDocumentSchema),
    cards: parseDocuments(pages.get('cards') ?? [], cardDocumentSchema),
    reviewItems: parseDocuments(pages.get('reviewItems') ?? [], reviewItemSchema, (snapshot) =>
      fromReviewItemDocument(snapshot.data()),
    ),
    enrollments: parseDocuments(pages.get('enrollments') ?? [], enrollmentSchema),
    dailyReviewStats: parseDocuments(pages.get('dailyReviewStats') ?? [], deviceDailyStatsSchema),
  };
}

export function createPullChanges(dependencies: ServerDependencies): Callable {
  const { firestore, getTime } = dependencies;

  return defineSyncCallable(
    dependencies,
    pullChangesContract,
    async ({ position, includeTotalCount }, userId) => {
      // The head is read before the pages, so that they hold at least everything up to its revision.
      const [[user, head], entitlements] = await Promise.all([
        firestore.getAll(firestore.doc(`users/${userId}`), firestore.doc(getSyncHeadPath(userId))),
        readEntitlements(firestore, userId),
      ]);
      const revision: number = head.get('revision') ?? 0;
      const pages: Pages = revision === position.revision ? new Map() : await readPages(user.ref, position);
      const hasMorePages = [...pages.values()].some((page) => page.length === PULL_PAGE_SIZE);
      const userData = user.data();

      return {
        serverTime: getTime(),
        profile: userData ? parseProfileDocument(userId, userData) : null,
        entitlements,
        documents: parsePages(pages),
        position: { cursors: advanceCursors(position, pages), revision: hasMorePages ? null : revision },
        totalCount: hasMorePages && includeTotalCount ? await countChanges(user.ref, position) : null,
      };
    },
  );
}
