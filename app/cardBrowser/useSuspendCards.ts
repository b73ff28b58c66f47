import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import type { CardWithReviewItem } from '@/data/userDatabase';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';

type SetCardsSuspended = (entries: readonly CardWithReviewItem[], isSuspended: boolean) => Promise<boolean>;

export function isCardSuspended({ reviewItem }: CardWithReviewItem): boolean {
  return reviewItem?.isSuspended ?? false;
}

/** Returns a function that suspends or resumes cards, offers to undo it and resolves to whether it succeeded. */
export function useSuspendCards(courseId: string): SetCardsSuspended {
  const { t } = useI18n();
  const { showToast } = useToast();
  const runDatabaseAction = useDatabaseAction();

  function storeSuspension(cardIds: readonly string[], isSuspended: boolean): Promise<boolean> {
    return runDatabaseAction((database) => database.setCardsSuspended(courseId, cardIds, isSuspended));
  }

  return async (entries, isSuspended) => {
    const changedIds = entries
      .filter((entry) => isCardSuspended(entry) !== isSuspended)
      .map(({ card }) => card.id);
    if (!(await storeSuspension(changedIds, isSuspended))) return false;
    showToast(
      t(isSuspended ? 'cardBrowser.suspended' : 'cardBrowser.resumed', { count: changedIds.length }),
      {
        tone: 'success',
        action: { label: t('common.undo'), onPress: () => storeSuspension(changedIds, !isSuspended) },
      },
    );
    return true;
  };
}
