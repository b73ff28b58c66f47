import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import type { UserDatabase } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import { MAX_CARDS_PER_COURSE } from '@/domain/course';
import type { Translate } from '@/locales/createTranslate';

type RunDatabaseAction = (action: (database: UserDatabase) => Promise<unknown>) => Promise<boolean>;

/** Explains to the user why a change to the database was rejected. */
export function describeDatabaseError(error: unknown, t: Translate): string {
  const code = error instanceof UserDatabaseError ? error.code : null;
  switch (code) {
    case 'storage_full':
    case 'corrupt_data':
    case 'not_found':
      return t(`courseEditor.errors.${code}`);
    case 'card_limit_exceeded':
      return t('courseEditor.errors.card_limit_exceeded', { limit: MAX_CARDS_PER_COURSE });
    default:
      return t('courseEditor.errors.unknown');
  }
}

/** Returns a function that runs a change, shows its failure in a toast and resolves to whether it succeeded. */
export function useDatabaseAction(): RunDatabaseAction {
  const { t } = useI18n();
  const { showToast } = useToast();
  const { database } = useUserStores();

  return async (action) => {
    try {
      await action(database);
      return true;
    } catch (error) {
      showToast(describeDatabaseError(error, t), { tone: 'danger' });
      return false;
    }
  };
}
