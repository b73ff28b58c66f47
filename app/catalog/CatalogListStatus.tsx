import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useI18n } from '@/contexts/I18nContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CatalogSearchState } from '@/stores/catalogSearchStore';

import { CatalogSkeleton } from './CatalogSkeleton';
import { NoCoursesFound } from './NoCoursesFound';

type CatalogListStatusProps = { search: CatalogSearchState; isEmpty: boolean };

/** What follows the rows of the catalog, or takes their place. */
export function CatalogListStatus({ search, isEmpty }: CatalogListStatusProps): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { status, nextCursor, loadMoreEntries } = search;

  if (!isOnline) {
    return isEmpty ? (
      <EmptyState
        icon="airplane"
        title={t('catalog.offlineState.title')}
        message={t('catalog.offlineState.message')}
        action={{
          label: t('catalog.offlineState.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'MyCourses' }),
        }}
      />
    ) : null;
  }
  if (status === 'loading') return isEmpty ? <CatalogSkeleton /> : <LoadingState />;
  if (status === 'failed') {
    return isEmpty ? (
      <ErrorState title={t('catalog.loadFailed')} onRetry={loadMoreEntries} />
    ) : (
      <Banner
        tone="danger"
        message={t('catalog.loadMoreFailed')}
        action={{ label: t('common.retry'), onPress: loadMoreEntries }}
      />
    );
  }
  if (nextCursor !== null)
    return <Button variant="ghost" label={t('catalog.showMore')} onPress={loadMoreEntries} />;
  return isEmpty ? <NoCoursesFound filters={search.filters} onChange={search.updateFilters} /> : null;
}
