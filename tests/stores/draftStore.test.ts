import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { createDraftStore } from '@/stores/draftStore';
import { flushPromises } from '@/tests/support/flushPromises';

const NEW_COURSE = { kind: 'course' };
const NEW_CARD = { kind: 'card', courseId: 'kitchen' };

async function openStore(
  keyValueStorage,
  { userId = 'user-1', disposeSignal = new AbortController().signal } = {},
) {
  await flushPromises();
  const store = createDraftStore({ userId, services: { keyValueStorage }, disposeSignal });
  await flushPromises();
  return store.getState();
}

let storage;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
});

test('restores drafts after a restart, the latest first', async () => {
  const { saveDraft } = await openStore(storage);
  saveDraft(NEW_CARD, { front: 'cu' });
  saveDraft(NEW_COURSE, { title: 'Travel' });
  saveDraft(NEW_CARD, { front: 'cuchara' });

  expect((await openStore(storage)).drafts).toEqual([
    { ...NEW_CARD, changes: { front: 'cuchara' } },
    { ...NEW_COURSE, changes: { title: 'Travel' } },
  ]);
});

test('removes a draft whose changes are empty', async () => {
  const { saveDraft } = await openStore(storage);
  saveDraft(NEW_CARD, { front: 'c' });
  saveDraft(NEW_CARD, {});

  expect((await openStore(storage)).drafts).toEqual([]);
});

test("removes every draft of a deleted course and no other course's", async () => {
  const { saveDraft, removeCourseDrafts } = await openStore(storage);
  saveDraft(NEW_COURSE, { title: 'Travel' });
  saveDraft(NEW_CARD, { front: 'cuchara' });
  saveDraft({ ...NEW_CARD, cardId: 'card-1' }, { back: 'fork' });
  removeCourseDrafts('kitchen');

  expect((await openStore(storage)).drafts).toEqual([{ ...NEW_COURSE, changes: { title: 'Travel' } }]);
});

test('keeps stored drafts when another is saved before they have loaded', async () => {
  (await openStore(storage)).saveDraft(NEW_COURSE, { title: 'Travel' });
  await flushPromises();
  const dependencies = {
    userId: 'user-1',
    services: { keyValueStorage: storage },
    disposeSignal: new AbortController().signal,
  };
  createDraftStore(dependencies).getState().saveDraft(NEW_CARD, { front: 'cuchara' });

  expect((await openStore(storage)).drafts).toHaveLength(2);
});

test("hides one account's drafts from another", async () => {
  (await openStore(storage)).saveDraft(NEW_COURSE, { title: 'Travel' });

  expect((await openStore(storage, { userId: 'user-2' })).drafts).toEqual([]);
});

test('writes nothing after sign-out', async () => {
  (await openStore(storage, { disposeSignal: AbortSignal.abort() })).saveDraft(NEW_COURSE, {
    title: 'Travel',
  });
  await flushPromises();

  expect(await storage.getAllKeys()).toEqual([]);
});
