import { forEachSlice } from '@/data/collections';
import type { Clock } from '@/services/clock';

import { CardTable } from './CardTable';
import type { Checkpoint, CheckpointServices } from './checkpoint';
import { NEW_KEY } from './progressCells';
import { ProgressTable } from './ProgressTable';

const ITEMS_PER_SLICE = 10_000;

export interface StoredCourse {
  readonly cards: CardTable;
  readonly progress: ProgressTable;
  /** The version of `cards`. Null for an own course, and for a catalog course without cards. */
  readonly version: number | null;
  /** Whether some review item has no card here. The counts then need the cards to tell which items count. */
  readonly hasOrphanItems: boolean;
}

/** Returns an empty course if nothing of `courseId` is stored. */
export function getStoredCourse(
  services: CheckpointServices,
  { storedCourses }: Checkpoint,
  courseId: string,
): StoredCourse {
  return (
    storedCourses.get(courseId) ?? {
      cards: new CardTable(services),
      progress: new ProgressTable(courseId),
      version: null,
      hasOrphanItems: false,
    }
  );
}

/** `cards` must be loaded. */
export async function detectOrphanItems(
  clock: Clock,
  progress: ProgressTable,
  cards: CardTable,
): Promise<boolean> {
  let hasOrphanItems = false;
  await forEachSlice(clock, progress.listCardIds(NEW_KEY), ITEMS_PER_SLICE, (cardIds) => {
    hasOrphanItems ||= cardIds.some((cardId) => !cards.hasLiveCard(cardId));
  });
  return hasOrphanItems;
}
