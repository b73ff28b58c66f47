import type { ReactElement } from 'react';

import { CardEditorSheet } from '@/components/cards/CardEditorSheet';
import { ReportSheet } from '@/components/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useI18n } from '@/contexts/I18nContext';
import type { Card } from '@/domain/card';

import { GradeHelpSheet } from './GradeHelpSheet';
import type { CardAction, CardSheetName } from './useCardActions';

/** Holds its card, because a sync can replace the current card while the sheet is open. */
export type OpenCardSheet = { name: CardSheetName; card: Card };

type CardSheetsProps = {
  openSheet: OpenCardSheet | null;
  currentCardId: string;
  /** These act on the current card. */
  menuActions: CardAction[];
  onClose: () => void;
};

export function CardSheets({
  openSheet,
  currentCardId,
  menuActions,
  onClose,
}: CardSheetsProps): ReactElement {
  const { t } = useI18n();
  const reportedCard = openSheet?.name === 'report' ? openSheet.card : null;

  return (
    <>
      <ActionSheet
        isVisible={openSheet?.name === 'menu' && openSheet.card.id === currentCardId}
        title={t('study.menu.title')}
        actions={menuActions}
        onClose={onClose}
      />
      <CardEditorSheet
        target={openSheet?.name === 'editor' ? { card: openSheet.card } : null}
        onClose={onClose}
      />
      <ReportSheet
        target={reportedCard && { kind: 'card', courseId: reportedCard.courseId, cardId: reportedCard.id }}
        onClose={onClose}
      />
      <GradeHelpSheet isVisible={openSheet?.name === 'gradeHelp'} onClose={onClose} />
    </>
  );
}
