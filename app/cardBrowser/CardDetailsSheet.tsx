import { useState, type ReactElement } from 'react';

import { CardEditorSheet, type CardEditorTarget } from '@/components/cards/CardEditorSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { useI18n } from '@/contexts/I18nContext';
import type { CardWithReviewItem } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';
import { useSheetTarget } from '@/hooks/useSheetTarget';

import { CardActions } from './CardActions';
import { CardContent } from './CardContent';
import { CardSchedule } from './CardSchedule';

type CardDetailsSheetProps = { course: UserCourse; entry: CardWithReviewItem | null; onClose: () => void };

export function CardDetailsSheet({ course, entry, onClose }: CardDetailsSheetProps): ReactElement | null {
  const { t } = useI18n();
  const sheet = useSheetTarget(entry);
  const [editorTarget, setEditorTarget] = useState<CardEditorTarget | null>(null);
  if (!sheet) return null;
  const { card, reviewItem } = sheet.target;

  function openEditor(): void {
    onClose();
    setEditorTarget({ card });
  }

  return (
    <>
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={onClose}
        title={t('cardBrowser.details')}
        footer={
          <CardActions course={course} entries={[sheet.target]} onEdit={openEditor} onFinished={onClose} />
        }
      >
        <CardContent card={card} course={course} />
        <CardSchedule reviewItem={reviewItem} />
      </BottomSheet>
      <CardEditorSheet target={editorTarget} onClose={() => setEditorTarget(null)} />
    </>
  );
}
