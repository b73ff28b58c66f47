import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import { openUserDatabase } from '@/data/openUserDatabase';
import { EDIT_SYNC_DELAY_MS, REVIEW_SYNC_DELAY_MS } from '@/data/sync/SyncScheduler';
import { DAY_MS } from '@/domain/localDate';
import { BackendError } from '@/services/backend';
import { createLocalDevice, openLocalDevice } from '@/tests/support/localDevice';
import { addCourse, createSchedule, gradeCard, readUserData, START_TIME } from '@/tests/support/syncFixtures';

const UNAVAILABLE = new BackendError('unavailable', 'No connection');

async function openWithSyncedCards(cardCount) {
  const opened = await openLocalDevice();
  const { cards } = await addCourse(opened.database, cardCount);
  await opened.database.sync();
  return { ...opened, cards };
}

async function advanceTime(device, elapsedMs) {
  device.clock.advanceTime(elapsedMs);
  await waitUntilIdle();
}

test.each([[[0, 1, 0]], [[1, 0, 1]]])(
  "one device's grade and another's later edit both survive syncs in the order %j",
  async (order) => {
    const { database, device, cards } = await openWithSyncedCards(1);
    const second = await openLocalDevice({ syncBackend: device.syncBackend, time: START_TIME + 1000 });
    const databases = [database, second.database];
    await gradeCard(database, cards[0], 5);
    await second.database.updateCard(cards[0], { back: 'saucepan' });

    for (const index of order) await databases[index].sync();

    const expected = { card: { back: 'saucepan' }, reviewItem: { schedule: { lastGrade: 5 } } };
    for (const each of databases) expect(await each.getCard(cards[0])).toMatchObject(expected);
  },
);

test('a review outranks an earlier one from a clock that was a year ahead, and is due by its own clock', async () => {
  const { database, device, cards } = await openWithSyncedCards(1);
  const ahead = await openLocalDevice({ syncBackend: device.syncBackend, time: START_TIME + 365 * DAY_MS });
  await gradeCard(ahead.database, cards[0], 5);
  await ahead.database.sync();
  await database.sync();

  await gradeCard(database, cards[0], 0);
  await database.sync();

  expect((await database.getCard(cards[0])).reviewItem.schedule).toMatchObject({
    lastGrade: 0,
    dueAt: START_TIME + DAY_MS,
  });
});

test('300 reviews offline, a restart and 1 more review leave 301 logs on the server and none queued', async () => {
  const { database, device, account, cards } = await openWithSyncedCards(300);
  database.setOnline(false);
  for (const card of cards) await gradeCard(database, card, 4);
  expect(await database.sync()).toEqual({ status: 'failed', errorCode: 'offline' });

  const restarted = await openUserDatabase(device);
  await Promise.all([restarted.sync(), gradeCard(restarted, cards[0], 4)]);
  await restarted.sync();

  expect(account.reviewLogs.size).toBe(301);
  expect((await openUserDatabase(device)).getSnapshot().syncStatus.queuedCount).toBe(0);
});

test("40 logs queued when the auth session expires wait for that user's next sign-in", async () => {
  const { database, device, account, cards } = await openWithSyncedCards(40);
  for (const card of cards) await gradeCard(database, card, 4);
  jest
    .spyOn(device.syncBackend, 'syncLogs')
    .mockRejectedValueOnce(new BackendError('unauthenticated', 'Expired'));
  expect(await database.sync()).toEqual({ status: 'failed', errorCode: 'unauthenticated' });
  await database.dispose();

  const otherDatabase = await openUserDatabase({ ...device, userId: 'user-10' });
  await otherDatabase.sync();
  expect(otherDatabase.getSnapshot().courses).toEqual([]);
  expect(device.syncBackend.getAccount('user-10').reviewLogs.size + account.reviewLogs.size).toBe(0);

  await (await openUserDatabase(device)).sync();
  expect(account.reviewLogs.size).toBe(40);
});

