import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useProfile } from '@/hooks/useProfile';

import { useProfileUpdate } from './useProfileUpdate';

interface BlockedAuthors {
  readonly blockedAuthorIds: readonly string[];
  /** Asks for confirmation first. */
  blockAuthor(authorId: string): Promise<void>;
  unblockAuthors(authorIds: readonly string[]): Promise<void>;
}

export function useBlockedAuthors(): BlockedAuthors {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const updateProfile = useProfileUpdate();
  const { blockedAuthorIds } = useProfile();

  async function saveAuthorIds(authorIds: readonly string[]): Promise<void> {
    await updateProfile({ blockedAuthorIds: authorIds });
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
