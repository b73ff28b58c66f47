import { randomUUID } from 'node:crypto';

import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeBilling } from '@/dev/billing/FakeBilling';
import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeFileStorage } from '@/dev/fakes/FakeFileStorage';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeNetwork } from '@/dev/fakes/FakeNetwork';
import { FakeSyncBackend } from '@/dev/fakes/FakeSyncBackend';
import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { HOUR_MS } from '@/domain/localDate';
import { BackendError } from '@/services/backend';
import { createBillingStore, FIRST_RETRY_DELAY_MS } from '@/stores/billing/billingStore';
import { createNetworkStore } from '@/stores/networkStore';
import { createUserDataStore } from '@/stores/userDataStore';

const START_TIME = Date.UTC(2027, 0, 1, 12);
const SUBSCRIPTION = {
  id: 'subscription',
  userId: 'user',
  kind: 'subscription',
  courseId: null,
  startsAt: 0,
  endsAt: START_TIME + HOUR_MS,
  state: 'active',
  platform: 'ios',
};
const SERVER_FAILURE = new BackendError('unavailable', 'No connection');

/** Every fake settles in microtasks, so all work has finished by the next turn of the event loop. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function createSession() {
  const clock = new FakeClock(START_TIME);
  const network = new FakeNetwork();
  const billing = new FakeBilling();
  const syncBackend = new FakeSyncBackend(() => clock.getTime());
  const database = await openUserDatabase({
    userId: 'user',
    clock,
    syncBackend,
    keyValueStorage: new FakeKeyValueStorage(),
    fileStorage: new FakeFileStorage(),
    createUuid: randomUUID,
  });
  await database.sync();

  const functions = {
    preparePurchase: jest.fn(async () => ({ status: 'ready', accountToken: randomUUID() })),
    refreshSubscriptions: jest.fn(async () => ({})),
    verifyPurchase: jest.fn(async () => {
      syncBackend.getAccount('user').entitlements = [SUBSCRIPTION];
      return { status: 'verified', entitlement: SUBSCRIPTION };
    }),
  };
  const backend = { callFunction: ({ name }, request) => functions[name](request) };
  const disposeController = new AbortController();
  const disposeSignal = disposeController.signal;
  const store = createBillingStore({
    services: { backend, billing, clock },
    database,
    networkStore: createNetworkStore(network, disposeSignal),
    userDataStore: createUserDataStore(database, clock, disposeSignal),
    disposeSignal,
  });
  const buySubscription = () => store.getState().purchaseProduct(MONTHLY_PRODUCT_ID);
  return {
    ...store.getState(),
    buySubscription,
    billing,
    clock,
    database,
    disposeController,
    functions,
    network,
    syncBackend,
  };
}

beforeEach(() => jest.spyOn(console, 'warn').mockReturnValue());
afterEach(() => jest.restoreAllMocks());

test('a launch or resume with nothing unfinished makes no request', async () => {
  const { buySubscription, reconcilePurchases, functions } = await createSession();
  expect(await buySubscription()).toBe('purchased');
  await reconcilePurchases();

  expect(functions.verifyPurchase).toHaveBeenCalledTimes(1);
  expect(functions.refreshSubscriptions).not.toHaveBeenCalled();
});

test('a second tap opens no second payment sheet', async () => {
  const { buySubscription } = await createSession();
  expect(await Promise.all([buySubscription(), buySubscription()])).toEqual(['purchased', null]);
});

test.each([
  ['server_unreachable', () => Promise.reject(SERVER_FAILURE)],
  ['restored', async () => ({ status: 'already_owned' })],
  ['unavailable', async () => ({ status: 'unavailable' })],
])('the outcome %s of the preparation charges nothing', async (expectedOutcome, preparePurchase) => {
  const { buySubscription, billing, functions } = await createSession();
  functions.preparePurchase.mockImplementation(preparePurchase);

  expect(await buySubscription()).toBe(expectedOutcome);
  expect(await billing.currentEntitlements()).toEqual([]);
});

test('an unverified purchase stays unfinished and is retried with back-off', async () => {
  const { buySubscription, billing, clock, database, functions } = await createSession();
  functions.verifyPurchase.mockRejectedValueOnce(SERVER_FAILURE).mockRejectedValueOnce(SERVER_FAILURE);
  expect(await buySubscription()).toBe('unconfirmed');

  const attemptCounts = [];
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    expect(await billing.currentEntitlements()).toMatchObject([{ isFinished: false }]);
    clock.advanceTime(FIRST_RETRY_DELAY_MS);
    await flushPromises();
    attemptCounts.push(functions.verifyPurchase.mock.calls.length);
  }
  expect(attemptCounts).toEqual([2, 2, 3]);
  expect(await billing.currentEntitlements()).toMatchObject([{ isFinished: true }]);
  expect(database.getSnapshot().entitlements).toEqual([SUBSCRIPTION]);
});

test("another account's purchase is sent once, and stays unfinished for that account", async () => {
  const { reconcilePurchases, billing, functions } = await createSession();
  functions.verifyPurchase.mockResolvedValue({ status: 'invalid', reason: 'other_account' });
  await billing.purchase(MONTHLY_PRODUCT_ID, randomUUID());
  await reconcilePurchases();
  await reconcilePurchases();

  expect(functions.verifyPurchase).toHaveBeenCalledTimes(1);
  expect(await billing.currentEntitlements()).toMatchObject([{ isFinished: false }]);
});

test('buying what the store account already owns restores it', async () => {
  const { buySubscription, billing } = await createSession();
  const { purchase } = await billing.purchase(MONTHLY_PRODUCT_ID, randomUUID());
  await billing.finishPurchase(purchase);
  jest.spyOn(billing, 'purchase').mockResolvedValue({ status: 'already_owned' });

  expect(await buySubscription()).toBe('restored');
});

test('a payment that completes after sign-out is not sent as the next user', async () => {
  const { buySubscription, disposeController, functions } = await createSession();
  const outcome = buySubscription();
  disposeController.abort();
  await outcome;

  expect(functions.verifyPurchase).not.toHaveBeenCalled();
});

test('from the end of the paid period, the renewal is checked until it is confirmed', async () => {
  const { buySubscription, clock, functions, syncBackend } = await createSession();
  await buySubscription();
  clock.advanceTime(HOUR_MS);
  await flushPromises();
  expect(functions.refreshSubscriptions).toHaveBeenCalledTimes(1);

  syncBackend.getAccount('user').entitlements = [{ ...SUBSCRIPTION, endsAt: START_TIME + 100 * HOUR_MS }];
  for (const elapsedMs of [FIRST_RETRY_DELAY_MS, HOUR_MS]) {
    clock.advanceTime(elapsedMs);
    await flushPromises();
  }
  expect(functions.refreshSubscriptions).toHaveBeenCalledTimes(2);
});

test('offline, the renewal check waits for the connection', async () => {
  const { buySubscription, clock, functions, network } = await createSession();
  await buySubscription();
  network.setOnline(false);
  clock.advanceTime(HOUR_MS);
  await flushPromises();
  expect(functions.refreshSubscriptions).not.toHaveBeenCalled();

  network.setOnline(true);
  await flushPromises();
  expect(functions.refreshSubscriptions).toHaveBeenCalledTimes(1);
});
