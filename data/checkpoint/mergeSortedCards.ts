import { mergeSortedItems } from '@/data/collections';
import { compareCardPositions } from '@/domain/cardOrder';
import type { CardDocument, OwnCard } from '@/domain/sync/documents';

/** Applies `changedCards`, by id, to `sortedCards`. Only the changed cards are sorted; tombstones are left out. */
export function mergeSortedCards(
  sortedCards: readonly OwnCard[],
  changedCards: ReadonlyMap<string, CardDocument>,
): readonly OwnCard[] {
  if (changedCards.size === 0) return sortedCards;
  const unchangedCards = sortedCards.filter((card) => !changedCards.has(card.id));
  return mergeSortedItems(unchangedCards, sortLiveCards([...changedCards.values()]), compareCardPositions);
}

export function sortLiveCards(cards: readonly CardDocument[]): OwnCard[] {
  return cards.filter((card): card is OwnCard => !card.isDeleted).sort(compareCardPositions);
}
