import { z } from 'zod';

import { isSubscriptionProduct } from '@/domain/billing/products';
import {
  type PurchaseReference,
  STORE_REQUEST_TIMEOUT_MS,
  type StoreGateway,
} from '@/functions/src/billing/storeGateway';

import { parsePlayNotification } from './parsePlayNotification';
import { parseProductPurchase, parseSubscriptionPurchase } from './playPurchaseState';

/** Printable ASCII, except the path segments "." and "..", which percent-encoding does not neutralize. */
const PURCHASE_TOKEN_PATTERN = /^(?!\.\.?$)[!-~]+$/;
/** A malformed token, another app's or product's, an unknown one, or one that expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string().optional() })).default([]) }),
});

interface PlaySettings {
  readonly baseUrl: string;
  readonly packageName: string;
  readonly getAccessToken: () => Promise<string>;
}

async function isInvalidTokenResponse(response: Response): Promise<boolean> {
  if (!INVALID_TOKEN_STATUSES.includes(response.status)) return false;
  const { error } = errorBodySchema.parse(await response.clone().json());
  // This reason means that `packageName` is misconfigured, and says nothing about the token.
  return !error.errors.some(({ reason }) => reason === 'applicationNotFound');
}

async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;
  throw new Error(`The Play Developer API answered with status ${response.status}: ${await response.text()}`);
}

/** The Google Play Developer API. A `purchaseKey` is the purchase token. */
export function createPlayGateway({ baseUrl, packageName, getAccessToken }: PlaySettings): StoreGateway {
  function getPurchaseUrl(resourceSegments: readonly string[], purchaseToken: string): string {
    const segments = [packageName, 'purchases', ...resourceSegments, 'tokens', purchaseToken];
    return `${baseUrl}/androidpublisher/v3/applications/${segments.map(encodeURIComponent).join('/')}`;
  }

  async function sendRequest(url: string, body?: object): Promise<Response> {
    return fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
    });
  }

  async function acknowledgePurchase({ productId, purchaseKey }: PurchaseReference): Promise<void> {
    const resource = isSubscriptionProduct(productId) ? 'subscriptions' : 'products';
    await assertSuccess(
      await sendRequest(`${getPurchaseUrl([resource, productId], purchaseKey)}:acknowledge`, {}),
    );
  }

  return {
    parsePurchaseToken: async (productId, purchaseToken) =>
      PURCHASE_TOKEN_PATTERN.test(purchaseToken) ? { productId, purchaseKey: purchaseToken } : null,

    parseNotification: async (payload) => parsePlayNotification(payload, packageName),

    async fetchPurchaseState(reference) {
      const { productId, purchaseKey } = reference;
      const isSubscription = isSubscriptionProduct(productId);
      const response = await sendRequest(
        getPurchaseUrl(isSubscription ? ['subscriptionsv2'] : ['products', productId], purchaseKey),
      );
      if (await isInvalidTokenResponse(response)) return null;
      await assertSuccess(response);

      const parsePurchase = isSubscription ? parseSubscriptionPurchase : parseProductPurchase;
      const purchase = parsePurchase(await response.json(), productId);
      if (!purchase) return null;
      const { state, isAcknowledged } = purchase;
      if (isAcknowledged || state.status === 'pending' || state.status === 'ended') return state;
      return { ...state, acknowledgePurchase: () => acknowledgePurchase(reference) };
    },
  };
}
