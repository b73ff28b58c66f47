import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useI18n();
  const { confirm } = useDialog();

  return () =>
    confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
