import type { CatalogCards } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CardDocument } from '@/domain/sync/documents';

import { CardTable } from './CardTable';
import type { Checkpoint, CheckpointServices } from './checkpoint';
import { detectOrphanItems, getStoredCourse, type StoredCourse } from './storedCourse';

function replaceStoredCourse(checkpoint: Checkpoint, courseId: string, course: StoredCourse): Checkpoint {
  return { ...checkpoint, storedCourses: new Map(checkpoint.storedCourses).set(courseId, course) };
}

/** The course keeps its progress. */
export function removeCatalogCards(
  services: CheckpointServices,
  checkpoint: Checkpoint,
  courseId: string,
): Checkpoint {
  const { progress } = getStoredCourse(services, checkpoint, courseId);
  return replaceStoredCourse(checkpoint, courseId, {
    cards: new CardTable(services),
    progress,
    version: null,
    hasOrphanItems: progress.itemCount > 0,
  });
}

/** Adds `content` to the course's stored cards, and returns the checkpoint to commit. */
export async function storeCatalogCards(
  services: CheckpointServices,
  checkpoint: Checkpoint,
  content: CatalogCards,
): Promise<Checkpoint> {
  const { courseId, version } = content;
  const storedCourse = getStoredCourse(services, checkpoint, courseId);
  const storedVersion = storedCourse.version ?? version;
  if (storedVersion !== version) {
    throw new UserDatabaseError(
      'invalid_input',
      `Expected version ${storedVersion} of ${courseId}, received ${version}`,
    );
  }

  const documents = content.cards.map((card): CardDocument => ({
    ...card,
    courseId,
    isDeleted: false,
    updatedAt: 0,
    fieldStamps: {},
  }));
  const { progress } = storedCourse;
  const cards = await storedCourse.cards.writeCards(documents);
  const hasOrphanItems = await detectOrphanItems(services.clock, progress, cards);
  return replaceStoredCourse(checkpoint, courseId, { cards, progress, version, hasOrphanItems });
}
