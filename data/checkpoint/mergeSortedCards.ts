import { compareCardPositions } from '@/domain/cardOrder';
import type { CardDocument, OwnCard } from '@/domain/sync/documents';

/** Applies `changedCards`, by id, to `sortedCards`. Only the changed cards are sorted; tombstones are left out. */
export function mergeSortedCards(
  sortedCards: readonly OwnCard[],
  changedCards: ReadonlyMap<string, CardDocument>,
): readonly OwnCard[] {
  if (changedCards.size === 0) return sortedCards;
  const insertedCards = sortLiveCards([...changedCards.values()]);
  const mergedCards: OwnCard[] = [];
  let insertedCount = 0;
  for (const card of sortedCards) {
    if (changedCards.has(card.id)) continue;
    while (
      insertedCount < insertedCards.length &&
      compareCardPositions(insertedCards[insertedCount], card) < 0
    ) {
      mergedCards.push(insertedCards[insertedCount++]);
    }
    mergedCards.push(card);
  }
  return mergedCards.concat(insertedCards.slice(insertedCount));
}

export function sortLiveCards(cards: readonly CardDocument[]): OwnCard[] {
  return cards.filter((card): card is OwnCard => !card.isDeleted).sort(compareCardPositions);
}
