import { useMemo, useState } from 'react';

import type { CardWithReviewItem } from '@/data/userDatabase';

export interface CardSelection {
  /** Null outside selection mode. */
  readonly selectedIds: ReadonlySet<string> | null;
  /** The selected cards that still exist, including those that the current search hides. */
  readonly selectedEntries: readonly CardWithReviewItem[];
  /** Starts selection mode if needed, as does `toggleCard`. */
  setCardsSelected(entries: readonly CardWithReviewItem[], isSelected: boolean): void;
  toggleCard(entry: CardWithReviewItem): void;
  startSelection(): void;
  endSelection(): void;
}

export function useCardSelection(allEntries: readonly CardWithReviewItem[] | undefined): CardSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedEntries = useMemo(
    () => (allEntries && selectedIds ? allEntries.filter(({ card }) => selectedIds.has(card.id)) : []),
    [allEntries, selectedIds],
  );

  function setCardsSelected(entries: readonly CardWithReviewItem[], isSelected: boolean): void {
    setSelectedIds((previousIds) => {
      const cardIds = new Set(previousIds);
      for (const { card } of entries) {
        if (isSelected) cardIds.add(card.id);
        else cardIds.delete(card.id);
      }
      return cardIds;
    });
  }

  return {
    selectedIds,
    selectedEntries,
    setCardsSelected,
    toggleCard: (entry) => setCardsSelected([entry], !selectedIds?.has(entry.card.id)),
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
