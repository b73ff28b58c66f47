import type { CatalogCards } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CardDocument } from '@/domain/sync/documents';

import { CardTable } from './CardTable';
import type { Checkpoint, CheckpointServices } from './checkpoint';
import { detectOrphanItems } from './orphanItems';

export function removeCatalogCards(checkpoint: Checkpoint, courseId: string): Checkpoint {
  const storedCourses = new Map(checkpoint.storedCourses);
  storedCourses.delete(courseId);
  return { ...checkpoint, storedCourses };
}

/** Adds `content` to the course's stored cards, and returns the checkpoint to commit. */
export async function storeCatalogCards(
  { storage, clock }: CheckpointServices,
  checkpoint: Checkpoint,
  content: CatalogCards,
): Promise<Checkpoint> {
  const { courseId, version } = content;
  const storedCourse = checkpoint.storedCourses.get(courseId);
  const storedVersion = storedCourse?.version ?? version;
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
  const cards = await (storedCourse?.cards ?? new CardTable(storage, clock)).writeCards(documents);
  const hasOrphanItems = await detectOrphanItems(clock, checkpoint.progress.listSections(courseId), cards);
  const storedCourses = new Map(checkpoint.storedCourses).set(courseId, { cards, version, hasOrphanItems });
  return { ...checkpoint, storedCourses };
}
