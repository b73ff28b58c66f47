import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useDatabaseAction } from '@/hooks/useDatabaseAction';
import { useProfile } from '@/hooks/useProfile';

interface BlockedAuthors {
  readonly blockedAuthorIds: readonly string[];
  /** Asks for confirmation first. */
  blockAuthor(authorId: string): Promise<void>;
  unblockAuthors(authorIds: readonly string[]): Promise<void>;
}

export function useBlockedAuthors(): BlockedAuthors {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const runDatabaseAction = useDatabaseAction();
  const { blockedAuthorIds } = useProfile();

  async function saveAuthorIds(authorIds: readonly string[]): Promise<void> {
    await runDatabaseAction((database) => database.updateProfile({ blockedAuthorIds: authorIds }));
  }

  return {
    blockedAuthorIds,

    async blockAuthor(authorId) {
      const isConfirmed = await confirm({
        title: t('catalog.blocking.title'),
        message: t('catalog.blocking.message'),
        confirmLabel: t('catalog.blocking.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) await saveAuthorIds([...blockedAuthorIds, authorId]);
    },

    unblockAuthors: (authorIds) => saveAuthorIds(blockedAuthorIds.filter((id) => !authorIds.includes(id))),
  };
}
