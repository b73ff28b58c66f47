import { randomUUID } from 'node:crypto';

import { importCourseOnSale } from '@/tests/support/billing/accessFixtures';
import {
  appStore,
  billingFunctions,
  createBuyer,
  deliverNotification,
  getDayTime,
  hasAccess,
  listEntitlements,
  notifyAboutPurchase,
  payForProduct,
  play,
  setServerDay,
  verifyAsUser,
} from '@/tests/support/billing/billingBackend';
import { createPlayError } from '@/tests/support/billing/FakePlayApi';
import { callAsUser } from '@/tests/support/server';

let course;

beforeAll(async () => {
  course = await importCourseOnSale();
});

function changeAppStorePurchase(purchase, { status = 1, transaction = {}, renewal = {} }) {
  purchase.status = status;
  Object.assign(purchase.transaction, transaction);
  Object.assign(purchase.renewal, renewal);
}

function changePlaySubscription({ resource }, { state = 'ACTIVE', expiryDay = 30, ...lineItem }) {
  resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  Object.assign(resource.lineItems[0], {
    expiryTime: new Date(getDayTime(expiryDay)).toISOString(),
    ...lineItem,
  });
}

function refreshAsUser(userId) {
  return callAsUser(billingFunctions.refreshSubscriptions, userId, {});
}

// The subscription starts on day 0 and is paid until day 30.
const EVENTS = {
  trial: {
    day: 0,
    ios: { transaction: { offerType: 1, offerDiscountType: 'FREE_TRIAL' } },
    android: { offerPhase: { freeTrial: {} } },
    expected: { kind: 'trial', state: 'active', endsAt: getDayTime(30) },
  },
  renewal: {
    day: 30,
    ios: { transaction: { purchaseDate: getDayTime(30), expiresDate: getDayTime(60) } },
    android: { expiryDay: 60 },
    expected: { kind: 'subscription', state: 'active', endsAt: getDayTime(60) },
  },
  cancellation: {
    day: 10,
    ios: { renewal: { autoRenewStatus: 0 } },
    android: { state: 'CANCELED', autoRenewingPlan: {} },
    expected: { state: 'cancelled', endsAt: getDayTime(30) },
  },
  'grace period': {
    day: 31,
    ios: { status: 4, renewal: { gracePeriodExpiresDate: getDayTime(46), isInBillingRetryPeriod: true } },
    android: { state: 'IN_GRACE_PERIOD', expiryDay: 46 },
    expected: { state: 'active', endsAt: getDayTime(46), hasBillingIssue: true },
  },
  'billing retry': {
    day: 31,
    ios: { status: 3, renewal: { isInBillingRetryPeriod: true } },
    android: { state: 'ON_HOLD' },
    expected: { state: 'expired', endsAt: getDayTime(30), hasBillingIssue: true },
  },
  expiry: {
    day: 31,
    ios: { status: 2, renewal: { autoRenewStatus: 0, expirationIntent: 1 } },
    android: { state: 'EXPIRED' },
    expected: { state: 'expired', endsAt: getDayTime(30), hasBillingIssue: false },
  },
  refund: {
    day: 10,
    ios: { status: 5, transaction: { revocationDate: getDayTime(10), revocationReason: 0 } },
    android: { state: 'EXPIRED' },
    expected: { state: 'expired', endsAt: getDayTime(10) },
  },
};

describe.each([
  ['App Store', appStore, changeAppStorePurchase],
  ['Google Play', play, changePlaySubscription],
])('%s subscription', (_storeName, store, changeSubscription) => {
  function applyEvent(purchase, event) {
    setServerDay(event.day);
    changeSubscription(purchase, event[store.platform]);
  }

  test.each(Object.entries(EVENTS))('a notified %s reaches the entitlement', async (_eventName, event) => {
    const { userId, purchase } = await createBuyer(store);
    applyEvent(purchase, event);

    expect(await notifyAboutPurchase(store, purchase)).toBe(true);
    expect(await listEntitlements(userId)).toMatchObject([event.expected]);
    expect(await hasAccess(userId)).toBe(event.expected.state !== 'expired');
  });

  test('neither an earlier notification nor the original transaction undoes a refund', async () => {
    const { userId, purchase } = await createBuyer(store);
    const earlierNotification = store.createNotification(purchase);
    applyEvent(purchase, EVENTS.refund);
    await notifyAboutPurchase(store, purchase);

    await deliverNotification(store, earlierNotification);
    await verifyAsUser(store, userId, purchase);
    expect(await hasAccess(userId)).toBe(false);
  });

  test('a slow answer of the store does not overwrite a newer one', async () => {
    const { userId, purchase } = await createBuyer(store);
    const { fetchPurchaseState } = store.gateway;
    jest.spyOn(store.gateway, 'fetchPurchaseState').mockImplementationOnce(async (reference) => {
      const stateBeforeRefund = await fetchPurchaseState(reference);
      applyEvent(purchase, EVENTS.refund);
      await notifyAboutPurchase(store, purchase);
      return stateBeforeRefund;
    });

    expect(await verifyAsUser(store, userId, purchase)).toMatchObject({ entitlement: { state: 'expired' } });
    expect(await hasAccess(userId)).toBe(false);
  });

  test('refreshSubscriptions finds a renewal whose notification was lost', async () => {
    const { userId, purchase } = await createBuyer(store);
    applyEvent(purchase, EVENTS.renewal);
    expect(await hasAccess(userId)).toBe(false);

    await refreshAsUser(userId);
    expect(await hasAccess(userId)).toBe(true);
  });
});

