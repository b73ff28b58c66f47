import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { CardEditorSheet } from '@/components/cards/CardEditorSheet';
import { CourseFormSheet } from '@/components/courses/CourseFormSheet';
import { useUserStores } from '@/contexts/StoresContext';
import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { DraftTarget } from '@/stores/draftStore';

import { CardEntrySheet } from './CardEntrySheet';

/** The course's details, new cards, or the card `cardId`. */
export type EditorForm = Pick<DraftTarget, 'kind' | 'cardId'>;

type EditorFormSheetsProps = {
  course: UserCourse;
  /** Undefined until the cards have loaded. */
  cards: readonly Card[] | undefined;
  openForm: EditorForm | undefined;
  onClose: () => void;
  /** Called when the user finishes adding cards after existing ones. */
  onCardsAppended: (firstIndex: number) => void;
};

export function EditorFormSheets({
  course,
  cards,
  openForm,
  onClose,
  onCardsAppended,
}: EditorFormSheetsProps): ReactElement {
  const { draftStore } = useUserStores();
  const cardId = openForm?.cardId;
  const editedCard = cardId === undefined ? undefined : cards?.find((card) => card.id === cardId);
  const isEditedCardDeleted = cardId !== undefined && cards !== undefined && !editedCard;
  const entrySheet = useSheetTarget(openForm?.kind === 'card' && cardId === undefined ? course : null);

  const abandonCardForm = useEffectEvent(() => {
    draftStore.getState().removeDraft({ kind: 'card', courseId: course.id, cardId });
    onClose();
  });

  useEffect(() => {
    if (isEditedCardDeleted) abandonCardForm();
  }, [isEditedCardDeleted]);

  function closeEntrySheet(initialCardCount: number): void {
    onClose();
    if (initialCardCount > 0 && course.cardCount > initialCardCount) onCardsAppended(initialCardCount);
  }

  return (
    <>
      <CourseFormSheet target={openForm?.kind === 'course' ? course : null} onClose={onClose} />
      <CardEditorSheet target={editedCard ? { card: editedCard } : null} onClose={onClose} />
      {entrySheet && (
        <CardEntrySheet
          key={entrySheet.key}
          course={course}
          isVisible={entrySheet.isVisible}
          onClose={() => closeEntrySheet(entrySheet.target.cardCount)}
        />
      )}
    </>
  );
}
