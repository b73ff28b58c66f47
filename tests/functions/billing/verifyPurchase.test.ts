import { randomUUID } from 'node:crypto';

import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { releaseUserPurchases } from '@/functions/src/billing/releaseUserPurchases';
import { withdrawCourse } from '@/functions/src/catalog/withdrawCourse';
import { importCourseOnSale } from '@/tests/support/billing/accessFixtures';
import {
  appStore,
  billingFunctions,
  createBuyer,
  getDayTime,
  hasAccess,
  listEntitlements,
  notifyAboutPurchase,
  payForProduct,
  play,
  setServerDay,
  START_TIME,
  verifyAsUser,
} from '@/tests/support/billing/billingBackend';
import { giveBillingData } from '@/tests/support/billing/giveBillingData';
import { callAsUser, readCollection, server } from '@/tests/support/server';

const OTHER_ACCOUNT = { status: 'invalid', reason: 'other_account' };

let course;
let otherCourse;
let userId;

beforeAll(async () => {
  [course, otherCourse] = await Promise.all([importCourseOnSale(), importCourseOnSale()]);
});
beforeEach(() => {
  userId = randomUUID();
});

function markAsDeleted(deletedUserId) {
  return server.firestore.doc(`deletedUsers/${deletedUserId}`).set({});
}

describe.each([
  ['App Store', appStore],
  ['Google Play', play],
])('%s', (_storeName, store) => {
  test('a subscription opens the catalog until its period ends', async () => {
    const result = await verifyAsUser(store, userId, await payForProduct(store, userId));

    expect(result).toMatchObject({
      status: 'verified',
      entitlement: {
        userId,
        kind: 'subscription',
        courseId: null,
        state: 'active',
        platform: store.platform,
      },
    });
    expect(await listEntitlements(userId)).toMatchObject([{ startsAt: START_TIME, endsAt: getDayTime(30) }]);
  });

  test('a course purchase opens only that course, permanently', async () => {
    const buyer = await createBuyer(store, { productId: course.productId });
    setServerDay(10_000);

    expect(await hasAccess(buyer.userId, course.id)).toBe(true);
    expect(await hasAccess(buyer.userId, otherCourse.id)).toBe(false);
  });

  test("access starts at once when the store's clock is ahead", async () => {
    const buyer = await createBuyer(store, { purchasedAt: START_TIME + 5000 });
    expect(await hasAccess(buyer.userId)).toBe(true);
  });

  test('a replayed transaction neither adds an entitlement nor extends one', async () => {
    const buyer = await createBuyer(store);
    const expectedEntitlements = await listEntitlements(buyer.userId);
    setServerDay(31);
    await verifyAsUser(store, buyer.userId, buyer.purchase);

    expect(await listEntitlements(buyer.userId)).toEqual(expectedEntitlements);
    expect(await hasAccess(buyer.userId)).toBe(false);
  });

  test.each([
    ['an invented transaction', () => ({}), () => ({ purchaseToken: 'invented.token.value' })],
    ["another app's transaction", () => ({ appId: 'app.other' }), () => ({})],
    ['a subscription sent as a course', () => ({}), () => ({ productId: course.productId })],
    ['a course sent as the subscription', () => course, () => ({ productId: MONTHLY_PRODUCT_ID })],
    ['a course sent as another course', () => course, () => ({ productId: otherCourse.productId })],
    ['a product that no course has', () => ({ productId: 'coins_100' }), () => ({})],
  ])('%s gains nothing', async (_description, getSale, getRequestChanges) => {
    const purchase = await payForProduct(store, userId, getSale());

    expect(await verifyAsUser(store, userId, { ...purchase, ...getRequestChanges() })).toEqual({
      status: 'invalid',
    });
    expect(await listEntitlements(userId)).toEqual([]);
  });

  test("another user's transaction gains nothing, even before its buyer has sent it", async () => {
    const buyerId = randomUUID();
    const purchase = await payForProduct(store, buyerId);

    expect(await verifyAsUser(store, userId, purchase)).toEqual(OTHER_ACCOUNT);
    expect(await listEntitlements(userId)).toEqual([]);
    expect(await verifyAsUser(store, buyerId, purchase)).toMatchObject({ status: 'verified' });
  });

  test('a purchase made outside the app serves the first account that sends it', async () => {
    const buyer = await createBuyer(store, { accountToken: undefined });

    expect(await verifyAsUser(store, userId, buyer.purchase)).toEqual(OTHER_ACCOUNT);
    expect(await hasAccess(buyer.userId)).toBe(true);
  });

  test("a deleted account's purchase can be restored to one new account", async () => {
    const buyer = await createBuyer(store);
    await markAsDeleted(buyer.userId);
    await releaseUserPurchases(server, buyer.userId);

    expect(await verifyAsUser(store, userId, buyer.purchase)).toMatchObject({ entitlement: { userId } });
    expect(await verifyAsUser(store, randomUUID(), buyer.purchase)).toEqual(OTHER_ACCOUNT);
  });

  test('a notification writes nothing for an account that is being deleted', async () => {
    const purchase = await payForProduct(store, userId);
    await markAsDeleted(userId);

    expect(await notifyAboutPurchase(store, purchase)).toBe(true);
    expect(await listEntitlements(userId)).toEqual([]);
  });

  test('a notification grants a purchase that the device never sent', async () => {
    await notifyAboutPurchase(store, await payForProduct(store, userId, { productId: course.productId }));
    expect(await hasAccess(userId, course.id)).toBe(true);
  });

  test.each(['subscription', 'course'])('a test purchase of a %s gives 24 hours, once', async (product) => {
    const productId = product === 'course' ? course.productId : MONTHLY_PRODUCT_ID;
    const buyer = await createBuyer(store, { productId, isTest: true });
    expect(await hasAccess(buyer.userId, course.id)).toBe(true);

    setServerDay(1);
    await verifyAsUser(store, buyer.userId, buyer.purchase);
    expect(await hasAccess(buyer.userId, course.id)).toBe(false);
  });

  test('an outage of the store changes no entitlement, and its notification is delivered again', async () => {
    const buyer = await createBuyer(store);
    store.forcedResponse = { status: 503, body: {} };

    await expect(verifyAsUser(store, buyer.userId, buyer.purchase)).rejects.toThrow('status 503');
    expect(await notifyAboutPurchase(store, buyer.purchase)).toBe(false);
    expect(await hasAccess(buyer.userId)).toBe(true);
  });
});