test('a new device restores everything and reports its progress', async () => {
  const { database, device } = await openLocalDevice();
  const { cards } = await addCourse(database, 150, () => ({ schedule: createSchedule() }));
  await gradeCard(database, cards[0], 4);
  await database.sync();
  device.syncBackend.pageSize = 10;
  const newDatabase = await openUserDatabase(createLocalDevice({ syncBackend: device.syncBackend }));
  const progressReports = [];
  newDatabase.subscribe(() => progressReports.push(newDatabase.getSnapshot().syncStatus.restoreProgress));

  await newDatabase.sync();

  expect(await readUserData(newDatabase)).toEqual(await readUserData(database));
  expect(progressReports).toContainEqual({ completedCount: 22, totalCount: 302 });
  expect(progressReports).toContainEqual({ completedCount: 302, totalCount: 302 });
  expect(progressReports.at(-1)).toBeNull();
});

test('a rejected log is counted and does not block the queue', async () => {
  const { database, device, cards } = await openWithSyncedCards(1);
  const { log } = await gradeCard(database, cards[0], 4);
  const response = { acceptedLogIds: [], rejectedLogs: [{ id: log.id, reason: 'invalid' }] };
  jest.spyOn(device.syncBackend, 'syncLogs').mockResolvedValueOnce(response);

  await database.sync();

  expect(database.getSnapshot().syncStatus).toMatchObject({
    queuedCount: 0,
    rejectedCount: 1,
    errorCode: null,
  });
});

test('an uploaded log stays queued until a pull succeeds, and is not uploaded again', async () => {
  const { database, device, cards } = await openWithSyncedCards(1);
  await gradeCard(database, cards[0], 4);
  const syncLogs = jest.spyOn(device.syncBackend, 'syncLogs');
  jest.spyOn(device.syncBackend, 'pullChanges').mockRejectedValueOnce(UNAVAILABLE);

  await database.sync();
  expect(database.getSnapshot().syncStatus).toMatchObject({
    queuedCount: 1,
    errorCode: 'server_unavailable',
  });
  await database.sync();

  expect(database.getSnapshot().syncStatus).toMatchObject({ queuedCount: 0, errorCode: null });
  expect(syncLogs).toHaveBeenCalledTimes(1);
});

describe('automatic sync', () => {
  test.each([
    ['an edit', EDIT_SYNC_DELAY_MS, (database, card) => database.updateCard(card, { back: 'pan' })],
    ['a review', REVIEW_SYNC_DELAY_MS, (database, card) => gradeCard(database, card, 4)],
  ])('follows %s after %i ms, even if more changes come', async (_name, delayMs, makeChange) => {
    const { database, device, cards } = await openWithSyncedCards(2);
    await makeChange(database, cards[0]);
    await advanceTime(device, delayMs - 1);
    await makeChange(database, cards[1]);
    expect(database.getSnapshot().syncStatus.queuedCount).toBe(2);

    await advanceTime(device, 1);

    expect(database.getSnapshot().syncStatus.queuedCount).toBe(0);
  });

  test('retries after delays that double up to five minutes', async () => {
    const { database, device } = await openLocalDevice();
    const pullChanges = jest.spyOn(device.syncBackend, 'pullChanges').mockRejectedValue(UNAVAILABLE);
    await database.sync();

    for (const delaySeconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
      pullChanges.mockClear();
      await advanceTime(device, delaySeconds * 1000 - 1);
      expect(pullChanges).not.toHaveBeenCalled();
      await advanceTime(device, 1);
      expect(pullChanges).toHaveBeenCalledTimes(1);
    }
  });

  test('starts as soon as the connection returns', async () => {
    const { database, account, cards } = await openWithSyncedCards(1);
    database.setOnline(false);
    await gradeCard(database, cards[0], 4);

    database.setOnline(true);
    await waitUntilIdle();

    expect(account.reviewLogs.size).toBe(1);
  });

  test('stops when the database is disposed of', async () => {
    const { database, device, account, cards } = await openWithSyncedCards(1);
    await gradeCard(database, cards[0], 4);

    await database.dispose();
    await advanceTime(device, DAY_MS);

    expect(account.reviewLogs.size).toBe(0);
  });
});
