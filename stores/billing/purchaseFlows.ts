import { redeemCodeContract, type RedemptionResult } from '@/domain/billing/accessCode';
import { preparePurchaseContract } from '@/domain/billing/purchaseContracts';
import type { BillingErrorCode } from '@/services/billing';

import { deliverPurchases, type DeliveryOutcome, type PurchaseDependencies } from './deliverPurchases';

export type BillingOutcome =
  | Exclude<DeliveryOutcome, 'granted' | 'ended'>
  | BillingErrorCode
  | 'purchased'
  | 'restored'
  | 'nothing_to_restore'
  | 'cancelled'
  | 'unavailable'
  | 'server_unreachable';

/** The outcome that the user most needs to know comes first. */
function summarizeRestore(outcomes: readonly DeliveryOutcome[]): BillingOutcome {
  if (outcomes.includes('unconfirmed')) return 'unconfirmed';
  if (outcomes.includes('granted')) return 'restored';
  const problem = (['other_account', 'pending', 'invalid'] as const).find((outcome) =>
    outcomes.includes(outcome),
  );
  return problem ?? 'nothing_to_restore';
}

export async function restorePurchases(dependencies: PurchaseDependencies): Promise<BillingOutcome> {
  return summarizeRestore(
    await deliverPurchases(dependencies, await dependencies.services.billing.restore()),
  );
}

async function restoreProduct(
  dependencies: PurchaseDependencies,
  productId: string,
): Promise<BillingOutcome> {
  const purchases = await dependencies.services.billing.currentEntitlements();
  const matchingPurchases = purchases.filter((purchase) => purchase.productId === productId);
  const outcome = summarizeRestore(await deliverPurchases(dependencies, matchingPurchases));
  return outcome === 'nothing_to_restore' ? 'failed' : outcome;
}

export async function purchaseProduct(
  dependencies: PurchaseDependencies,
  productId: string,
): Promise<BillingOutcome> {
  const { services, database } = dependencies;
  const preparation = await services.backend.callFunction(preparePurchaseContract, { productId });
  if (preparation.status !== 'ready') {
    if (preparation.status === 'unavailable') return 'unavailable';
    return (await database.sync()).status === 'synced' ? 'restored' : 'server_unreachable';
  }

  const result = await services.billing.purchase(productId, preparation.accountToken);
  if (result.status !== 'purchased') {
    return result.status === 'already_owned' ? restoreProduct(dependencies, productId) : result.status;
  }
  const [outcome] = await deliverPurchases(dependencies, [result.purchase]);
  if (outcome === 'granted') return 'purchased';
  // Instead of charging, the App Store can return an old unfinished transaction. It is finished now.
  return outcome === 'ended' ? 'failed' : outcome;
}

export async function redeemAccessCode(
  { services, database }: PurchaseDependencies,
  code: string,
): Promise<RedemptionResult['status']> {
  const { status } = await services.backend.callFunction(redeemCodeContract, { code });
  // `already_redeemed` is also the answer to a retry whose first reply was lost.
  if (status === 'redeemed' || status === 'already_redeemed') await database.sync();
  return status;
}
