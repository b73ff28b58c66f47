import { forEachSlice } from '@/data/collections';
import type { Clock } from '@/services/clock';

import type { CardTable } from './CardTable';
import type { ProgressSection } from './ProgressSection';

const SECTIONS_PER_SLICE = 32;

/** Whether any item of `sections` has no card in `cards`, which must be loaded. */
export async function detectOrphanItems(
  clock: Clock,
  sections: readonly ProgressSection[],
  cards: CardTable,
): Promise<boolean> {
  let hasOrphanItems = false;
  await forEachSlice(clock, sections, SECTIONS_PER_SLICE, (slice) => {
    hasOrphanItems ||= slice.some((section) =>
      section.listCardIds().some((cardId) => !cards.hasLiveCard(cardId)),
    );
  });
  return hasOrphanItems;
}
