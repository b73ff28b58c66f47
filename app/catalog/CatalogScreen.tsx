import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { DISABLED_STYLE } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { CATALOG_PAGE_SIZE, EMPTY_CATALOG_FILTERS } from '@/domain/catalog/catalogQuery';
import { MAX_COURSE_TITLE_LENGTH } from '@/domain/course';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { createCatalogSearchStore } from '@/stores/catalogSearchStore';

import { CatalogFilterBar } from './CatalogFilterBar';
import { CatalogList } from './CatalogList';

export function CatalogScreen(): ReactElement {
  const { t } = useI18n();
  const services = useServices();
  const isOnline = useIsOnline();
  const { nativeLang, targetLang } = useProfile();
  const searchStore = useMemo(
    () =>
      createCatalogSearchStore(services, {
        ...EMPTY_CATALOG_FILTERS,
        langFrom: nativeLang,
        langTo: targetLang,
      }),
    [services, nativeLang, targetLang],
  );
  const search = useStore(searchStore);

  useEffect(() => searchStore.getState().cancelLoad, [searchStore]);
  useFocusEffect(
    useCallback(() => {
      const { entries, reloadEntries } = searchStore.getState();
      // Reloading more than one page would lose the scroll position.
      if (isOnline && entries.length <= CATALOG_PAGE_SIZE) void reloadEntries();
    }, [isOnline, searchStore]),
  );

  return (
    <Screen
      testID="catalog-screen"
      title={t('catalog.title')}
      isScrollable={false}
      isPadded={false}
      header={
        <>
          <SearchField
            testID="catalog-search"
            value={search.filters.searchText}
            onChangeText={search.setSearchText}
            placeholder={t('catalog.search')}
            maxLength={MAX_COURSE_TITLE_LENGTH}
            readOnly={!isOnline}
            style={!isOnline && DISABLED_STYLE}
          />
          <CatalogFilterBar filters={search.filters} isDisabled={!isOnline} onChange={search.updateFilters} />
        </>
      }
    >
      <CatalogList
        search={search}
        banner={isOnline ? null : <OfflineBanner message={t('catalog.offline')} />}
      />
    </Screen>
  );
}