describe('preparePurchase', () => {
  const prepareAsUser = (callerId, productId) =>
    callAsUser(billingFunctions.preparePurchase, callerId, { productId });

  test('each user has one account token', async () => {
    const { accountToken } = await prepareAsUser(userId, MONTHLY_PRODUCT_ID);

    expect(await prepareAsUser(userId, course.productId)).toEqual({ status: 'ready', accountToken });
    expect(await prepareAsUser(randomUUID(), course.productId)).not.toMatchObject({ accountToken });
  });

  test('a subscriber can buy a course, but not a second subscription', async () => {
    const buyer = await createBuyer(appStore);

    expect(await prepareAsUser(buyer.userId, MONTHLY_PRODUCT_ID)).toEqual({ status: 'already_owned' });
    expect(await prepareAsUser(buyer.userId, course.productId)).toMatchObject({ status: 'ready' });
  });

  test('a withdrawn course is not on sale', async () => {
    const withdrawnCourse = await importCourseOnSale();
    await withdrawCourse(server.firestore, withdrawnCourse.id);
    expect(await prepareAsUser(userId, withdrawnCourse.productId)).toEqual({ status: 'unavailable' });
  });
});

test.each([
  [null, {}, 'unauthenticated'],
  ['user', { platform: 'web' }, 'invalid-argument'],
  ['user', { productId: '../orders' }, 'invalid-argument'],
  ['user', { purchaseToken: 'x'.repeat(20_001) }, 'invalid-argument'],
])(
  'verifyPurchase refuses a request that is signed out or malformed (%#)',
  async (callerId, changes, code) => {
    const request = {
      platform: 'android',
      productId: MONTHLY_PRODUCT_ID,
      purchaseToken: 'token',
      ...changes,
    };
    await expect(callAsUser(billingFunctions.verifyPurchase, callerId, request)).rejects.toMatchObject({
      code,
    });
  },
);

test('releaseUserPurchases leaves no document with the uid', async () => {
  const paths = ['purchases', 'billingAccounts', 'accessCodes', 'rateLimits', `users/${userId}/entitlements`];
  const countDocumentsWithUid = async () =>
    (await Promise.all(paths.map(readCollection)))
      .flat()
      .filter((data) => JSON.stringify(data).includes(userId)).length;
  await giveBillingData(userId);
  expect(await countDocumentsWithUid()).toBe(4);

  await releaseUserPurchases(server, userId);
  expect(await countDocumentsWithUid()).toBe(0);
});
