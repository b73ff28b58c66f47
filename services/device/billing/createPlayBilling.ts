import { isSubscriptionProduct } from '@/domain/billing/products';
import {
  PLAY_RESPONSE_CODES,
  type PlayBillingModule,
  type PlayProductType,
  type PlayPurchase,
  type PlayPurchasesResponse,
} from '@/modules/store-billing/playBillingModule';
import {
  type Billing,
  BillingError,
  type Offer,
  type PurchaseResult,
  type StorePurchase,
} from '@/services/billing';

import { type SelectedPlayOffer, selectPlayOffer } from './selectPlayOffer';

const UNREACHABLE_CODES: readonly number[] = [
  PLAY_RESPONSE_CODES.SERVICE_TIMEOUT,
  PLAY_RESPONSE_CODES.SERVICE_DISCONNECTED,
  PLAY_RESPONSE_CODES.SERVICE_UNAVAILABLE,
  PLAY_RESPONSE_CODES.NETWORK_ERROR,
];

function assertOk(responseCode: number): void {
  if (responseCode === PLAY_RESPONSE_CODES.OK) return;
  const errorCode = UNREACHABLE_CODES.includes(responseCode) ? 'store_unreachable' : 'failed';
  throw new BillingError(errorCode, `Play Billing failed with responseCode ${responseCode}`);
}

function getProductType(productId: string): PlayProductType {
  return isSubscriptionProduct(productId) ? 'subs' : 'inapp';
}

function toPurchase({ products, purchaseToken, isAcknowledged }: PlayPurchase): StorePurchase {
  return { productId: products[0], purchaseToken, isFinished: isAcknowledged };
}

function findPurchase({ purchases }: PlayPurchasesResponse, productId: string): PlayPurchase | undefined {
  return purchases.find(({ products }) => products.includes(productId));
}

function toPurchaseResult(response: PlayPurchasesResponse, productId: string): PurchaseResult {
  if (response.responseCode === PLAY_RESPONSE_CODES.USER_CANCELED) return { status: 'cancelled' };
  if (response.responseCode === PLAY_RESPONSE_CODES.ITEM_ALREADY_OWNED) return { status: 'already_owned' };
  assertOk(response.responseCode);
  const purchase = findPurchase(response, productId);
  return purchase?.isPurchased
    ? { status: 'purchased', purchase: toPurchase(purchase) }
    : { status: 'pending' };
}

export function createPlayBilling(play: PlayBillingModule): Billing {
  let connection: Promise<void> | undefined;

  /** After the first success the library reconnects by itself. */
  async function ensureConnection(): Promise<void> {
    try {
      await (connection ??= play.startConnection().then(assertOk));
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  async function queryOffer(productId: string): Promise<SelectedPlayOffer | null> {
    await ensureConnection();
    const { responseCode, offers } = await play.queryOffers(productId, getProductType(productId));
    if (responseCode === PLAY_RESPONSE_CODES.ITEM_UNAVAILABLE) return null;
    assertOk(responseCode);
    return selectPlayOffer(offers);
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    await ensureConnection();
    const responses = await Promise.all([play.queryPurchases('subs'), play.queryPurchases('inapp')]);
    responses.forEach(({ responseCode }) => assertOk(responseCode));
    return responses.flatMap(({ purchases }) => purchases.map(toPurchase));
  }

  function runBillingFlow(
    productId: string,
    offerToken: string | null,
    accountToken: string,
  ): Promise<PlayPurchasesResponse> {
    let subscription: { remove(): void };
    return new Promise<PlayPurchasesResponse>((resolve, reject) => {
      subscription = play.addListener('onPurchasesUpdated', (response) => {
        // Another product's pending payment can complete while the sheet is open.
        if (response.purchases.length === 0 || findPurchase(response, productId)) resolve(response);
      });
      play
        .launchBillingFlow(productId, getProductType(productId), offerToken, accountToken)
        .then((responseCode) => {
          if (responseCode !== PLAY_RESPONSE_CODES.OK) resolve({ responseCode, purchases: [] });
        }, reject);
    }).finally(() => subscription.remove());
  }

  return {
    platform: 'android',
    currentEntitlements: listPurchases,
    restore: listPurchases,

    async getOffers(productIds) {
      const offers = await Promise.all(
        productIds.map(async (productId): Promise<Offer | null> => {
          const offer = await queryOffer(productId);
          return offer && { productId, displayPrice: offer.displayPrice, trialPeriod: offer.trialPeriod };
        }),
      );
      return offers.filter((offer) => offer !== null);
    },

    async purchase(productId, accountToken) {
      const offer = await queryOffer(productId);
      if (!offer) throw new BillingError('failed', `Google Play has no offer for productId "${productId}"`);
      return toPurchaseResult(await runBillingFlow(productId, offer.offerToken, accountToken), productId);
    },

    // verifyPurchase acknowledges the purchase on the server.
    finishPurchase: () => Promise.resolve(),

    subscribe(listener) {
      const subscription = play.addListener('onPurchasesUpdated', ({ purchases }) => {
        if (purchases.length > 0) listener();
      });
      return () => subscription.remove();
    },
  };
}
