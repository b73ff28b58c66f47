import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import { type Card, type CardText, cardTextSchema } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useUserCourse } from '@/hooks/useUserCourse';

import { CardFormFields } from './CardFormFields';
import { FormSheet } from '@/components/FormSheet';

/** An own card to edit, or the text of a card to add to an own course. */
export type CardEditorTarget =
  | { readonly card: Card }
  | { readonly card?: undefined; readonly courseId: string; readonly initialText: Partial<CardText> };

type CardEditorSheetProps = {
  /** Null hides the sheet. It is read once, when the sheet opens. */
  target: CardEditorTarget | null;
  onClose: () => void;
};

export function CardEditorSheet({ target, onClose }: CardEditorSheetProps): ReactElement | null {
  const course = useUserCourse(target?.card ? target.card.courseId : target?.courseId);
  const sheet = useSheetTarget(target && course ? { target, course } : null);
  return (
    sheet && (
      <CardEditorForm key={sheet.key} isVisible={sheet.isVisible} {...sheet.target} onClose={onClose} />
    )
  );
}

type CardEditorFormProps = CardEditorSheetProps & {
  target: CardEditorTarget;
  course: UserCourse;
  isVisible: boolean;
};

function CardEditorForm({ target, course, isVisible, onClose }: CardEditorFormProps): ReactElement {
  const { t } = useI18n();
  const { showToast } = useToast();
  const runDatabaseAction = useDatabaseAction();
  const reference = target.card && { courseId: course.id, cardId: target.card.id };
  const { front = '', back = '', example = '', note = '' } = target.card ? target.card : target.initialText;
  const draftForm = useDraftForm<CardText>({
    schema: cardTextSchema,
    initialValues: { front, back, example, note },
    draftTarget: reference ? { kind: 'card', ...reference } : null,
  });
  const { form, pickChanges, removeDraft } = draftForm;

  async function saveCard(text: CardText): Promise<void> {
    const isSaved = await runDatabaseAction((database) =>
      reference ? database.updateCard(reference, pickChanges(text)) : database.addCard(course.id, text),
    );
    if (!isSaved) return;
    removeDraft();
    const message = reference
      ? t('courseEditor.card.saved')
      : t('courseEditor.card.addedTo', { title: course.title });
    showToast(message, { tone: 'success' });
    onClose();
  }

  return (
    <FormSheet
      draftForm={draftForm}
      isVisible={isVisible}
      onClose={onClose}
      title={reference ? t('courseEditor.card.edit') : t('courseEditor.card.addTo', { title: course.title })}
      submitLabel={t(reference ? 'common.save' : 'courseEditor.card.add')}
      submitTestID="save-card"
      onSubmit={saveCard}
    >
      <CardFormFields form={form} course={course} editedCardId={reference?.cardId} />
    </FormSheet>
  );
}
