import { parseTrialPeriod } from '@/domain/billing/trialPeriod';
import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from '@/modules/store-billing/storeKitModule';
import { type Billing, BillingError, type Offer, type StorePurchase } from '@/services/billing';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function throwBillingError(cause: unknown): never {
  const code = hasErrorCode(cause, 'ERR_NETWORK') ? 'store_unreachable' : 'failed';
  throw new BillingError(code, `StoreKit failed: ${String(cause)}`, { cause });
}

/** StoreKit throws if the user dismisses its sign-in prompt. */
function throwUnlessCancelled(error: unknown): { status: 'userCancelled' } {
  return hasErrorCode(error, 'ERR_USER_CANCELLED') ? { status: 'userCancelled' } : throwBillingError(error);
}

function toOffer({ id, displayPrice, introductoryOffer: offer }: StoreKitProduct): Offer {
  const trialPeriod = offer?.isEligible && offer.isFreeTrial ? parseTrialPeriod(offer.period) : null;
  return { productId: id, displayPrice, trialPeriod };
}

export function createStoreKitBilling(storeKit: StoreKitModule): Billing {
  const unfinishedIdsByToken = new Map<string, string>();

  function toPurchase(
    { id, productId, jwsRepresentation }: StoreKitTransaction,
    isFinished: boolean,
  ): StorePurchase {
    if (!isFinished) unfinishedIdsByToken.set(jwsRepresentation, id);
    return { productId, purchaseToken: jwsRepresentation, isFinished };
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    const [unfinished, current] = await Promise.all([
      storeKit.getUnfinishedTransactions(),
      storeKit.getCurrentEntitlements(),
    ]).catch(throwBillingError);
    const unfinishedIds = new Set(unfinished.map(({ id }) => id));
    return [
      ...unfinished.map((transaction) => toPurchase(transaction, false)),
      ...current
        .filter(({ id }) => !unfinishedIds.has(id))
        .map((transaction) => toPurchase(transaction, true)),
    ];
  }

  return {
    platform: 'ios',
    currentEntitlements: listPurchases,

    async getOffers(productIds) {
      return (await storeKit.getProducts(productIds).catch(throwBillingError)).map(toOffer);
    },

    async purchase(productId, accountToken) {
      const result = await storeKit.purchaseProduct(productId, accountToken).catch(throwUnlessCancelled);
      if (result.status === 'success')
        return { status: 'purchased', purchase: toPurchase(result.transaction, false) };
      return { status: result.status === 'pending' ? 'pending' : 'cancelled' };
    },

    async restore() {
      await storeKit.syncTransactions().catch(throwUnlessCancelled);
      return listPurchases();
    },

    async finishPurchase({ purchaseToken }) {
      const transactionId = unfinishedIdsByToken.get(purchaseToken);
      if (transactionId === undefined) return;
      await storeKit.finishTransaction(transactionId).catch(throwBillingError);
      unfinishedIdsByToken.delete(purchaseToken);
    },

    subscribe(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
