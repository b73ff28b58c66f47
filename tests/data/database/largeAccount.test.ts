import { openUserDatabase } from '@/data/openUserDatabase';
import { BackendError } from '@/services/backend';
import { createLocalDevice, openLocalDevice } from '@/tests/support/localDevice';
import { addCourse, createImportedCards, createSchedule } from '@/tests/support/syncFixtures';

const createStudiedFields = () => ({ schedule: createSchedule() });

async function listShardKeys({ keyValueStorage }) {
  return (await keyValueStorage.getAllKeys()).filter((key) => key.includes('/items/'));
}

test('a card of a large course is read from the index and one card file', async () => {
  const { database, device } = await openLocalDevice();
  const { courseId } = await addCourse(database, 1100);
  await database.sync();
  const { id: cardId } = await database.addCard(courseId, { front: 'la olla', back: 'pot' });
  await database.sync();
  const restartedDatabase = await openUserDatabase(device);
  const readText = jest.spyOn(device.fileStorage, 'readText');

  expect((await restartedDatabase.getCard({ courseId, cardId })).card.front).toBe('la olla');
  expect(readText).toHaveBeenCalledTimes(2);
});

test('a course that outgrows its shard leaves no old key', async () => {
  const { database, device } = await openLocalDevice();
  const { courseId } = await addCourse(database, 64, createStudiedFields);
  await database.sync();

  await database.importCards(courseId, createImportedCards(65, createStudiedFields));
  await database.sync();

  expect(await listShardKeys(device)).toEqual(
    [0, 1].map((index) => `v1/user-1/db/items/${courseId}/2/${index}`),
  );
});

test('a deleted course leaves no shard and no file', async () => {
  const { database, device } = await openLocalDevice();
  const { courseId } = await addCourse(database, 501, createStudiedFields);
  await database.sync();

  await database.deleteCourse(courseId);
  await database.sync();

  expect(await listShardKeys(device)).toEqual([]);
  expect(device.fileStorage.files.size).toBe(0);
});

describe('a restore that stops after some cards and before their progress', () => {
  /** Of 30 cards the first 25 are studied, in reverse order, so the first cards' items are pulled last. */
  async function openPartlyRestoredDatabase() {
    const { database, device } = await openLocalDevice();
    const { cards } = await addCourse(database, 30);
    for (const card of cards.slice(0, 25).reverse())
      await database.gradeCard({ ...card, grade: 5, elapsedMs: 0 });
    await database.updateProfile({ dailyGoal: 50 });
    await database.sync();

    const syncBackend = Object.assign(device.syncBackend, { pageSize: 1 });
    const pullChanges = syncBackend.pullChanges.bind(syncBackend);
    let pullCount = 0;
    syncBackend.pullChanges = (...parameters) =>
      ++pullCount === 11
        ? Promise.reject(new BackendError('unavailable', 'Lost'))
        : pullChanges(...parameters);
    const restoredDatabase = await openUserDatabase(createLocalDevice({ syncBackend }));
    await restoredDatabase.sync();
    return restoredDatabase;
  }

  test('offers no studied card as new', async () => {
    const database = await openPartlyRestoredDatabase();

    expect(database.getSnapshot().courses).toMatchObject([{ cardCount: 10 }]);
    expect(await database.buildStudyQueue()).toEqual([]);
  });

  test('offers the new cards once it has finished', async () => {
    const database = await openPartlyRestoredDatabase();

    await database.sync();

    expect(await database.buildStudyQueue()).toHaveLength(5);
  });
});
