import { useCallback, useState } from 'react';

import { useUserStores } from '@/contexts/StoresContext';
import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import { type AsyncResult, useAsyncResult } from '@/hooks/useAsyncResult';
import { useUserData } from '@/hooks/useUserData';

/** Listing more cards than this after every change would delay the user's next key press. */
const MAX_EAGER_RELOAD_CARD_COUNT = 2000;

type Cards = readonly Card[];

interface EditorCards {
  readonly cardsResult: AsyncResult<Cards>;
  /** Undefined until the cards have loaded. */
  readonly cards: Cards | undefined;
  /** Reorders `cards` at once, until the next reload. */
  showMove(cardId: string, targetIndex: number): void;
}

/** A large course is not reloaded while `isEditing` is true, but once, when it turns false. */
export function useEditorCards({ id: courseId, cardCount }: UserCourse, isEditing: boolean): EditorCards {
  const { database } = useUserStores();
  const latestRevision = useUserData((state) => state.revision);
  const [listedRevision, setListedRevision] = useState(latestRevision);
  const isReloadDeferred = isEditing && cardCount > MAX_EAGER_RELOAD_CARD_COUNT;
  if (!isReloadDeferred && listedRevision !== latestRevision) setListedRevision(latestRevision);

  const listCards = useCallback(() => database.listCardsWithoutItems(courseId), [database, courseId]);
  const cardsResult = useAsyncResult(listCards, listedRevision);
  const [moved, setMoved] = useState<{ source: Cards | undefined; cards: Cards } | null>(null);
  const cards = moved && moved.source === cardsResult.data ? moved.cards : cardsResult.data;

  function showMove(cardId: string, targetIndex: number): void {
    const sourceIndex = cards?.findIndex((card) => card.id === cardId) ?? -1;
    if (!cards || sourceIndex < 0) return;
    const movedCards = cards.slice();
    movedCards.splice(targetIndex, 0, ...movedCards.splice(sourceIndex, 1));
    setMoved({ source: cardsResult.data, cards: movedCards });
  }

  return { cardsResult, cards, showMove };
}
