import type { ReactElement } from 'react';

import { CardFormFields } from '@/components/cards/CardFormFields';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useI18n } from '@/contexts/I18nContext';
import { type CardText, cardTextSchema } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import { describeDatabaseError } from '@/hooks/useDatabaseAction';
import { useDraftForm } from '@/hooks/useDraftForm';

import { CardEntryStatus } from './CardEntryStatus';
import { useCardSubmissions } from './useCardSubmissions';

const EMPTY_CARD_TEXT: CardText = { front: '', back: '', example: '', note: '' };

type CardEntrySheetProps = { course: UserCourse; isVisible: boolean; onClose: () => void };

/** Adds one card after another without leaving the keyboard. */
export function CardEntrySheet({ course, isVisible, onClose }: CardEntrySheetProps): ReactElement {
  const { t } = useI18n();
  const { addedCards, failures, addCard, retryFailures, discardFailures } = useCardSubmissions(course.id);
  const { form, removeDraft, discardChanges } = useDraftForm<CardText>({
    schema: cardTextSchema,
    initialValues: EMPTY_CARD_TEXT,
    draftTarget: { kind: 'card', courseId: course.id },
  });

  // Clearing the form only after the write would erase the first letters of the next card.
  function clearFormAndAddCard(text: CardText): Promise<boolean> {
    form.setFocus('front');
    form.reset(EMPTY_CARD_TEXT, { keepFieldsRef: true });
    removeDraft();
    return addCard(text);
  }

  async function requestClose(): Promise<void> {
    if (!(await discardChanges(failures.length > 0))) return;
    discardFailures();
    onClose();
  }

  const submitCard = form.handleSubmit((text) => void clearFormAndAddCard(text));
  const submitLastCard = form.handleSubmit(async (text) => {
    if (await clearFormAndAddCard(text)) await requestClose();
  });

  function finishEntry(): Promise<void> {
    return Object.values(form.getValues()).some(Boolean) ? submitLastCard() : requestClose();
  }

  return (
    <BottomSheet
      // A write that fails after the sheet has closed opens it again.
      isVisible={isVisible || failures.length > 0}
      onClose={requestClose}
      title={t('courseEditor.entry.title')}
      footer={
        <ButtonRow>
          <Button label={t('common.done')} variant="secondary" onPress={finishEntry} />
          <Button testID="save-card" label={t('courseEditor.card.add')} icon="add" onPress={submitCard} />
        </ButtonRow>
      }
    >
      {failures.length > 0 ? (
        <Banner
          tone="danger"
          title={t('courseEditor.entry.notSaved', {
            fronts: failures.map(({ text }) => text.front).join(' · '),
          })}
          message={describeDatabaseError(failures[0].error, t)}
          action={{ label: t('common.retry'), onPress: retryFailures }}
        />
      ) : (
        <CardEntryStatus lastAddedCard={addedCards.at(-1)} cardCount={course.cardCount} />
      )}
      <CardFormFields form={form} course={course} addedCards={addedCards} onSubmit={submitCard} />
    </BottomSheet>
  );
}
