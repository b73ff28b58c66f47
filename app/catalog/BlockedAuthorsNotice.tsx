import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import { useBlockedAuthors } from '@/hooks/useBlockedAuthors';

export function BlockedAuthorsNotice(): ReactElement | null {
  const { t } = useI18n();
  const { blockedAuthorIds, unblockAuthors } = useBlockedAuthors();
  if (blockedAuthorIds.length === 0) return null;

  return (
    <Banner
      icon="eye-off-outline"
      message={t('catalog.blocking.hiddenCount', { count: blockedAuthorIds.length })}
      action={{ label: t('catalog.blocking.unblockAll'), onPress: () => unblockAuthors(blockedAuthorIds) }}
    />
  );
}
