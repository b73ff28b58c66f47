import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import type { CatalogFilters } from '@/domain/catalog/catalogQuery';
import { matchesSearchText } from '@/domain/catalog/searchTokens';
import type { Catalog, CatalogPage } from '@/services/catalog';
import type { CancelTimer, Clock } from '@/services/clock';

export const SEARCH_DEBOUNCE_MS = 250;
/** After this many pages without a match, the user decides whether to search on. */
const MAX_EMPTY_PAGE_COUNT = 5;

export interface CatalogSearchState {
  readonly filters: CatalogFilters;
  readonly entries: readonly CatalogEntry[];
  /** Null before the first page has loaded and after the last. */
  readonly nextCursor: string | null;
  readonly status: 'loading' | 'loaded' | 'failed';

  /** Narrows the loaded entries at once, and queries the catalog when typing pauses. */
  setSearchText(searchText: string): void;
  updateFilters(changes: Partial<CatalogFilters>): Promise<void>;
  /** Loads the first page. The current entries stay until it arrives. */
  reloadEntries(): Promise<void>;
  /** Loads the next page, or repeats the load that failed. */
  loadMoreEntries(): Promise<void>;
  cancelLoad(): void;
}

export type CatalogSearchStore = StoreApi<CatalogSearchState>;

export function createCatalogSearchStore(
  { catalog, clock }: { readonly catalog: Catalog; readonly clock: Clock },
  initialFilters: CatalogFilters,
): CatalogSearchStore {
  let currentLoadId = 0;
  let cancelDebounceTimer: CancelTimer | undefined;

  async function fetchNonEmptyPage(loadId: number): Promise<CatalogPage> {
    const { filters, nextCursor } = store.getState();
    let page = await catalog.listEntries(filters, nextCursor);
    for (let pageCount = 1; pageCount < MAX_EMPTY_PAGE_COUNT && loadId === currentLoadId; pageCount++) {
      if (page.entries.length > 0 || page.nextCursor === null) break;
      page = await catalog.listEntries(filters, page.nextCursor);
    }
    return page;
  }

  async function loadPage(cursor: string | null): Promise<void> {
    store.getState().cancelLoad();
    const loadId = currentLoadId;
    const previousEntries = cursor === null ? [] : store.getState().entries;
    store.setState({ status: 'loading', nextCursor: cursor });

    const page = await fetchNonEmptyPage(loadId).catch(() => null);
    if (loadId !== currentLoadId) return;
    if (!page) {
      store.setState({ status: 'failed' });
      return;
    }
    // A course that was renamed between two loads can be on both pages.
    const entriesById = new Map([...previousEntries, ...page.entries].map((entry) => [entry.id, entry]));
    store.setState({ status: 'loaded', entries: [...entriesById.values()], nextCursor: page.nextCursor });
  }

  const store: CatalogSearchStore = createStore<CatalogSearchState>((set, get) => ({
    filters: initialFilters,
    entries: [],
    nextCursor: null,
    status: 'loading',

    setSearchText(searchText) {
      const { filters, entries, cancelLoad, reloadEntries } = get();
      cancelLoad();
      set({
        filters: { ...filters, searchText },
        entries: entries.filter((entry) => matchesSearchText(entry.title, searchText)),
        nextCursor: null,
        status: 'loading',
      });
      cancelDebounceTimer = clock.startTimer(reloadEntries, SEARCH_DEBOUNCE_MS);
    },

    updateFilters(changes) {
      set({ filters: { ...get().filters, ...changes }, entries: [] });
      return loadPage(null);
    },

    reloadEntries: () => loadPage(null),

    async loadMoreEntries() {
      const { status, nextCursor } = get();
      if (status === 'failed' || (status === 'loaded' && nextCursor !== null)) await loadPage(nextCursor);
    },

    cancelLoad() {
      currentLoadId++;
      cancelDebounceTimer?.();
    },
  }));
  return store;
}
