// The database, the Firebase client, the rules and the deployed functions together.
import { setLogLevel } from 'firebase/firestore/lite';

import { openUserDatabase } from '@/data/openUserDatabase';
import { readCollection, server } from '@/tests/support/server';
import { addCourse, CATALOG_COURSE, gradeCard, readUserData } from '@/tests/support/syncFixtures';
import {
  createOnboardedUser,
  createTestDevice,
  syncOrThrow,
  TEST_PASSWORD,
} from '@/tests/support/testDevice';

// The SDK logs every denied request.
setLogLevel('silent');

async function openFirstDevice() {
  const device = createTestDevice();
  const { userId, email } = await createOnboardedUser(device);
  return { device, userId, email, database: await openUserDatabase({ ...device, userId }) };
}

async function openSecondDatabase({ userId, email }) {
  const device = createTestDevice();
  await device.auth.signInWithPassword(email, TEST_PASSWORD);
  const database = await openUserDatabase({ ...device, userId });
  await syncOrThrow(database);
  return database;
}

describe('two devices that have synced their changes', () => {
  let account, first, second, cards;

  beforeAll(async () => {
    account = await openFirstDevice();
    first = account.database;
    ({ cards } = await addCourse(first, 3));
    await syncOrThrow(first);
    second = await openSecondDatabase(account);

    await gradeCard(first, cards[0], 5);
    await first.undoReview(await gradeCard(first, cards[2], 0));
    await first.updateProfile({ dailyGoal: 25 });
    await first.enrollInCourse(CATALOG_COURSE);
    await second.updateCard(cards[0], { back: 'saucepan' });
    await gradeCard(second, cards[1], 4);
    await second.updateProfile({ level: 'B2' });
    for (const database of [second, first, second]) await syncOrThrow(database);
  });

  test('have the same data', async () => {
    expect(await readUserData(second)).toEqual(await readUserData(first));
  });

  test("have each other's reviews and edits", async () => {
    expect(await second.listCards(cards[0].courseId)).toMatchObject([
      { card: { back: 'saucepan' }, reviewItem: { schedule: { lastGrade: 5 } } },
      { reviewItem: { schedule: { lastGrade: 4 } } },
      { reviewItem: { schedule: null } },
    ]);
  });

  test('have merged the profile by field', () => {
    expect(first.getSnapshot().profile).toMatchObject({ dailyGoal: 25, level: 'B2' });
  });

  test('share an enrollment', () => {
    expect(second.getSnapshot().courses).toHaveLength(2);
  });

  test('add up daily totals that are stored separately', async () => {
    expect((await readUserData(first)).dailyStats).toMatchObject([{ reviewCount: 2 }]);
    expect(await readCollection(`users/${account.userId}/dailyReviewStats`)).toHaveLength(2);
  });

  test('have nothing queued or rejected', () => {
    expect(first.getSnapshot().syncStatus).toMatchObject({ queuedCount: 0, rejectedCount: 0 });
  });
});

test('a delayed profile write does not overwrite a later one', async () => {
  const { device, userId } = await openFirstDevice();
  await device.syncBackend.writeDirectChange(userId, {
    type: 'updateProfile',
    fields: { dailyGoal: 30 },
    stamp: 2,
  });
  await device.syncBackend.writeDirectChange(userId, {
    type: 'updateProfile',
    fields: { dailyGoal: 20 },
    stamp: 1,
  });

  expect((await server.firestore.doc(`users/${userId}`).get()).get('dailyGoal')).toBe(30);
});

test('concurrent and repeated direct writes are all accepted', async () => {
  const { device, userId } = await openFirstDevice();
  const writeStats = (deviceId) =>
    device.syncBackend.writeDirectChange(userId, {
      type: 'updateDailyStats',
      stats: { date: '2026-03-02', deviceId, courses: [] },
    });

  // The first round races to create the sync head, and the second to update it.
  for (const deviceIds of [
    ['a', 'a', 'b'],
    ['a', 'c', 'd'],
  ]) {
    expect(await Promise.all(deviceIds.map(writeStats))).toEqual(['accepted', 'accepted', 'accepted']);
  }
  expect(await readCollection(`users/${userId}/syncState`)).toEqual([{ id: 'head', revision: 4 }]);
});

test('a change that the rules find invalid is rejected instead of blocking the queue', async () => {
  const { device, userId } = await openFirstDevice();
  const change = {
    type: 'updateDailyStats',
    stats: { date: 'yesterday', deviceId: 'device-1', courses: [] },
  };

  expect(await device.syncBackend.writeDirectChange(userId, change)).toBe('rejected');
});

test('a change that the rules deny because the auth session was revoked stays queued', async () => {
  const { database, userId } = await openFirstDevice();
  await database.updateProfile({ dailyGoal: 25 });
  await server.firestore.doc(`sessionRevocations/${userId}`).set({ revokedAt: Date.now() + 60_000 });

  expect(await database.sync()).toEqual({ status: 'failed', errorCode: 'unauthenticated' });
  expect(database.getSnapshot().syncStatus).toMatchObject({ queuedCount: 1, rejectedCount: 0 });
});
