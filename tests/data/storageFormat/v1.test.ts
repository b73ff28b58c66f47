// v1Storage.json is what installed apps hold, so never regenerate it: a change that fails here needs a migration.
// The app's code wrote it with 4 cards a file and 2 items a shard, so that a few cards need an index and shards.
import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import { readDownloadRecord } from '@/data/downloads/downloadFiles';
import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeNotifications } from '@/dev/fakes/FakeNotifications';
import { editSchema } from '@/domain/sync/changes';
import { createTranslatorStore } from '@/stores/ai/translatorStore';
import { loadAuthStore } from '@/stores/authStore';
import { createDraftStore } from '@/stores/draftStore';
import { loadPreferencesStore } from '@/stores/preferencesStore';
import { createRemindersStore } from '@/stores/remindersStore';
import { createUserDataStore } from '@/stores/userDataStore';
import { createLocalDevice } from '@/tests/support/localDevice';
import { createImportedCards, readUserData } from '@/tests/support/syncFixtures';

import expected from './v1Expected.json';
import storage from './v1Storage.json';

const STORED_AT = Date.parse('2026-03-02T09:00:00Z');
const { signal: disposeSignal } = new AbortController();

let device;
let database;

beforeEach(async () => {
  device = createLocalDevice({ time: STORED_AT });
  await device.keyValueStorage.multiSet(Object.entries(storage.values));
  for (const [path, content] of Object.entries(storage.files))
    await device.fileStorage.writeFile(path, content);
  database = await openUserDatabase(device);
});

describe('the database', () => {
  test('has the profile, courses, cards, progress and history', async () => {
    const { activeDates, cards, ...otherData } = await readUserData(database);
    const [ownCards, catalogCards, importedCards] = cards;

    expect({
      ...otherData,
      activeDates: [...activeDates],
      cards: [ownCards, catalogCards, importedCards.slice(0, 1)],
    }).toMatchObject(expected);
  });

  test('has the study counts', () => {
    expect(database.getStudyOverview(STORED_AT).total).toMatchObject({
      dueCount: 4,
      unseenCount: 22,
      studiedCount: 6,
    });
  });

  test('has the maturity of each card', async () => {
    expect(await database.countCardsByMaturity()).toEqual({
      mature: 2,
      young: 2,
      learning: 1,
      suspended: 1,
      new: 22,
    });
  });

  test('finds a lapsed card through the indexes', async () => {
    const [reference] = await database.listScheduledCards({ minLapses: 8 });

    expect((await database.getCard(reference)).card.front).toBe('la sartén');
  });

  test('adds nothing when the same cards are imported again', async () => {
    const outcome = await database.importCards(expected.courses[2].id, createImportedCards(21));

    expect(outcome).toMatchObject({ addedCount: 0, existingCount: 21 });
  });

  test('has every queued change', () => {
    expect(database.getSnapshot().syncStatus).toMatchObject({ queuedCount: 14, errorCode: null });
  });

  test("uploads edits that match the server's schema", async () => {
    const syncEdits = jest.spyOn(device.syncBackend, 'syncEdits');

    await database.sync();

    const edits = syncEdits.mock.calls.flatMap(([, batch]) => batch);
    expect(edits.filter((edit) => editSchema.safeParse(edit).success)).toHaveLength(30);
  });
});

describe('the other stored values', () => {
  test.each([
    ['drafts', createDraftStore, { drafts: [{ kind: 'card', changes: { front: 'el pla' } }] }],
    ['reminders', createRemindersStore, { settings: { status: 'enabled' } }],
    ['translator languages', createTranslatorStore, { languagePair: { srcLang: 'en', dstLang: 'ja' } }],
  ])('include the %s', async (_name, createUserStore, expectedState) => {
    const store = createUserStore({
      userId: device.userId,
      services: { ...device, notifications: new FakeNotifications() },
      userDataStore: createUserDataStore(database, device.clock, disposeSignal),
      disposeSignal,
    });
    await waitUntilIdle();

    expect(store.getState()).toMatchObject(expectedState);
  });

  test('include the download', async () => {
    expect(await readDownloadRecord(device, 'spanish-basics')).toMatchObject({ downloadedVersion: 1 });
  });

  test('include the preferences', async () => {
    expect((await loadPreferencesStore(device, ['de'])).getState()).toMatchObject({
      uiLang: 'en',
      theme: 'dark',
    });
  });

  test('include the signed-in user', async () => {
    const store = await loadAuthStore({ ...device, auth: { subscribe: () => jest.fn() } }, disposeSignal);

    expect(store.getState().user).toMatchObject({ id: 'user-1' });
  });
});
