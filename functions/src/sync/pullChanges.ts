import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { deviceDailyStatsSchema } from '@/domain/dailyStats';
import { reviewItemSchema } from '@/domain/reviewItem';
import { pullChangesContract, type PulledCollection, type PulledDocuments } from '@/domain/sync/contracts';
import {
  cardDocumentSchema,
  courseDocumentSchema,
  enrollmentSchema,
  getSyncHeadPath,
  parseProfileDocument,
} from '@/domain/sync/documents';
import type { Callable } from '@/functions/src/common/defineCallable';
import { parseDocuments } from '@/functions/src/common/parseDocuments';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { pullEntitlements } from '@/functions/src/entitlements/pullEntitlements';

import { advanceCursors, type ChangePage, countChanges, readChangePages } from './changePages';
import { defineSyncCallable } from './defineSyncCallable';
import { fromReviewItemDocument } from './reviewItemDocument';

function parsePages(pages: readonly ChangePage[]): PulledDocuments {
  function getSnapshots(collection: PulledCollection): readonly QueryDocumentSnapshot[] {
    return pages.find((page) => page.collection === collection)?.snapshots ?? [];
  }

  return {
    courses: parseDocuments(getSnapshots('courses'), courseDocumentSchema),
    cards: parseDocuments(getSnapshots('cards'), cardDocumentSchema),
    reviewItems: parseDocuments(getSnapshots('reviewItems'), reviewItemSchema, (snapshot) =>
      fromReviewItemDocument(snapshot.data()),
    ),
    enrollments: parseDocuments(getSnapshots('enrollments'), enrollmentSchema),
    dailyReviewStats: parseDocuments(getSnapshots('dailyReviewStats'), deviceDailyStatsSchema),
  };
}

export function createPullChanges(dependencies: ServerDependencies): Callable {
  const { firestore, getTime } = dependencies;

  return defineSyncCallable(
    dependencies,
    pullChangesContract,
    async ({ position, includeTotalCount }, userId) => {
      // The head is read before the pages, so that they hold at least everything up to its revision.
      const [user, head] = await firestore.getAll(
        firestore.doc(`users/${userId}`),
        firestore.doc(getSyncHeadPath(userId)),
      );
      const revision: number = head.get('revision') ?? 0;
      const isIdle = revision === position.revision;
      const [pages, { entitlements, entitlementVersion }] = await Promise.all([
        isIdle ? [] : readChangePages(user.ref, position),
        pullEntitlements(dependencies, userId, { deviceVersion: position.entitlementVersion, isIdle }),
      ]);
      const hasNextPage = pages.some((page) => page.hasNextPage);
      const userData = user.data();

      return {
        serverTime: getTime(),
        profile: userData ? parseProfileDocument(userId, userData) : null,
        entitlements,
        documents: parsePages(pages),
        position: {
          cursors: advanceCursors(position, pages),
          revision: hasNextPage ? null : revision,
          entitlementVersion,
        },
        totalCount: hasNextPage && includeTotalCount ? await countChanges(user.ref, position) : null,
      };
    },
  );
}
