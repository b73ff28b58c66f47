import * as logger from 'firebase-functions/logger';

import type { VerificationResult, verifyPurchaseContract } from '@/domain/billing/purchaseContracts';
import type { RequestOf } from '@/domain/callable';

import { applyPurchase } from './applyPurchase';
import type { BillingDependencies } from './storeGateway';
import { enforceRequestLimit, fetchPurchase } from './storeRequests';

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
