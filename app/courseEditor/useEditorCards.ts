import { useCallback, useState } from 'react';

import { useUserStores } from '@/contexts/StoresContext';
import type { CardWithReviewItem } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';
import { type AsyncResult, useAsyncResult } from '@/hooks/useAsyncResult';
import { useUserData } from '@/hooks/useUserData';

/** Listing more cards than this after every change would delay the user's next key press. */
const MAX_EAGER_RELOAD_CARD_COUNT = 2000;

type Entries = readonly CardWithReviewItem[];

interface EditorCards {
  readonly cardsResult: AsyncResult<Entries>;
  /** Undefined until the cards have loaded. */
  readonly entries: Entries | undefined;
  /** Reorders `entries` at once, until the next reload. */
  showMove(cardId: string, targetIndex: number): void;
}

/** A large course is not reloaded while `isEditing` is true, but once, when it turns false. */
export function useEditorCards({ id: courseId, cardCount }: UserCourse, isEditing: boolean): EditorCards {
  const { database } = useUserStores();
  const latestRevision = useUserData((state) => state.revision);
  const [listedRevision, setListedRevision] = useState(latestRevision);
  const isReloadDeferred = isEditing && cardCount > MAX_EAGER_RELOAD_CARD_COUNT;
  if (!isReloadDeferred && listedRevision !== latestRevision) setListedRevision(latestRevision);

  const listCards = useCallback(() => database.listCards(courseId), [database, courseId]);
  const cardsResult = useAsyncResult(listCards, listedRevision);
  const [moved, setMoved] = useState<{ source: Entries | undefined; entries: Entries } | null>(null);
  const entries = moved && moved.source === cardsResult.data ? moved.entries : cardsResult.data;

  function showMove(cardId: string, targetIndex: number): void {
    const sourceIndex = entries?.findIndex(({ card }) => card.id === cardId) ?? -1;
    if (!entries || sourceIndex < 0) return;
    const movedEntries = entries.slice();
    movedEntries.splice(targetIndex, 0, ...movedEntries.splice(sourceIndex, 1));
    setMoved({ source: cardsResult.data, entries: movedEntries });
  }

  return { cardsResult, entries, showMove };
}
