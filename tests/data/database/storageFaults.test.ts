import { openUserDatabase } from '@/data/openUserDatabase';
import { deleteUserStorage, getUserDirectory, getUserKeyPrefix, listStoredUserIds } from '@/data/userStorage';
import { openLocalDevice } from '@/tests/support/localDevice';
import {
  addCourse,
  COURSE_FIELDS,
  createImportedCards,
  gradeCard,
  readUserData,
} from '@/tests/support/syncFixtures';

/** Leaves one review synced and one queued. */
async function openStudiedDevice() {
  const { database, device, account } = await openLocalDevice();
  const { courseId, cards } = await addCourse(database, 3);
  await gradeCard(database, cards[0], 4);
  await database.sync();
  await gradeCard(database, cards[1], 4);
  return { database, device, account, courseId, cards, userData: await readUserData(database) };
}

async function readStoredEntries({ keyValueStorage }) {
  return keyValueStorage.multiGet(await keyValueStorage.getAllKeys());
}

async function corruptValue(device, keyPart, corrupt) {
  const [key, value] = (await readStoredEntries(device)).find(([storedKey]) => storedKey.includes(keyPart));
  await device.keyValueStorage.setItem(key, corrupt(value.trimEnd()));
}

describe('a full disk', () => {
  test('fails a grade without changing anything, and the grade can be repeated', async () => {
    const { database, device, cards, userData } = await openStudiedDevice();
    device.keyValueStorage.capacityBytes = 0;

    await expect(gradeCard(database, cards[2], 4)).rejects.toMatchObject({ code: 'storage_full' });
    expect(await readUserData(database)).toEqual(userData);

    device.keyValueStorage.capacityBytes = Infinity;
    await gradeCard(database, cards[2], 4);
    expect((await openUserDatabase(device)).listQueuedLogs()).toHaveLength(2);
  });

  test('fails an import without adding any card', async () => {
    const { database, device, courseId, userData } = await openStudiedDevice();
    device.fileStorage.freeBytes = 0;

    await expect(database.importCards(courseId, createImportedCards(50))).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(await readUserData(await openUserDatabase(device))).toEqual(userData);
  });

  test('fails a sync and keeps the queue', async () => {
    const { database, device } = await openStudiedDevice();
    device.keyValueStorage.capacityBytes = 0;

    await database.sync();

    expect(database.getSnapshot().syncStatus).toMatchObject({ errorCode: 'storage_full', queuedCount: 1 });
  });
});

test('a value that Android could not read back is never written', async () => {
  const { database, device, userData } = await openStudiedDevice();
  const fields = { ...COURSE_FIELDS, description: '語'.repeat(1000) };
  const edits = Array.from({ length: 700 }, (_, index) => ({
    type: 'createCourse',
    courseId: `course-${index}`,
    fields,
    createdAt: 0,
  }));
  await device.syncBackend.syncEdits(device.userId, edits);

  expect(await database.sync()).toEqual({ status: 'failed', errorCode: 'storage_full' });
  expect((await openUserDatabase(device)).getSnapshot().courses).toEqual(userData.courses);
});

describe('invalid stored data', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  test.each([
    ['metadata that is not JSON', '/metadata', () => '{'],
    ['metadata of another shape', '/metadata', () => '{}'],
    ['a truncated progress shard', '/items/', (value) => value.slice(0, -3)],
    ['an empty progress shard', '/items/', () => ''],
    ['a month of statistics of another shape', '/stats/', () => '[1]'],
    ['an unreadable outbox entry', '/outbox/', (value) => `[{"ty\n${value}`],
    ['an outbox entry that cannot be applied', '/outbox/', (value) => `[{"type":"addReview"}]\n${value}`],
  ])(
    '%s is reported and left alone, and a repair loses nothing readable',
    async (_name, keyPart, corrupt) => {
      const { device, account, userData } = await openStudiedDevice();
      await corruptValue(device, keyPart, corrupt);
      const corruptEntries = await readStoredEntries(device);

      const database = await openUserDatabase(device);
      expect(database.getSnapshot().syncStatus.errorCode).toBe('corrupt_data');
      expect(await database.sync()).toEqual({ status: 'failed', errorCode: 'corrupt_data' });
      expect(await readStoredEntries(device)).toEqual(corruptEntries);

      expect(await database.repairLocalData()).toEqual({ status: 'synced' });
      expect(account.reviewLogs.size).toBe(2);
      expect(await readUserData(await openUserDatabase(device))).toEqual(userData);
    },
  );

  test('a missing card file is reported when its course is opened, and a repair restores it', async () => {
    const { device, courseId, userData } = await openStudiedDevice();
    device.fileStorage.files.clear();
    const database = await openUserDatabase(device);

    await expect(database.listCards(courseId)).rejects.toMatchObject({ code: 'corrupt_data' });
    expect(database.getSnapshot().syncStatus.errorCode).toBe('corrupt_data');

    await database.repairLocalData();
    expect(await readUserData(database)).toEqual(userData);
  });

  test('a repair without a connection discards nothing', async () => {
    const { database, device } = await openStudiedDevice();
    const storedEntries = await readStoredEntries(device);
    database.setOnline(false);

    expect(await database.repairLocalData()).toEqual({ status: 'failed', errorCode: 'offline' });
    expect(await readStoredEntries(device)).toEqual(storedEntries);
  });
});

test("deleteUserStorage removes this account's keys and files, and no other account's", async () => {
  const { database, device } = await openStudiedDevice();
  const otherUserKey = `${getUserKeyPrefix(`${device.userId}0`)}draft`;
  await device.keyValueStorage.setItem(otherUserKey, 'kept');
  await device.fileStorage.writeFile(`${getUserDirectory(device.userId)}/media/audio`, 'removed');

  expect(await listStoredUserIds(device.keyValueStorage)).toEqual(['user-1', 'user-10']);

  await Promise.all([
    database.sync(),
    database.dispose().then(() => deleteUserStorage(device, device.userId)),
  ]);

  expect(await device.keyValueStorage.getAllKeys()).toEqual([otherUserKey]);
  expect(device.fileStorage.files.size).toBe(0);
});
