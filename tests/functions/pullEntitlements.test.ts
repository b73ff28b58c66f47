import { randomUUID } from 'node:crypto';

import { openUserDatabase } from '@/data/openUserDatabase';
import { DAY_MS } from '@/domain/localDate';
import { INITIAL_PULL_POSITION } from '@/domain/sync/contracts';
import {
  getEntitlementCollection,
  readEntitlements,
} from '@/functions/src/entitlements/entitlementDocuments';
import { createSyncFunctions } from '@/functions/src/sync/createSyncFunctions';
import { countServerOperations } from '@/scripts/bench/countServerOperations';
import { callAsUser, server } from '@/tests/support/server';
import { createLog, START_TIME } from '@/tests/support/syncFixtures';
import { createOnboardedUser, createTestDevice } from '@/tests/support/testDevice';

const PURCHASE = { kind: 'purchase', courseId: 'course-1', startsAt: START_TIME, state: 'active' };

const { pullChanges, syncLogs } = createSyncFunctions({ ...server, getTime: () => serverTime });
let serverTime;
let userId;

beforeEach(() => {
  serverTime = START_TIME;
  userId = randomUUID();
});

const pullPage = (position) => callAsUser(pullChanges, userId, { position, includeTotalCount: false });
const getEntitlement = (id) => getEntitlementCollection(server.firestore, userId).doc(String(id));

/** Resolves to the position of a device that has pulled the purchases. */
async function writePurchases(purchaseCount) {
  await Promise.all(Array.from({ length: purchaseCount }, (_, index) => getEntitlement(index).set(PURCHASE)));
  return (await pullPage(INITIAL_PULL_POSITION)).position;
}

test.each([
  [1, 5],
  [6, 10],
  [7, 9],
  [30, 9],
])('with %i entitlements, a pull with nothing new costs %i reads', async (purchaseCount, readCount) => {
  const position = await writePurchases(purchaseCount);

  expect(await countServerOperations(() => pullPage(position))).toEqual({ readCount, writeCount: 0 });
});

test.each([
  ['adds one', () => getEntitlement('gift').set({ kind: 'subscription', startsAt: 0, state: 'active' })],
  ['deletes one', () => getEntitlement(0).delete()],
  ['sets an endsAt', () => getEntitlement(0).update({ endsAt: START_TIME })],
  ['changes a startsAt', () => getEntitlement(0).update({ startsAt: START_TIME + 1 })],
  ['marks a billing issue', () => getEntitlement(0).update({ hasBillingIssue: true })],
  ['changes a state', () => getEntitlement(0).update({ state: 'expired' })],
])('the next pull returns a long list after the operator %s', async (_description, changeEntitlements) => {
  const position = await writePurchases(7);
  await changeEntitlements();

  expect((await pullPage(position)).entitlements).toEqual(await readEntitlements(server.firestore, userId));
});

test('a change that the checksum does not cover arrives with a review a day later', async () => {
  const position = await writePurchases(7);
  await getEntitlement(0).update({ courseId: 'course-2' });
  serverTime += DAY_MS;
  await callAsUser(syncLogs, userId, { logs: [createLog()] });

  expect((await pullPage(position)).entitlements[0].courseId).toBe('course-2');
});

test('a device keeps the entitlements that a pull does not repeat', async () => {
  const device = createTestDevice();
  ({ userId } = await createOnboardedUser(device));
  await writePurchases(7);
  const database = await openUserDatabase({ ...device, userId });

  const outcomes = [await database.sync(), await database.sync()];
  const { entitlements } = database.getSnapshot();
  await database.dispose();

  expect(outcomes).toEqual([{ status: 'synced' }, { status: 'synced' }]);
  expect(entitlements).toHaveLength(8);
});
