import { FakeClock } from '@/dev/fakes/FakeClock';
import { EMPTY_CATALOG_FILTERS } from '@/domain/catalog/catalogQuery';
import { createCatalogSearchStore, SEARCH_DEBOUNCE_MS } from '@/stores/catalogSearchStore';

let clock;
let listEntries;
let store;

beforeEach(() => {
  clock = new FakeClock(0);
  listEntries = jest.fn().mockResolvedValue(createPage([]));
  store = createCatalogSearchStore({ catalog: { listEntries }, clock }, EMPTY_CATALOG_FILTERS);
});

function createPage(titles, nextCursor = null) {
  return { entries: titles.map((title) => ({ id: title, title })), nextCursor };
}

function listTitles() {
  return store.getState().entries.map((entry) => entry.title);
}

test('typing narrows the loaded entries at once and queries once it pauses', async () => {
  listEntries.mockResolvedValueOnce(createPage(['Travel', 'Grammar']));
  await store.getState().reloadEntries();

  for (const searchText of ['t', 'tr', 'tra']) store.getState().setSearchText(searchText);
  expect(listTitles()).toEqual(['Travel']);

  clock.advanceTime(SEARCH_DEBOUNCE_MS);
  expect(listEntries.mock.calls.map(([filters]) => filters.searchText)).toEqual(['', 'tra']);
});

test('a late response to earlier filters is discarded', async () => {
  let resolveEarlierPage;
  listEntries.mockReturnValueOnce(new Promise((resolve) => (resolveEarlierPage = resolve)));
  listEntries.mockResolvedValueOnce(createPage(['B1 course']));

  const earlierLoad = store.getState().updateFilters({ level: 'A1' });
  await store.getState().updateFilters({ level: 'B1' });
  resolveEarlierPage(createPage(['A1 course']));
  await earlierLoad;

  expect(listTitles()).toEqual(['B1 course']);
});

test('a failed second page keeps the first, and is retried from its cursor', async () => {
  listEntries
    .mockResolvedValueOnce(createPage(['First'], 'cursor-1'))
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValueOnce(createPage(['Second']));
  await store.getState().reloadEntries();

  await store.getState().loadMoreEntries();
  expect(store.getState().status).toBe('failed');
  await store.getState().loadMoreEntries();

  expect(listTitles()).toEqual(['First', 'Second']);
  expect(listEntries).toHaveBeenLastCalledWith(EMPTY_CATALOG_FILTERS, 'cursor-1');
});

test('nothing is requested after the last page', async () => {
  await store.getState().reloadEntries();
  await store.getState().loadMoreEntries();

  expect(listEntries).toHaveBeenCalledTimes(1);
});

test('a search reads at most five pages without a match', async () => {
  listEntries.mockResolvedValue(createPage([], 'cursor'));
  await store.getState().reloadEntries();

  expect(listEntries).toHaveBeenCalledTimes(5);
  expect(store.getState()).toMatchObject({ status: 'loaded', nextCursor: 'cursor' });
});