describe('App Store', () => {
  test('a refund ends a course purchase', async () => {
    const { userId, purchase } = await createBuyer(appStore, { productId: course.productId });
    setServerDay(5);
    changeAppStorePurchase(purchase, { transaction: { revocationDate: getDayTime(4) } });
    await deliverNotification(appStore, appStore.createNotification(purchase, 'REFUND'));

    expect(await listEntitlements(userId)).toMatchObject([{ state: 'expired', endsAt: getDayTime(4) }]);
  });

  test('a lapsed subscription that another account pays for again moves to that account', async () => {
    const { userId: firstUserId, purchase } = await createBuyer(appStore);
    setServerDay(90);
    const secondUserId = randomUUID();
    const { transaction } = await payForProduct(appStore, secondUserId, { endsAt: getDayTime(120) });
    purchase.transaction = {
      ...transaction,
      originalTransactionId: purchase.transaction.originalTransactionId,
    };
    const purchaseToken = appStore.authority.signPayload(purchase.transaction);
    await verifyAsUser(appStore, secondUserId, { ...purchase, purchaseToken });

    expect(await hasAccess(secondUserId)).toBe(true);
    expect(await verifyAsUser(appStore, firstUserId, purchase)).toMatchObject({ reason: 'other_account' });
    expect(await listEntitlements(firstUserId)).toEqual([]);
  });
});

describe('Google Play', () => {
  test.each(['subscription', 'course'])(
    'a %s is acknowledged once, and only when granted',
    async (product) => {
      const userId = randomUUID();
      const purchase = await payForProduct(play, userId, product === 'course' ? course : {});
      await verifyAsUser(play, randomUUID(), purchase);
      expect(purchase.acknowledgementCount).toBe(0);

      await verifyAsUser(play, userId, purchase);
      await notifyAboutPurchase(play, purchase);
      expect(purchase.acknowledgementCount).toBe(1);
    },
  );

  test('a failed acknowledgement still grants access, and the notification retries it', async () => {
    const userId = randomUUID();
    const purchase = await payForProduct(play, userId);
    purchase.isAcknowledgementFailing = true;
    expect(await verifyAsUser(play, userId, purchase)).toMatchObject({ status: 'verified' });
    expect(await notifyAboutPurchase(play, purchase)).toBe(false);

    purchase.isAcknowledgementFailing = false;
    await notifyAboutPurchase(play, purchase);
    expect(purchase.acknowledgementCount).toBe(1);
  });

  test('a pending payment is neither granted nor acknowledged until it is paid', async () => {
    const userId = randomUUID();
    const purchase = await payForProduct(play, userId, { productId: course.productId });
    purchase.resource.purchaseState = 2;
    expect(await verifyAsUser(play, userId, purchase)).toEqual({ status: 'pending' });
    expect([await listEntitlements(userId), purchase.acknowledgementCount]).toEqual([[], 0]);

    purchase.resource.purchaseState = 0;
    await notifyAboutPurchase(play, purchase);
    expect([await hasAccess(userId, course.id), purchase.acknowledgementCount]).toEqual([true, 1]);
  });

  test('a voided-purchase notification, which names no product, ends a course purchase', async () => {
    const { userId, purchase } = await createBuyer(play, { productId: course.productId });
    setServerDay(5);
    purchase.resource.purchaseState = 1;
    await notifyAboutPurchase(play, purchase);

    expect(await listEntitlements(userId)).toMatchObject([{ state: 'expired', endsAt: getDayTime(5) }]);
  });

  test.each([
    ['linkedPurchaseToken', (purchaseToken) => purchaseToken],
    ['outOfAppPurchaseContext', (expiredPurchaseToken) => ({ expiredPurchaseToken })],
  ])('a resubscription with %s replaces the older token for the same user', async (field, createValue) => {
    const { userId, purchase: olderPurchase } = await createBuyer(play, { accountToken: undefined });
    const { productId } = olderPurchase;
    const purchase = play.sellProduct({ productId, purchasedAt: getDayTime(0), endsAt: getDayTime(60) });
    purchase.resource[field] = createValue(olderPurchase.purchaseToken);
    await notifyAboutPurchase(play, purchase);

    expect(await verifyAsUser(play, randomUUID(), olderPurchase)).toEqual({ status: 'invalid' });
    expect(await listEntitlements(userId)).toMatchObject([{ endsAt: getDayTime(60) }]);
  });

  test.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
    'a %s replacement keeps the older token',
    async (state) => {
      const { userId, purchase: olderPurchase } = await createBuyer(play);
      const purchase = await payForProduct(play, userId);
      purchase.resource.linkedPurchaseToken = olderPurchase.purchaseToken;
      changePlaySubscription(purchase, { state, expiryDay: 60 });
      await notifyAboutPurchase(play, purchase);

      expect(await listEntitlements(userId)).toMatchObject([{ state: 'active', endsAt: getDayTime(30) }]);
    },
  );

  test('refreshSubscriptions ends a subscription whose token is no longer known', async () => {
    const { userId } = await createBuyer(play);
    setServerDay(100);
    play.forcedResponse = createPlayError(410, 'purchaseTokenNoLongerValid');
    await refreshAsUser(userId);

    expect(await listEntitlements(userId)).toMatchObject([{ state: 'expired', endsAt: getDayTime(30) }]);
  });
});
