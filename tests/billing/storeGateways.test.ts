import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { createStoreGatewayLoader } from '@/functions/src/billing/createStoreGatewayLoader';
import { createSigningAuthority } from '@/tests/support/billing/createSigningAuthority';
import { FakeAppStoreApi } from '@/tests/support/billing/FakeAppStoreApi';
import { createPlayError, FakePlayApi } from '@/tests/support/billing/FakePlayApi';

jest.mock('firebase-functions/logger');

const SALE = {
  productId: MONTHLY_PRODUCT_ID,
  purchasedAt: Date.UTC(2027, 0, 1),
  endsAt: Date.UTC(2027, 1, 1),
};

let store;

afterEach(() => store?.stopServer());

async function fetchState({ productId, purchaseToken }) {
  return store.gateway.fetchPurchaseState(await store.gateway.parsePurchaseToken(productId, purchaseToken));
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

test.each([
  ['ios', /APP_STORE_BUNDLE_ID.*APP_STORE_PRIVATE_KEY.*APP_STORE_ROOT_CERTIFICATES/],
  ['android', /^Missing or invalid settings: PLAY_PACKAGE_NAME/],
])('missing settings for %s are named', async (platform, expectedMessage) => {
  await expect(createStoreGatewayLoader({})(platform)).rejects.toThrow(expectedMessage);
});

describe('App Store gateway', () => {
  beforeEach(() => (store = new FakeAppStoreApi()).startServer());

  test.each([
    [
      'signed under another root',
      async ({ transaction }) => (await createSigningAuthority()).signPayload(transaction),
    ],
    [
      'with a changed payload',
      ({ transaction, purchaseToken }) =>
        purchaseToken.replace(/\..*\./, `.${encodeSegment({ ...transaction, originalTransactionId: '1' })}.`),
    ],
    ['without a signature', ({ purchaseToken }) => purchaseToken.replace(/[^.]*$/, '')],
    [
      'without a certificate chain',
      ({ transaction }) => `${encodeSegment({ alg: 'none' })}.${encodeSegment(transaction)}.`,
    ],
    [
      'from local testing',
      ({ transaction }) => store.authority.signPayload({ ...transaction, environment: 'Xcode' }),
    ],
  ])('a transaction %s is refused', async (_description, createToken) => {
    const purchaseToken = await createToken(store.sellProduct(SALE));
    expect(await store.gateway.parsePurchaseToken(MONTHLY_PRODUCT_ID, purchaseToken)).toBeNull();
  });

  test('a sandbox purchase verifies while production refuses the unreleased app', async () => {
    store.isAppReleased = false;
    const purchase = store.sellProduct({ ...SALE, isTest: true });
    expect(await fetchState(purchase)).toMatchObject({ status: 'active', isTest: true });
  });

  test('a sandbox notification, which has no appAppleId, names its purchase', async () => {
    const purchase = store.sellProduct({ ...SALE, isTest: true });
    expect(await store.gateway.parseNotification(store.createNotification(purchase))).toEqual({
      productId: MONTHLY_PRODUCT_ID,
      purchaseKey: `Sandbox:${purchase.transaction.originalTransactionId}`,
    });
  });

  test('a forged, malformed or TEST notification names no purchase', async () => {
    const testPayload = {
      notificationType: 'TEST',
      data: { bundleId: 'app.wordtide', environment: 'Sandbox' },
    };
    const bodies = [
      store.createNotification(store.sellProduct(SALE), 'REFUND', await createSigningAuthority()),
      { signedPayload: store.authority.signPayload(testPayload) },
      { signedPayload: 'text' },
      undefined,
    ];
    expect(await Promise.all(bodies.map(store.gateway.parseNotification))).toEqual([null, null, null, null]);
  });

  test.each([
    [400, 4000006],
    [404, 4040005],
    [404, 4040010],
  ])('status %i with errorCode %i means that the purchase is unknown', async (status, errorCode) => {
    store.forcedResponse = { status, body: { errorCode } };
    expect(await fetchState(store.sellProduct(SALE))).toBeNull();
  });

  test.each([
    [401, undefined],
    [404, 4040006],
    [429, 4290000],
    [500, 5000001],
  ])('status %i with errorCode %s rejects, so that the purchase is retried', async (status, errorCode) => {
    store.forcedResponse = { status, body: { errorCode } };
    await expect(fetchState(store.sellProduct(SALE))).rejects.toThrow(`status ${status}`);
  });
});

describe('Google Play gateway', () => {
  beforeEach(() => (store = new FakePlayApi()).startServer());

  test.each([
    [400, 'invalid'],
    [404, 'purchaseTokenNotFound'],
    [410, 'purchaseTokenNoLongerValid'],
  ])('status %i with reason %s means that the purchase is unknown', async (status, reason) => {
    store.forcedResponse = createPlayError(status, reason);
    expect(await fetchState(store.sellProduct(SALE))).toBeNull();
  });

  test.each([
    [401, 'permissionDenied'],
    [404, 'applicationNotFound'],
    [429, 'rateLimitExceeded'],
  ])('status %i with reason %s rejects, so that the purchase is retried', async (status, reason) => {
    store.forcedResponse = createPlayError(status, reason);
    await expect(fetchState(store.sellProduct(SALE))).rejects.toThrow(reason);
  });

  test('a token with reserved characters stays one path segment', async () => {
    const purchase = { ...store.sellProduct(SALE), purchaseToken: 'a/../b?c#d:e' };
    store.purchases.set(purchase.purchaseToken, purchase);
    expect(await fetchState(purchase)).toMatchObject({ status: 'active' });
  });

  test.each(['..', 'two words', '\ud800'])(
    'a token that cannot be a path segment is refused (%#)',
    async (token) => {
      expect(await store.gateway.parsePurchaseToken(MONTHLY_PRODUCT_ID, token)).toBeNull();
    },
  );

  test('a response that names another product is refused', async () => {
    const subscription = store.sellProduct(SALE);
    subscription.resource.lineItems[0].productId = 'other_subscription';
    const course = store.sellProduct({ ...SALE, productId: 'course_a' });
    course.resource.productId = 'course_b';

    expect([await fetchState(subscription), await fetchState(course)]).toEqual([null, null]);
  });

  test('an active subscription without expiryTime rejects instead of becoming permanent', async () => {
    const purchase = store.sellProduct(SALE);
    delete purchase.resource.lineItems[0].expiryTime;
    await expect(fetchState(purchase)).rejects.toThrow('has no expiryTime');
  });

  test('a time with nanoseconds is read', async () => {
    const purchase = store.sellProduct(SALE);
    purchase.resource.lineItems[0].expiryTime = '2027-02-01T00:00:00.045123456Z';
    expect(await fetchState(purchase)).toMatchObject({ endsAt: SALE.endsAt + 45 });
  });

  test("a test notification or another app's names no purchase", async () => {
    const payloads = [
      { packageName: 'app.wordtide', testNotification: { version: '1.0' } },
      { ...store.createNotification(store.sellProduct(SALE)), packageName: 'app.other' },
    ];
    expect(await Promise.all(payloads.map(store.gateway.parseNotification))).toEqual([null, null]);
  });
});
