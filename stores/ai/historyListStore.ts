import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HistoryPage } from '@/services/aiHistory';

export interface HistoryListState<Item> extends HistoryPage<Item> {
  readonly status: 'idle' | 'loading' | 'failed';
  /** Whether a first page has arrived. */
  readonly isLoaded: boolean;
  /** Replaces the items with the first page. A failure keeps them. */
  reloadItems(): Promise<void>;
  /** Does nothing once `isLoaded` is true. */
  loadFirstPage(): Promise<void>;
  /** Loads the first page that is still missing, if there is one. */
  loadMoreItems(): Promise<void>;
  /** Makes `item` the newest, replacing an item with its id. */
  putItem(item: Item): void;
  removeItem(itemId: string): void;
}

export type HistoryListStore<Item> = StoreApi<HistoryListState<Item>>;

/** A server list that loads page by page, newest first, and shows the device's own changes at once. */
export function createHistoryListStore<Item extends { readonly id: string }>(
  readPage: (cursor: number | null) => Promise<HistoryPage<Item>>,
): HistoryListStore<Item> {
  return createStore<HistoryListState<Item>>((set, get) => {
    async function applyPage(cursor: number | null): Promise<void> {
      const { items } = get();
      const page = await readPage(cursor);
      // The page may predate a change that was made while it loaded.
      if (items !== get().items) return applyPage(cursor);
      set({
        ...page,
        items: cursor === null ? page.items : [...items, ...page.items],
        isLoaded: true,
        status: 'idle',
      });
    }

    async function loadPage(cursor: number | null): Promise<void> {
      if (get().status === 'loading') return;
      set({ status: 'loading' });
      await applyPage(cursor).catch(() => set({ status: 'failed' }));
    }

    function listOtherItems(itemId: string): Item[] {
      return get().items.filter(({ id }) => id !== itemId);
    }

    return {
      items: [],
      nextCursor: null,
      status: 'idle',
      isLoaded: false,
      reloadItems: () => loadPage(null),
      async loadFirstPage(): Promise<void> {
        if (!get().isLoaded) await loadPage(null);
      },
      async loadMoreItems(): Promise<void> {
        const { isLoaded, nextCursor } = get();
        if (!isLoaded || nextCursor !== null) await loadPage(nextCursor);
      },
      putItem: (item) => set({ items: [item, ...listOtherItems(item.id)] }),
      removeItem: (itemId) => set({ items: listOtherItems(itemId) }),
    };
  });
}
