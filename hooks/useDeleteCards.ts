import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';

import { useDatabaseAction } from './useDatabaseAction';

/** Returns a function that asks for confirmation, deletes own cards and resolves to whether it did. */
export function useDeleteCards(): (courseId: string, cardIds: readonly string[]) => Promise<boolean> {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const runDatabaseAction = useDatabaseAction();

  return async (courseId, cardIds) => {
    const count = cardIds.length;
    const isConfirmed = await confirm({
      title: t('courseEditor.deleteCards.title', { count }),
      message: t('courseEditor.deleteCards.message'),
      confirmLabel: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return runDatabaseAction(async (database) => {
      await database.deleteCards(courseId, cardIds);
      showToast(t('courseEditor.deleteCards.done', { count }), { tone: 'success' });
    });
  };
}
