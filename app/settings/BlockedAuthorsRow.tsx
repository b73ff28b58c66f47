import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useBlockedAuthors } from '@/hooks/useBlockedAuthors';

export function BlockedAuthorsRow(): ReactElement {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { blockedAuthorIds, unblockAuthors } = useBlockedAuthors();
  const count = blockedAuthorIds.length;
  const title = t('settings.blockedAuthors.title');
  const message =
    count > 0 ? t('catalog.blocking.hiddenCount', { count }) : t('settings.blockedAuthors.none');

  async function confirmUnblocking(): Promise<void> {
    const isConfirmed = await confirm({ title, message, confirmLabel: t('catalog.blocking.unblockAll') });
    if (isConfirmed) await unblockAuthors(blockedAuthorIds);
  }

  return (
    <ListRow
      icon="eye-off"
      tone="warning"
      title={title}
      subtitle={message}
      onPress={count > 0 ? confirmUnblocking : undefined}
    />
  );
}
