import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import { getDownloadErrorCode } from '@/data/downloads/downloadError';

/** Returns a function that awaits an action of the downloads store, and resolves to false after showing its error. */
export function useDownloadAction(): (action: Promise<void>) => Promise<boolean> {
  const { t } = useI18n();
  const { showToast } = useToast();

  return async (action) => {
    try {
      await action;
      return true;
    } catch (error) {
      showToast(t(`downloads.errors.${getDownloadErrorCode(error)}`), { tone: 'danger' });
      return false;
    }
  };
}
