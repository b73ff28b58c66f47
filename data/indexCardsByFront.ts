import type { Card } from '@/domain/card';
import { getDuplicateKey } from '@/domain/duplicateKey';
import type { Clock } from '@/services/clock';

import { forEachSlice } from './collections';

const CARDS_PER_SLICE = 1000;

/** Maps `getDuplicateKey` of each front to a card that has it, leaving out the card `excludedCardId`. */
export async function indexCardsByFront(
  cards: readonly Card[],
  clock: Clock,
  excludedCardId?: string,
): Promise<ReadonlyMap<string, Card>> {
  const cardsByKey = new Map<string, Card>();
  await forEachSlice(clock, cards, CARDS_PER_SLICE, (slice) => {
    for (const card of slice) {
      if (card.id !== excludedCardId) cardsByKey.set(getDuplicateKey(card.front), card);
    }
  });
  return cardsByKey;
}
