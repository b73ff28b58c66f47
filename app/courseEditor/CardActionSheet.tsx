import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useI18n } from '@/contexts/I18nContext';
import type { Card } from '@/domain/card';
import type { UserCourse } from '@/domain/course';
import { useDeleteCards } from '@/hooks/useDeleteCards';
import { useSheetTarget } from '@/hooks/useSheetTarget';

type CardActionSheetProps = {
  target: { card: Card; index: number } | null;
  course: UserCourse;
  onClose: () => void;
  onEdit: (card: Card) => void;
  onMove: (card: Card, index: number) => void;
};

export function CardActionSheet({
  target,
  course,
  onClose,
  onEdit,
  onMove,
}: CardActionSheetProps): ReactElement | null {
  const { t } = useI18n();
  const deleteCards = useDeleteCards();
  const sheet = useSheetTarget(target);
  if (!sheet) return null;
  const { card, index } = sheet.target;

  return (
    <ActionSheet
      isVisible={sheet.isVisible}
      onClose={onClose}
      title={card.front}
      titleLang={course.langTo}
      actions={[
        { label: t('courseEditor.card.edit'), icon: 'create-outline', onPress: () => onEdit(card) },
        {
          label: t('courseEditor.card.move'),
          icon: 'swap-vertical',
          isDisabled: course.cardCount < 2,
          onPress: () => onMove(card, index),
        },
        {
          label: t('courseEditor.card.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteCards(card.courseId, [card.id]),
        },
      ]}
    />
  );
}
