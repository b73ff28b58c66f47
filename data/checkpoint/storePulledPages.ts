import { groupItems } from '@/data/collections';
import type { ReviewItem } from '@/domain/reviewItem';
import type { PullResponse } from '@/domain/sync/contracts';
import type { CardDocument } from '@/domain/sync/documents';

import type { Checkpoint, CheckpointServices } from './checkpoint';
import { detectOrphanItems, getStoredCourse, type StoredCourse } from './storedCourse';

interface PulledCourseData {
  readonly pulledCards: readonly CardDocument[];
  readonly pulledItems: readonly ReviewItem[];
}

function upsertDocuments<Document>(
  current: readonly Document[],
  pulled: readonly Document[],
  getId: (document: Document) => string,
): Document[] {
  return [...new Map([...current, ...pulled].map((document) => [getId(document), document])).values()];
}

async function storeCourseData(
  services: CheckpointServices,
  previous: StoredCourse,
  { pulledCards, pulledItems }: PulledCourseData,
  accountItemCount: number,
): Promise<StoredCourse> {
  const cards = await previous.cards.writeCards(pulledCards);

  // An item goes with its card's tombstone, whichever of the two arrives first.
  const items = pulledItems.filter((item) => !cards.getCard(item.cardId)?.isDeleted);
  const updates = new Map<string, ReviewItem | null>(items.map((item) => [item.cardId, item]));
  for (const card of pulledCards) if (card.isDeleted) updates.set(card.id, null);
  const progress = await previous.progress.writeUpdates(services, updates, accountItemCount);

  // If the course had no orphan, only a pulled item can be one.
  const hasOrphanItems = previous.hasOrphanItems
    ? await detectOrphanItems(services.clock, progress, cards)
    : items.some((item) => !cards.hasLiveCard(item.cardId));
  return { cards, progress, version: previous.version, hasOrphanItems };
}

async function storeCardsAndItems(
  services: CheckpointServices,
  checkpoint: Checkpoint,
  pages: readonly PullResponse[],
  deletedCourseIds: readonly string[],
): Promise<Checkpoint['storedCourses']> {
  const cardsByCourseId = groupItems(
    pages.flatMap((page) => page.documents.cards),
    (card) => card.courseId,
  );
  const itemsByCourseId = groupItems(
    pages.flatMap((page) => page.documents.reviewItems),
    (item) => item.courseId,
  );
  const courseIds = new Set([...cardsByCourseId.keys(), ...itemsByCourseId.keys()]);
  const storedCourses = new Map(checkpoint.storedCourses);
  for (const courseId of deletedCourseIds) {
    courseIds.delete(courseId);
    storedCourses.delete(courseId);
  }

  const accountItemCount =
    [...storedCourses.values()].reduce((sum, course) => sum + course.progress.itemCount, 0) +
    pages.reduce((sum, page) => sum + page.documents.reviewItems.length, 0);
  for (const courseId of courseIds) {
    const previous = getStoredCourse(services, checkpoint, courseId);
    const pulledData = {
      pulledCards: cardsByCourseId.get(courseId) ?? [],
      pulledItems: itemsByCourseId.get(courseId) ?? [],
    };
    storedCourses.set(courseId, await storeCourseData(services, previous, pulledData, accountItemCount));
  }
  return storedCourses;
}

/** Writes the documents of consecutive `pages`, and returns the checkpoint to commit. */
export async function storePulledPages(
  services: CheckpointServices,
  checkpoint: Checkpoint,
  pages: readonly PullResponse[],
): Promise<Checkpoint> {
  const { account, stats } = checkpoint;
  const pulledCourses = pages.flatMap((page) => page.documents.courses);
  const pulledEnrollments = pages.flatMap((page) => page.documents.enrollments);
  const courses = upsertDocuments(account.courses, pulledCourses, (course) => course.id);
  const deletedCourseIds = courses.filter((course) => course.isDeleted).map((course) => course.id);

  const storedCourses = await storeCardsAndItems(services, checkpoint, pages, deletedCourseIds);
  const writtenMasks = await stats.writeStats(pages.flatMap((page) => page.documents.dailyReviewStats));

  const { position, serverTime, profile } = pages[pages.length - 1];
  return {
    account: {
      deviceId: account.deviceId,
      position,
      lastServerTime: serverTime,
      lastSyncedAt: position.revision === null ? account.lastSyncedAt : services.clock.getTime(),
      profile,
      entitlements: pages.reduce((latest, page) => page.entitlements ?? latest, account.entitlements),
      courses,
      enrollments: upsertDocuments(
        account.enrollments,
        pulledEnrollments,
        (enrollment) => enrollment.courseId,
      ),
      activeDayMasks: { ...account.activeDayMasks, ...writtenMasks },
    },
    storedCourses,
    stats,
  };
}
