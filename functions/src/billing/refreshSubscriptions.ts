import { needsRenewalCheck } from '@/domain/billing/accessStatus';
import {
  getEntitlementCollection,
  readApplicableEntitlements,
} from '@/functions/src/entitlements/entitlementDocuments';

import { getPurchaseCollection } from './billingDocuments';
import type { BillingDependencies } from './storeGateway';
import { enforceRequestLimit, refreshPurchase } from './storeRequests';

export async function refreshSubscriptions(dependencies: BillingDependencies, userId: string): Promise<void> {
  const { firestore, getTime } = dependencies;
  const entitlements = await readApplicableEntitlements(firestore, userId, null);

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
