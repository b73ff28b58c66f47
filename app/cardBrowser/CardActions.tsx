import { useState, type ReactElement } from 'react';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useI18n } from '@/contexts/I18nContext';
import type { CardWithReviewItem } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';
import { useDeleteCards } from '@/hooks/useDeleteCards';

import { isCardSuspended, useSuspendCards } from './useSuspendCards';

type BulkAction = 'suspend' | 'resume' | 'delete';

type CardActionsProps = {
  course: UserCourse;
  entries: readonly CardWithReviewItem[];
  onEdit?: () => void;
  /** Called once the cards are suspended, resumed or deleted. */
  onFinished: () => void;
};

export function CardActions({ course, entries, onEdit, onFinished }: CardActionsProps): ReactElement {
  const { t } = useI18n();
  const deleteCards = useDeleteCards();
  const setCardsSuspended = useSuspendCards(course.id);
  const [runningAction, setRunningAction] = useState<BulkAction | null>(null);

  async function runAction(action: BulkAction): Promise<void> {
    setRunningAction(action);
    const isApplied =
      action === 'delete'
        ? await deleteCards(
            course.id,
            entries.map(({ card }) => card.id),
          )
        : await setCardsSuspended(entries, action === 'suspend');
    setRunningAction(null);
    if (isApplied) onFinished();
  }

  function getButtonProps(action: BulkAction): ButtonAction {
    return {
      label: t(`cardBrowser.actions.${action}`),
      isLoading: runningAction === action,
      isDisabled: entries.length === 0 || runningAction !== null,
      onPress: () => runAction(action),
    };
  }

  const canResume = entries.some(isCardSuspended);
  const canSuspend = entries.length === 0 || !entries.every(isCardSuspended);
  return (
    <ButtonRow>
      {course.kind === 'own' && onEdit && (
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant="secondary"
          size="compact"
          onPress={onEdit}
        />
      )}
      {canSuspend && (
        <Button {...getButtonProps('suspend')} icon="pause" variant="secondary" size="compact" />
      )}
      {canResume && <Button {...getButtonProps('resume')} icon="play" variant="secondary" size="compact" />}
      {course.kind === 'own' && (
        <Button {...getButtonProps('delete')} icon="trash-outline" variant="danger" size="compact" />
      )}
    </ButtonRow>
  );
}
