import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';
import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';

interface ReorderSelection {
  readonly cardId: string;
  /** Changes before the move is stored, so that repeated presses add up. */
  readonly index: number;
}

interface CardReordering {
  /** Null unless the user is reordering. */
  readonly selection: ReorderSelection | null;
  selectCard(card: Card, index: number): void;
  moveCard(cardId: string, targetIndex: number): Promise<void>;
  endReordering(): void;
}

export function useCardReordering(course: UserCourse): CardReordering {
  const { t } = useI18n();
  const runDatabaseAction = useDatabaseAction();
  const [selection, setSelection] = useState<ReorderSelection | null>(null);

  async function moveCard(cardId: string, targetIndex: number): Promise<void> {
    setSelection({ cardId, index: targetIndex });
    const isMoved = await runDatabaseAction((database) =>
      database.moveCard({ courseId: course.id, cardId }, targetIndex),
    );
    if (!isMoved) return setSelection(null);
    AccessibilityInfo.announceForAccessibility(
      t('courseEditor.move.moved', { position: targetIndex + 1, total: course.cardCount }),
    );
  }

  return {
    selection,
    selectCard: (card, index) => setSelection({ cardId: card.id, index }),
    moveCard,
    endReordering: () => setSelection(null),
  };
}
