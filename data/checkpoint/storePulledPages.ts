import { groupItems } from '@/data/collections';
import type { ReviewItem } from '@/domain/reviewItem';
import type { PullResponse } from '@/domain/sync/contracts';
import type { CardDocument } from '@/domain/sync/documents';

import { CardTable } from './CardTable';
import type { Checkpoint, CheckpointServices } from './checkpoint';
import { detectOrphanItems } from './orphanItems';
import type { ItemUpdate } from './progressShard';
import { toItemUpdate } from './ProgressTable';

function upsertDocuments<Document>(
  current: readonly Document[],
  pulled: readonly Document[],
  getId: (document: Document) => string,
): Document[] {
  return [...new Map([...current, ...pulled].map((document) => [getId(document), document])).values()];
}

/** An item goes with its card's tombstone, whichever of the two arrives first. */
function listItemUpdates(
  table: CardTable,
  pulledCards: readonly CardDocument[],
  pulledItems: readonly ReviewItem[],
): ItemUpdate[] {
  return [
    ...pulledItems.filter((item) => !table.getCard(item.cardId)?.isDeleted).map(toItemUpdate),
    ...pulledCards
      .filter((card) => card.isDeleted)
      .map(({ id, courseId }) => ({ courseId, cardId: id, item: null })),
  ];
}

async function storeCardsAndItems(
  { storage, clock }: CheckpointServices,
  checkpoint: Checkpoint,
  pages: readonly PullResponse[],
  deletedCourseIds: readonly string[],
): Promise<Pick<Checkpoint, 'storedCourses' | 'progress'>> {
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

  const changedCourses = [];
  for (const courseId of courseIds) {
    const pulledCards = cardsByCourseId.get(courseId) ?? [];
    const cards = await (storedCourses.get(courseId)?.cards ?? new CardTable(storage, clock)).writeCards(
      pulledCards,
    );
    const updates = listItemUpdates(cards, pulledCards, itemsByCourseId.get(courseId) ?? []);
    changedCourses.push({ courseId, cards, updates });
  }

  const itemUpdates = changedCourses.flatMap((course) => course.updates);
  const progress = await checkpoint.progress.writeUpdates(itemUpdates, deletedCourseIds);

  for (const { courseId, cards, updates } of changedCourses) {
    const previous = storedCourses.get(courseId);
    // If the course had no orphan, only a pulled item can be one.
    const hasOrphanItems =
      previous?.hasOrphanItems === false
        ? updates.some(({ cardId, item }) => item !== null && !cards.hasLiveCard(cardId))
        : await detectOrphanItems(clock, progress.listSections(courseId), cards);
    storedCourses.set(courseId, { cards, version: previous?.version ?? null, hasOrphanItems });
  }
  return { storedCourses, progress };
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

  const { storedCourses, progress } = await storeCardsAndItems(services, checkpoint, pages, deletedCourseIds);
  const writtenMasks = await stats.writeStats(pages.flatMap((page) => page.documents.dailyReviewStats));

  const { position, serverTime, profile, entitlements } = pages[pages.length - 1];
  return {
    account: {
      deviceId: account.deviceId,
      position,
      lastServerTime: serverTime,
      lastSyncedAt: position.revision === null ? account.lastSyncedAt : services.clock.getTime(),
      profile,
      entitlements,
      courses,
      enrollments: upsertDocuments(
        account.enrollments,
        pulledEnrollments,
        (enrollment) => enrollment.courseId,
      ),
      activeDayMasks: { ...account.activeDayMasks, ...writtenMasks },
    },
    storedCourses,
    progress,
    stats,
  };
}
