import type { ReactElement } from 'react';

import { CardFormFields } from '@/components/cards/CardFormFields';
import { FormSheet } from '@/components/FormSheet';
import { useI18n } from '@/contexts/I18nContext';
import { type CardText, cardTextSchema } from '@/domain/card';
import { useDraftForm } from '@/hooks/useDraftForm';

type ProposalEditorSheetProps = {
  isVisible: boolean;
  initialText: CardText;
  langTo: string;
  langFrom: string;
  onSave: (text: CardText) => void;
  onClose: () => void;
};

/** Edits a card that belongs to no course yet. */
export function ProposalEditorSheet({
  isVisible,
  initialText,
  onSave,
  onClose,
  ...languages
}: ProposalEditorSheetProps): ReactElement {
  const { t } = useI18n();
  const draftForm = useDraftForm<CardText>({
    schema: cardTextSchema,
    initialValues: initialText,
    draftTarget: null,
  });

  function saveText(text: CardText): void {
    onSave(text);
    onClose();
  }

  return (
    <FormSheet
      draftForm={draftForm}
      isVisible={isVisible}
      title={t('courseEditor.card.edit')}
      submitLabel={t('common.save')}
      onSubmit={saveText}
      onClose={onClose}
    >
      <CardFormFields form={draftForm.form} course={languages} />
    </FormSheet>
  );
}
