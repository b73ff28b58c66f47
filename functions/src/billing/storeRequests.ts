import { HttpsError } from 'firebase-functions/https';

import type { StorePlatform } from '@/domain/billing/products';
import type { VerificationResult } from '@/domain/billing/purchaseContracts';
import { HOUR_MS } from '@/domain/localDate';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';

import { applyPurchase, type FetchedPurchase } from './applyPurchase';
import type { BillingDependencies, PurchaseReference } from './storeGateway';

/** Protects the app's quota at the stores' APIs. A restore makes one request for each product owned. */
const STORE_REQUEST_LIMIT: RateLimit = { action: 'storeRequest', maxCount: 200, windowMs: HOUR_MS };

export async function enforceRequestLimit(dependencies: BillingDependencies, userId: string): Promise<void> {
  if (await consumeRateLimit(dependencies, STORE_REQUEST_LIMIT, userId)) return;
  throw new HttpsError(
    'resource-exhausted',
    `More than ${STORE_REQUEST_LIMIT.maxCount} store requests an hour`,
  );
}

export async function fetchPurchase(
  { loadStoreGateway, getTime }: BillingDependencies,
  platform: StorePlatform,
  { productId, purchaseKey }: PurchaseReference,
): Promise<FetchedPurchase | null> {
  const gateway = await loadStoreGateway(platform);
  const fetchedAt = getTime();
  const state = await gateway.fetchPurchaseState({ productId, purchaseKey });
  return state && { ...state, platform, productId, purchaseKey, fetchedAt };
}

/** Updates the entitlement of whichever account the purchase serves. */
export async function refreshPurchase(
  dependencies: BillingDependencies,
  platform: StorePlatform,
  reference: PurchaseReference,
): Promise<VerificationResult> {
  const purchase = await fetchPurchase(dependencies, platform, reference);
  if (!purchase) return { status: 'invalid' };
  const result = await applyPurchase(dependencies, purchase);
  if (result.status === 'verified') await purchase.acknowledgePurchase?.();
  return result;
}
