import { randomUUID } from 'node:crypto';

import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeDocumentPicker } from '@/dev/fakes/FakeDocumentPicker';
import { FakeFileStorage } from '@/dev/fakes/FakeFileStorage';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeSyncBackend } from '@/dev/fakes/FakeSyncBackend';
import { nodeSqlite } from '@/dev/fakes/nodeSqlite';
import { createImportStore } from '@/stores/importStore';
import { SteppingClock } from '@/tests/support/importFiles';
import { COURSE_FIELDS, START_TIME } from '@/tests/support/syncFixtures';

const NEW_COURSE = { kind: 'new', fields: COURSE_FIELDS };
const SHORT_LIST = 'la olla,pot\nla taza,cup';
const LONG_LIST = Array.from({ length: 3000 }, (_, index) => `front ${index},back ${index}`).join('\n');

async function createHarness() {
  const clock = new SteppingClock(START_TIME);
  const fileStorage = new FakeFileStorage();
  const documentPicker = new FakeDocumentPicker();
  const database = await openUserDatabase({
    userId: 'user-1',
    clock,
    fileStorage,
    keyValueStorage: new FakeKeyValueStorage(),
    syncBackend: new FakeSyncBackend(() => START_TIME),
    createUuid: randomUUID,
  });
  const store = createImportStore({ clock, database, documentPicker, sqlite: nodeSqlite });

  async function importText(text, destination = NEW_COURSE) {
    await store.getState().readText(text);
    await store.getState().saveCards(destination);
    return store.getState().result;
  }
  function cancelDuringStage(stage) {
    store.subscribe(({ progress, cancelActivity }) => progress?.stage === stage && cancelActivity());
  }
  return { store, database, documentPicker, fileStorage, importText, cancelDuringStage };
}

test('a second import of a list adds only its new rows and keeps edits', async () => {
  const { database, importText } = await createHarness();
  const { courseId } = await importText(SHORT_LIST);
  const [{ card }] = await database.listCards(courseId);
  await database.updateCard({ courseId, cardId: card.id }, { back: 'cooking pot' });

  const result = await importText(`el vaso,glass\n${SHORT_LIST}`, { kind: 'existing', courseId });

  expect(result).toEqual({ courseId, addedCount: 1, existingCount: 2 });
  expect((await database.listCards(courseId)).map(({ card }) => card.back)).toEqual([
    'cooking pot',
    'cup',
    'glass',
  ]);
});

test('a row with the text of a typed card is not added', async () => {
  const { database, importText } = await createHarness();
  const courseId = await database.createCourse(COURSE_FIELDS);
  await database.addCard(courseId, { front: 'la olla', back: 'pot' });

  expect(await importText(SHORT_LIST, { kind: 'existing', courseId })).toMatchObject({
    addedCount: 1,
    existingCount: 1,
  });
});

test('two requests to save create one course', async () => {
  const { store, database } = await createHarness();
  await store.getState().readText(SHORT_LIST);

  await Promise.all([store.getState().saveCards(NEW_COURSE), store.getState().saveCards(NEW_COURSE)]);

  expect(database.getSnapshot().courses).toMatchObject([{ cardCount: 2 }]);
});

test('a long list reports increasing progress', async () => {
  const { store } = await createHarness();
  const fractions = [];
  store.subscribe(({ progress }) => progress?.stage === 'converting' && fractions.push(progress.fraction));

  await store.getState().readText(LONG_LIST);

  expect(new Set(fractions).size).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

test('cancelling while reading closes the file and shows no failure', async () => {
  const { store, documentPicker, cancelDuringStage } = await createHarness();
  documentPicker.queueFile('words.csv', LONG_LIST);
  cancelDuringStage('converting');

  await store.getState().pickFile();

  expect(store.getState()).toMatchObject({ activity: null, source: null, failure: null });
  expect(documentPicker.openDocumentCount).toBe(0);
});

test('cancelling while saving leaves no course and keeps the preview', async () => {
  const { store, database, importText, cancelDuringStage } = await createHarness();
  cancelDuringStage('saving');

  expect(await importText(LONG_LIST)).toBeNull();
  expect(database.getSnapshot().courses).toEqual([]);
  expect(store.getState().source.preview.cards).toHaveLength(3000);
});

test('a full disk is reported, and a retry imports into a single course', async () => {
  const { store, database, fileStorage, importText } = await createHarness();
  fileStorage.freeBytes = 0;
  await importText(LONG_LIST);
  expect(store.getState().failure).toEqual({ code: 'storage_full' });

  fileStorage.freeBytes = Infinity;
  await store.getState().saveCards(NEW_COURSE);

  expect(database.getSnapshot().courses).toMatchObject([{ cardCount: 3000 }]);
});
