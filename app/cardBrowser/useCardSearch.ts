import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { CardWithReviewItem, UserDatabase } from '@/data/userDatabase';
import type { AsyncResult } from '@/hooks/useAsyncResult';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useUserData } from '@/hooks/useUserData';

import { type CardFilter, groupCardsByFilter } from './cardFilters';
import { createCardIndexer, searchCards } from './cardSearch';

interface CardSearch {
  /** Every card of the course. */
  readonly cardsResult: AsyncResult<readonly CardWithReviewItem[]>;
  readonly matchesByFilter: Record<CardFilter, readonly CardWithReviewItem[]>;
}

export function useCardSearch(courseId: string, query: string): CardSearch {
  const { clock } = useServices();
  const now = useUserData((state) => state.now);
  const loadCards = useMemo(() => {
    const indexCards = createCardIndexer(clock);
    return async (database: UserDatabase) => indexCards(await database.listCards(courseId));
  }, [clock, courseId]);

  const cardsResult = useDatabaseQuery(loadCards);
  const cards = cardsResult.data;
  const matchesByFilter = useMemo(
    () => groupCardsByFilter(searchCards(cards ?? [], query), now),
    [cards, query, now],
  );
  return { cardsResult, matchesByFilter };
}
