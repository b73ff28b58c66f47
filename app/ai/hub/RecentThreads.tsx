import type { ReactElement } from 'react';

import { HistoryStatus } from '@/app/ai/HistoryStatus';
import { useOnlineRefresh } from '@/app/ai/useOnlineRefresh';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStoreWhileFocused } from '@/hooks/useStoreWhileFocused';

import { ThreadRow } from './ThreadRow';

export function RecentThreads(): ReactElement | null {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const list = useStoreWhileFocused(useUserStores().aiStores.threadListStore, (state) => state);
  const hasThreads = list.items.length > 0;
  useOnlineRefresh(list.reloadItems);

  if (!isOnline && !hasThreads) return null;
  return (
    <>
      <SectionHeader title={t('ai.hub.recent')} />
      {hasThreads && (
        <ListGroup>
          {list.items.map((thread) => (
            <ThreadRow key={thread.id} thread={thread} />
          ))}
        </ListGroup>
      )}
      {list.isLoaded && !hasThreads && (
        <Banner tone="neutral" icon="chatbubbles-outline" message={t('ai.hub.noChats')} />
      )}
      <HistoryStatus list={list} />
    </>
  );
}
