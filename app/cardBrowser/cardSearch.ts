import { forEachSlice } from '@/data/collections';
import type { CardWithReviewItem } from '@/data/userDatabase';
import type { Card } from '@/domain/card';
import { createTextMatcher } from '@/domain/createTextMatcher';
import { foldText } from '@/domain/foldText';
import type { Clock } from '@/services/clock';

const CARDS_PER_SLICE = 1000;

export interface SearchableCard extends CardWithReviewItem {
  readonly searchText: string;
}

type IndexCards = (entries: readonly CardWithReviewItem[]) => Promise<SearchableCard[]>;

function createSearchText({ front, back, example, note, phoneticReading = '' }: Card): string {
  return foldText(`${front}\n${back}\n${phoneticReading}\n${example}\n${note}`);
}

/** Returns a function that adds search text to cards. It folds only the cards that changed since its last call. */
export function createCardIndexer(clock: Clock): IndexCards {
  let previousTextByCard = new Map<Card, string>();

  return async (entries) => {
    const textByCard = new Map<Card, string>();
    const searchableCards: SearchableCard[] = [];
    await forEachSlice(clock, entries, CARDS_PER_SLICE, (slice) => {
      for (const { card, reviewItem } of slice) {
        const searchText = previousTextByCard.get(card) ?? createSearchText(card);
        textByCard.set(card, searchText);
        searchableCards.push({ card, reviewItem, searchText });
      }
    });
    previousTextByCard = textByCard;
    return searchableCards;
  };
}

/** Returns the cards that contain every word of `query` in any field, ignoring case and accents. */
export function searchCards(cards: readonly SearchableCard[], query: string): readonly SearchableCard[] {
  if (query.trim() === '') return cards;
  const isMatch = createTextMatcher(query);
  return cards.filter((card) => isMatch(card.searchText));
}
