import type { StorePlatform } from '@/domain/billing/products';

import { getPurchaseDocument } from './billingDocuments';
import type { BillingDependencies } from './storeGateway';
import { refreshPurchase } from './storeRequests';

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
