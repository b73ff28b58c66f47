import type { ReactElement } from 'react';

import { CardFormFields } from '@/components/CardFormFields';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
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
  const { form, discardChanges } = useDraftForm<CardText>({
    schema: cardTextSchema,
    initialValues: initialText,
    draftTarget: null,
  });

  function saveText(text: CardText): void {
    onSave(text);
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (await discardChanges()) onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={requestClose}
      title={t('courseEditor.card.edit')}
      footer={<Button testID="save-card" label={t('common.save')} onPress={form.handleSubmit(saveText)} />}
    >
      <CardFormFields form={form} course={languages} />
    </BottomSheet>
  );
}
