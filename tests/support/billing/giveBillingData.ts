import { FakeBilling } from '@/dev/billing/FakeBilling';
import { FakeStoreGateway } from '@/dev/billing/FakeStoreGateway';
import { MONTHLY_PRODUCT_ID } from '@/domain/billing/products';
import { createAccessCodes } from '@/functions/src/accessCodes/manageAccessCodes';
import { redeemCode } from '@/functions/src/accessCodes/redeemCode';
import { preparePurchase } from '@/functions/src/billing/preparePurchase';
import { verifyPurchase } from '@/functions/src/billing/verifyPurchase';
import { server } from '@/tests/support/server';

/** Gives `userId` a store subscription and a redeemed access code, through the real server code. */
export async function giveBillingData(userId) {
  const dependencies = { ...server, loadStoreGateway: async () => new FakeStoreGateway(server) };
  const { accountToken } = await preparePurchase(server, MONTHLY_PRODUCT_ID, userId);
  const { purchase } = await new FakeBilling().purchase(MONTHLY_PRODUCT_ID, accountToken);
  await verifyPurchase(dependencies, { ...purchase, platform: 'ios' }, userId);

  const [code] = await createAccessCodes(server, { grantsKind: 'code', days: 30, maxUses: 1 }, 1);
  await redeemCode(server, code, userId);
}
