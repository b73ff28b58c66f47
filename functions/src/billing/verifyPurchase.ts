import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { needsRenewalCheck } from '@/domain/billing/accessStatus';
import type { StorePlatform } from '@/domain/billing/products';
import type { VerificationResult, verifyPurchaseContract } from '@/domain/billing/purchaseContracts';
import type { RequestOf } from '@/domain/callable';
import { HOUR_MS } from '@/domain/localDate';
import { consumeRateLimit, type RateLimit } from '@/functions/src/common/consumeRateLimit';
import { readEntitlements } from '@/functions/src/sync/readEntitlements';

import { applyPurchase, type FetchedPurchase } from './applyPurchase';
import { getEntitlementCollection, getPurchaseCollection, getPurchaseDocument } from './billingDocuments';
import type { BillingDependencies, PurchaseReference } from './storeGateway';

/** Protects the app's quota at the stores' APIs. A restore makes one request for each product owned. */
export const STORE_REQUEST_LIMIT: RateLimit = { action: 'storeRequest', maxCount: 200, windowMs: HOUR_MS };

async function enforceRequestLimit(dependencies: BillingDependencies, userId: string): Promise<void> {
  if (await consumeRateLimit(dependencies, STORE_REQUEST_LIMIT, userId)) return;
  throw new HttpsError(
    'resource-exhausted',
    `More than ${STORE_REQUEST_LIMIT.maxCount} store requests an hour`,
  );
}

async function fetchPurchase(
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
async function refreshPurchase(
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

export async function verifyPurchase(
  dependencies: BillingDependencies,
  { platform, productId, purchaseToken }: RequestOf<typeof verifyPurchaseContract>,
  userId: string,
): Promise<VerificationResult> {
  await enforceRequestLimit(dependencies, userId);
  const gateway = await dependencies.loadStoreGateway(platform);
  const reference = await gateway.parsePurchaseToken(productId, purchaseToken);
  const purchase = reference && (await fetchPurchase(dependencies, platform, reference));
  if (!purchase) return { status: 'invalid' };

  const result = await applyPurchase(dependencies, purchase, userId);
  if (result.status === 'verified') {
    // The user has access either way. The device resends an unacknowledged purchase, and so does its notification.
    await purchase
      .acknowledgePurchase?.()
      .catch((error: unknown) =>
        logger.error(`Acknowledging purchase ${result.entitlement.id} failed`, error),
      );
  }
  return result;
}

/**
 * A notification only triggers a request to the store, so its order and its repeats do not matter.
 * Rejects if the store should deliver it again.
 */
export async function handleStoreNotification(
  dependencies: BillingDependencies,
  platform: StorePlatform,
  payload: unknown,
): Promise<void> {
  const gateway = await dependencies.loadStoreGateway(platform);
  const notification = await gateway.parseNotification(payload);
  if (!notification) return;

  const { purchaseKey } = notification;
  const productId: string | undefined =
    notification.productId ??
    (await getPurchaseDocument(dependencies.firestore, platform, purchaseKey).get()).get('productId');
  if (productId) await refreshPurchase(dependencies, platform, { purchaseKey, productId });
}

export async function refreshSubscriptions(dependencies: BillingDependencies, userId: string): Promise<void> {
  const { firestore, getTime } = dependencies;
  const entitlements = await readEntitlements(firestore, userId);

  for (const { id } of entitlements.filter((entitlement) => needsRenewalCheck(entitlement, getTime()))) {
    const record = (await getPurchaseCollection(firestore).doc(id).get()).data();
    if (!record || record.isReplaced) continue;
    await enforceRequestLimit(dependencies, userId);
    const { status } = await refreshPurchase(dependencies, record.platform, record);
    // Google Play no longer knows a token 60 days after its subscription expired.
    if (status === 'invalid') {
      await getEntitlementCollection(firestore, userId)
        .doc(id)
        .update({ state: 'expired', hasBillingIssue: false });
    }
  }
}
