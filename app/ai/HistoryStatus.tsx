import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/contexts/I18nContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { HistoryListState } from '@/stores/ai/historyListStore';

type HistoryStatusProps = {
  list: Pick<HistoryListState<unknown>, 'status' | 'isLoaded' | 'nextCursor' | 'loadMoreItems'>;
};

/** Follows the oldest item of a list: its loading state, its failure, or the way to the next page. */
export function HistoryStatus({ list }: HistoryStatusProps): ReactElement | null {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { status, isLoaded, nextCursor, loadMoreItems } = list;

  if (!isOnline || (isLoaded && nextCursor === null)) return null;
  if (status === 'failed') {
    return (
      <Banner
        tone="danger"
        message={t('ai.history.failed')}
        action={{ label: t('common.retry'), onPress: loadMoreItems }}
      />
    );
  }
  const isLoading = status === 'loading' || !isLoaded;
  return (
    <Button
      variant="ghost"
      size="compact"
      label={t(isLoading ? 'common.loading' : 'ai.history.showMore')}
      isLoading={isLoading}
      onPress={loadMoreItems}
    />
  );
}
