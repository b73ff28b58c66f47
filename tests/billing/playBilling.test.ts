import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { createPlayBilling } from '@/services/device/billing/createPlayBilling';
import { selectPlayOffer } from '@/services/device/billing/selectPlayOffer';

const PAID_PHASE = {
  formattedPrice: '€7.99',
  priceAmountMicros: 7_990_000,
  billingPeriod: 'P1M',
  billingCycleCount: 0,
};
const FREE_PHASE = {
  formattedPrice: 'Free',
  priceAmountMicros: 0,
  billingPeriod: 'P1M',
  billingCycleCount: 1,
};

const BASE_PLAN = { offerToken: 'base', pricingPhases: [PAID_PHASE] };
const TRIAL_OFFER = { offerToken: 'trial', pricingPhases: [FREE_PHASE, PAID_PHASE] };
const YEARLY_PLAN = { offerToken: 'yearly', pricingPhases: [{ ...PAID_PHASE, billingPeriod: 'P1Y' }] };
const DISCOUNT_OFFER = {
  offerToken: 'discount',
  pricingPhases: [{ ...FREE_PHASE, priceAmountMicros: 1 }, PAID_PHASE],
};

const PURCHASE = {
  products: [MONTHLY_PRODUCT_ID],
  purchaseToken: 'token',
  isPurchased: true,
  isAcknowledged: false,
};

/** `updates` are delivered to the listeners once the payment sheet has opened. */
function createPlayModule({ updates = [], launchCode = 0 } = {}) {
  const listeners = new Set();
  return {
    listeners,
    startConnection: jest.fn().mockResolvedValue(0),
    queryOffers: jest.fn(async (_productId, productType) => ({
      responseCode: 0,
      offers:
        productType === 'subs' ? [BASE_PLAN, TRIAL_OFFER] : [{ offerToken: null, formattedPrice: '€14.99' }],
    })),
    queryPurchases: async (productType) => ({
      responseCode: 0,
      purchases: [
        productType === 'subs' ? PURCHASE : { ...PURCHASE, products: ['course'], isAcknowledged: true },
      ],
    }),
    launchBillingFlow: jest.fn(async () => {
      setImmediate(() => updates.forEach((update) => listeners.forEach((listener) => listener(update))));
      return launchCode;
    }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const purchaseSubscription = (play) => createPlayBilling(play).purchase(MONTHLY_PRODUCT_ID, 'account-token');

test.each([
  [
    [BASE_PLAN, TRIAL_OFFER],
    { offerToken: 'trial', displayPrice: '€7.99', trialPeriod: { unit: 'month', count: 1 } },
  ],
  [
    [YEARLY_PLAN, DISCOUNT_OFFER, BASE_PLAN],
    { offerToken: 'base', displayPrice: '€7.99', trialPeriod: null },
  ],
  [
    [{ offerToken: 'days', pricingPhases: [{ ...FREE_PHASE, billingPeriod: 'P4W2D' }, PAID_PHASE] }],
    { offerToken: 'days', displayPrice: '€7.99', trialPeriod: { unit: 'day', count: 30 } },
  ],
  [[YEARLY_PLAN], null],
])('the free trial is preferred, then the monthly base plan (%#)', (offers, expected) => {
  expect(selectPlayOffer(offers)).toEqual(expected);
});

test('getOffers connects once and omits a product that is unavailable', async () => {
  const play = createPlayModule();
  play.queryOffers.mockResolvedValueOnce({ responseCode: 4, offers: [] });

  expect(await createPlayBilling(play).getOffers(['missing', MONTHLY_PRODUCT_ID, 'course'])).toMatchObject([
    { productId: MONTHLY_PRODUCT_ID, displayPrice: '€7.99' },
    { productId: 'course', displayPrice: '€14.99', trialPeriod: null },
  ]);
  expect(play.startConnection).toHaveBeenCalledTimes(1);
});

test('a failed connection is attempted again', async () => {
  const play = createPlayModule();
  play.startConnection.mockResolvedValueOnce(2);
  const billing = createPlayBilling(play);

  await expect(billing.restore()).rejects.toMatchObject({ code: 'store_unreachable' });
  expect(await billing.restore()).toMatchObject([
    { productId: MONTHLY_PRODUCT_ID, isFinished: false },
    { productId: 'course', isFinished: true },
  ]);
});

test("a purchase uses the displayed offer and ignores another product's update", async () => {
  const otherPurchase = { ...PURCHASE, products: ['course'], purchaseToken: 'other-token' };
  const play = createPlayModule({
    updates: [otherPurchase, PURCHASE].map((purchase) => ({ responseCode: 0, purchases: [purchase] })),
  });

  expect(await purchaseSubscription(play)).toEqual({
    status: 'purchased',
    purchase: { productId: MONTHLY_PRODUCT_ID, purchaseToken: 'token', isFinished: false },
  });
  expect(play.launchBillingFlow).toHaveBeenCalledWith(MONTHLY_PRODUCT_ID, 'subs', 'trial', 'account-token');
  expect(play.listeners.size).toBe(0);
});

test.each([
  ['pending', { updates: [{ responseCode: 0, purchases: [{ ...PURCHASE, isPurchased: false }] }] }],
  ['cancelled', { updates: [{ responseCode: 1, purchases: [] }] }],
  ['already_owned', { launchCode: 7 }],
])('a purchase can end as %s', async (status, behavior) => {
  expect(await purchaseSubscription(createPlayModule(behavior))).toEqual({ status });
});

test.each([
  ['store_unreachable', { launchCode: 12 }],
  ['failed', { updates: [{ responseCode: 3, purchases: [] }] }],
])('a purchase can reject as %s', async (code, behavior) => {
  await expect(purchaseSubscription(createPlayModule(behavior))).rejects.toMatchObject({
    name: 'BillingError',
    code,
  });
});
