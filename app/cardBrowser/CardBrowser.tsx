import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardListFallback } from '@/components/cards/CardListFallback';
import { StudyDirectionSwitch } from '@/components/courses/StudyDirectionSwitch';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { CardWithReviewItem } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useScrollReset } from '@/hooks/useScrollReset';

import { BrowserCardRow } from './BrowserCardRow';
import { CardActions } from './CardActions';
import { CardDetailsSheet } from './CardDetailsSheet';
import type { CardFilter } from './cardFilters';
import { FilterChips } from './FilterChips';
import { NoCardsState } from './NoCardsState';
import { SelectButton } from './SelectButton';
import { useCardSearch } from './useCardSearch';
import { useCardSelection } from './useCardSelection';

type CardBrowserProps = { course: UserCourse; initialQuery?: string };

export function CardBrowser({ course, initialQuery = '' }: CardBrowserProps): ReactElement {
  const { t } = useI18n();
  const [query, setQuery] = useState(initialQuery);
  const [filter, setFilter] = useState<CardFilter>('all');
  const [openedEntry, setOpenedEntry] = useState<CardWithReviewItem | null>(null);
  const deferredQuery = useDeferredValue(query);
  const { cardsResult, matchesByFilter } = useCardSearch(course.id, deferredQuery);
  const listRef = useScrollReset<CardWithReviewItem>(`${filter}/${deferredQuery}`);
  const selection = useCardSelection(cardsResult.data);

  const matches = matchesByFilter[filter];
  const isSelecting = selection.selectedIds !== null;
  useHardwareBack(selection.endSelection, isSelecting);

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      testID="card-browser"
      title={
        isSelecting
          ? t('cardBrowser.selectedCount', { count: selection.selectedEntries.length })
          : course.title
      }
      leading={isSelecting ? 'close' : 'back'}
      onLeadingPress={isSelecting ? selection.endSelection : undefined}
      isScrollable={false}
      isPadded={false}
      actions={matches.length > 0 && <SelectButton selection={selection} matches={matches} />}
      header={
        course.storedCardCount > 0 && (
          <>
            <SearchField value={query} onChangeText={setQuery} placeholder={t('cardBrowser.search')} />
            <FilterChips
              value={filter}
              onChange={setFilter}
              matchesByFilter={cardsResult.data && matchesByFilter}
            />
          </>
        )
      }
      footer={
        isSelecting && (
          <CardActions
            course={course}
            entries={selection.selectedEntries}
            onFinished={selection.endSelection}
          />
        )
      }
    >
      <ScreenList
        ref={listRef}
        data={matches}
        keyExtractor={({ card }) => card.id}
        renderItem={({ item }) => (
          <BrowserCardRow
            entry={item}
            course={course}
            isSelected={selection.selectedIds?.has(item.card.id)}
            onPress={() => (isSelecting ? selection.toggleCard(item) : setOpenedEntry(item))}
            onLongPress={() => selection.toggleCard(item)}
          />
        )}
        ListHeaderComponent={
          query === '' && filter === 'all' && matches.length > 0 ? (
            <StudyDirectionSwitch course={course} />
          ) : null
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          <CardListFallback result={cardsResult}>
            <NoCardsState course={course} onClearFilters={clearFilters} />
          </CardListFallback>
        }
      />
      <CardDetailsSheet course={course} entry={openedEntry} onClose={() => setOpenedEntry(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
});
