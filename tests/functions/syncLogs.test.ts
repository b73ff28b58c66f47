import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/domain/localDate';
import { createSyncLogs } from '@/functions/src/sync/syncLogs';
import { callAsUser, readCollection, server } from '@/tests/support/server';
import { createLog, createSchedule, START_TIME } from '@/tests/support/syncFixtures';

const syncLogs = createSyncLogs(server);
let userId;

beforeEach(() => {
  userId = randomUUID();
});

const sendLogs = (...logs) => callAsUser(syncLogs, userId, { logs });
const readItems = () => readCollection(`users/${userId}/reviewItems`);

test("derives the item's schedule from the log's previous schedule", async () => {
  const response = await sendLogs(createLog({ grade: 5, previousSchedule: createSchedule() }));

  expect(response).toEqual({ acceptedLogIds: ['log-1'], rejectedLogs: [] });
  expect(await readItems()).toMatchObject([
    {
      id: 'card-1',
      userId,
      repetitions: 4,
      easiness: 2.6,
      intervalDays: 25,
      dueAt: START_TIME + 25 * DAY_MS,
    },
  ]);
});

test('keeps every log once and lets the later review win, whatever the arrival order', async () => {
  const earlierLog = createLog({ id: 'earlier', grade: 5 });
  await sendLogs(createLog({ id: 'later', grade: 1, reviewedAt: START_TIME + 1 }));
  await sendLogs(earlierLog, earlierLog);

  expect(await readItems()).toMatchObject([{ lastGrade: 1, lapses: 1, state: 'learning' }]);
  expect(await readCollection(`users/${userId}/reviewLogs`)).toHaveLength(2);
});

test('lets the later review win when two devices upload at the same time', async () => {
  await Promise.all([
    sendLogs(createLog({ id: 'later', grade: 3, reviewedAt: START_TIME + 1 })),
    sendLogs(createLog({ id: 'earlier', grade: 5 })),
  ]);

  expect(await readItems()).toMatchObject([{ lastGrade: 3 }]);
});

test('rejects each invalid log alone', async () => {
  const response = await sendLogs(
    createLog({ id: 'bad-grade', grade: 6 }),
    createLog({ id: 'bad-path', reviewItemId: '../entitlements/intro' }),
    null,
    createLog({ id: 'valid' }),
  );

  expect(response.acceptedLogIds).toEqual(['valid']);
  expect(response.rejectedLogs).toEqual([
    { id: 'bad-grade', reason: expect.stringContaining('grade') },
    { id: 'bad-path', reason: expect.stringContaining('reviewItemId') },
    { id: null, reason: expect.any(String) },
  ]);
});

test('refuses more than 500 logs', async () => {
  await expect(sendLogs(...Array(501).fill(createLog()))).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('refuses a signed-out caller', async () => {
  await expect(callAsUser(syncLogs, null, { logs: [] })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("refuses another account's logs sent with this account's token", async () => {
  const request = { userId: 'previous-user', logs: [createLog()] };

  await expect(callAsUser(syncLogs, userId, request)).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await readItems()).toEqual([]);
});
