import { createHistoryListStore } from '@/stores/ai/historyListStore';

function createPage(ids, nextCursor = null) {
  return { items: ids.map((id) => ({ id })), nextCursor };
}

test('pages are appended until there is no cursor, and a failed page can be retried', async () => {
  const readPage = jest
    .fn()
    .mockResolvedValueOnce(createPage(['c', 'b'], 2))
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValueOnce(createPage(['a']));
  const store = createHistoryListStore(readPage);
  const { loadMoreItems } = store.getState();

  await loadMoreItems();
  await loadMoreItems();
  expect(store.getState()).toMatchObject({ ...createPage(['c', 'b'], 2), status: 'failed' });
  await loadMoreItems();
  await loadMoreItems();

  expect(store.getState()).toMatchObject({ ...createPage(['c', 'b', 'a']), status: 'idle' });
  expect(readPage.mock.calls).toEqual([[null], [2], [2]]);
});

test('an updated item moves to the front', async () => {
  const store = createHistoryListStore(async () => createPage(['b', 'a']));
  await store.getState().reloadItems();

  store.getState().putItem({ id: 'a' });

  expect(store.getState()).toMatchObject(createPage(['a', 'b']));
});

test('a page read before a deletion does not restore the deleted item', async () => {
  const readPage = jest
    .fn()
    .mockResolvedValueOnce(createPage(['b', 'a']))
    .mockResolvedValueOnce(createPage(['a']));
  const store = createHistoryListStore(readPage);

  const reload = store.getState().reloadItems();
  store.getState().removeItem('b');
  await reload;

  expect(store.getState()).toMatchObject(createPage(['a']));
});
