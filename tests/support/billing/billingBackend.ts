import { randomUUID } from 'node:crypto';

import { hasCourseAccess } from '@/domain/access';
import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { DAY_MS } from '@/domain/localDate';
import { createBillingFunctions } from '@/functions/src/billing/createBillingFunctions';
import { readEntitlements } from '@/functions/src/entitlements/entitlementDocuments';
import { callAsUser, server } from '@/tests/support/server';

import { FakeAppStoreApi } from './FakeAppStoreApi';
import { FakePlayApi } from './FakePlayApi';

jest.mock('firebase-functions/logger');

export const START_TIME = Date.UTC(2027, 0, 1);
export const appStore = new FakeAppStoreApi();
export const play = new FakePlayApi();

let serverTime = START_TIME;

/** The billing functions with the production adapters, on the emulator and the loopback stores. */
export const billingFunctions = createBillingFunctions({
  ...server,
  getTime: () => serverTime,
  loadStoreGateway: async (platform) => (platform === 'ios' ? appStore : play).gateway,
});

beforeAll(() => Promise.all([appStore.startServer(), play.startServer()]));
afterAll(() => Promise.all([appStore.stopServer(), play.stopServer()]));
beforeEach(() => {
  serverTime = START_TIME;
  appStore.forcedResponse = null;
  play.forcedResponse = null;
});

export function getDayTime(dayIndex) {
  return START_TIME + dayIndex * DAY_MS;
}

export function setServerDay(dayIndex) {
  serverTime = getDayTime(dayIndex);
}

/** The user pays in `store`; a subscription runs until day 30. Nothing is verified yet. */
export async function payForProduct(store, userId, { productId = MONTHLY_PRODUCT_ID, ...sale } = {}) {
  const { accountToken } = await callAsUser(billingFunctions.preparePurchase, userId, { productId });
  return store.sellProduct({
    productId,
    accountToken,
    purchasedAt: serverTime,
    endsAt: getDayTime(30),
    ...sale,
  });
}

export function verifyAsUser({ platform }, userId, { productId, purchaseToken }) {
  return callAsUser(billingFunctions.verifyPurchase, userId, { platform, productId, purchaseToken });
}

export async function createBuyer(store, sale) {
  const userId = randomUUID();
  const purchase = await payForProduct(store, userId, sale);
  await verifyAsUser(store, userId, purchase);
  return { userId, purchase };
}

/** Resolves to whether the function accepted the delivery, which the store otherwise repeats. */
export async function deliverNotification(store, notification) {
  if (store === play) {
    const message = { data: Buffer.from(JSON.stringify(notification)).toString('base64') };
    const [{ status }] = await Promise.allSettled([
      billingFunctions.receivePlayNotification({ data: { message } }),
    ]);
    return status === 'fulfilled';
  }
  const response = { status: jest.fn().mockReturnThis(), end: jest.fn() };
  await billingFunctions.receiveAppStoreNotification(
    { method: 'POST', headers: {}, body: notification },
    response,
  );
  return response.status.mock.calls[0][0] === 200;
}

export function notifyAboutPurchase(store, purchase) {
  return deliverNotification(store, store.createNotification(purchase));
}

export function listEntitlements(userId) {
  return readEntitlements(server.firestore, userId);
}

export async function hasAccess(userId, courseId = 'any-premium-course') {
  const access = { userId, entitlements: await listEntitlements(userId), now: serverTime };
  return hasCourseAccess({ id: courseId, premium: true, ownerId: null }, access);
}
