import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatalogRow } from '@/components/catalog/CatalogRow';
import { ScreenList } from '@/components/ui/ScreenList';
import { SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { useScrollReset } from '@/hooks/useScrollReset';
import type { CatalogSearchState } from '@/stores/catalogSearchStore';

import { BlockedAuthorsNotice } from './BlockedAuthorsNotice';
import { buildListItems, type CatalogListItem } from './buildListItems';
import { CatalogListStatus } from './CatalogListStatus';
import { CatalogSectionHeader } from './CatalogSectionHeader';

type CatalogListProps = { search: CatalogSearchState; banner: ReactElement | null };

export function CatalogList({ search, banner }: CatalogListProps): ReactElement {
  const { filters, entries, status } = search;
  const { blockedAuthorIds } = useProfile();
  const listRef = useScrollReset<CatalogListItem>(filters);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => buildListItems(entries, blockedAuthorIds), [entries, blockedAuthorIds]);
  const showsLanguages = filters.langTo === null || filters.langFrom === null;

  async function refreshEntries(): Promise<void> {
    setIsRefreshing(true);
    await search.reloadEntries();
    setIsRefreshing(false);
  }

  return (
    <ScreenList
      ref={listRef}
      testID="catalog-list"
      data={items}
      extraData={showsLanguages}
      keyExtractor={(item) => (item.type === 'course' ? item.entry.id : item.section)}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item.type === 'course' ? (
            <CatalogRow entry={item.entry} showsLanguages={showsLanguages} />
          ) : (
            <CatalogSectionHeader section={item.section} />
          )}
        </View>
      )}
      ListHeaderComponent={banner}
      ListFooterComponent={
        <View style={styles.footer}>
          <CatalogListStatus search={search} isEmpty={items.length === 0} />
          <BlockedAuthorsNotice />
        </View>
      }
      onEndReached={status === 'loaded' && items.length > 0 ? search.loadMoreEntries : undefined}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refreshEntries}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  footer: { gap: SPACING.md },
});
