import { createStoreKitBilling } from '@/services/device/billing/createStoreKitBilling';

const createTransaction = (id) => ({ id, productId: `product_${id}`, jwsRepresentation: `jws-${id}` });
const rejectWithCode = (code) => jest.fn().mockRejectedValue(Object.assign(new Error(code), { code }));

test.each([
  [
    { isEligible: true, isFreeTrial: true, period: 'P1M' },
    { unit: 'month', count: 1 },
  ],
  [
    { isEligible: true, isFreeTrial: true, period: 'P2W' },
    { unit: 'day', count: 14 },
  ],
  [{ isEligible: true, isFreeTrial: true, period: '' }, null],
  [{ isEligible: false, isFreeTrial: true, period: 'P1M' }, null],
  [{ isEligible: true, isFreeTrial: false, period: 'P1M' }, null],
  [undefined, null],
])('the introductory offer %j gives the trial %j', async (introductoryOffer, trialPeriod) => {
  const getProducts = async () => [{ id: 'monthly', displayPrice: '34,99 zł', introductoryOffer }];
  expect(await createStoreKitBilling({ getProducts }).getOffers(['monthly'])).toEqual([
    { productId: 'monthly', displayPrice: '34,99 zł', trialPeriod },
  ]);
});

test('a purchase carries the account token, and its transaction stays open until finishPurchase', async () => {
  const storeKit = {
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'success', transaction: createTransaction('7') }),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
  };
  const billing = createStoreKitBilling(storeKit);
  const { purchase } = await billing.purchase('product_7', 'account-token');

  expect(storeKit.purchaseProduct).toHaveBeenCalledWith('product_7', 'account-token');
  expect(purchase).toEqual({ productId: 'product_7', purchaseToken: 'jws-7', isFinished: false });
  expect(storeKit.finishTransaction).not.toHaveBeenCalled();

  await billing.finishPurchase(purchase);
  expect(storeKit.finishTransaction.mock.calls).toEqual([['7']]);
});

test.each([
  ['pending', jest.fn().mockResolvedValue({ status: 'pending' })],
  ['cancelled', jest.fn().mockResolvedValue({ status: 'userCancelled' })],
  ['cancelled', rejectWithCode('ERR_USER_CANCELLED')],
])('a purchase can end as %s (%#)', async (status, purchaseProduct) => {
  expect(await createStoreKitBilling({ purchaseProduct }).purchase('product', 'token')).toEqual({ status });
});

test.each([
  ['ERR_NETWORK', 'store_unreachable'],
  ['ERR_UNEXPECTED', 'failed'],
])('the native error %s becomes %s', async (nativeCode, code) => {
  const billing = createStoreKitBilling({ purchaseProduct: rejectWithCode(nativeCode) });
  await expect(billing.purchase('product', 'token')).rejects.toMatchObject({ name: 'BillingError', code });
});

test('only restore prompts for credentials, and it lists each transaction once even if that is dismissed', async () => {
  const storeKit = {
    syncTransactions: rejectWithCode('ERR_USER_CANCELLED'),
    getUnfinishedTransactions: async () => ['1', '2'].map(createTransaction),
    getCurrentEntitlements: async () => ['2', '3'].map(createTransaction),
  };
  const billing = createStoreKitBilling(storeKit);
  await billing.currentEntitlements();
  expect(storeKit.syncTransactions).not.toHaveBeenCalled();

  expect(await billing.restore()).toMatchObject([
    { purchaseToken: 'jws-1', isFinished: false },
    { purchaseToken: 'jws-2', isFinished: false },
    { purchaseToken: 'jws-3', isFinished: true },
  ]);
  expect(storeKit.syncTransactions).toHaveBeenCalledTimes(1);
});
