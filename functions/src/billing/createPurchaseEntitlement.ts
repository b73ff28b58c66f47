import type { Entitlement, EntitlementKind } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/localDate';

import type { PurchaseState } from './storeGateway';

const MAX_TEST_ACCESS_MS = DAY_MS;

type EntitlementIdentity = Pick<Entitlement, 'id' | 'userId' | 'courseId' | 'platform'>;
type EntitlementPeriod = Pick<Entitlement, 'state' | 'startsAt' | 'endsAt'>;

function getKind({ isTrial }: PurchaseState, courseId: string | null): EntitlementKind {
  if (courseId !== null) return 'purchase';
  return isTrial ? 'trial' : 'subscription';
}

function getPeriod({ status, purchasedAt, endsAt, isTest }: PurchaseState, now: number): EntitlementPeriod {
  // `purchasedAt` can be later than `now`: the store's clock differs, and a renewal is billed in advance.
  const startsAt = Math.min(purchasedAt ?? now, now);

  if (status === 'ended' || status === 'on_hold') {
    return { state: 'expired', startsAt, endsAt: Math.min(endsAt ?? now, now) };
  }
  const testEndsAt = startsAt + MAX_TEST_ACCESS_MS;
  if (isTest && (endsAt ?? Infinity) > testEndsAt)
    return { state: 'cancelled', startsAt, endsAt: testEndsAt };
  return { state: status === 'cancelled' ? 'cancelled' : 'active', startsAt, endsAt };
}

/** `purchase` must not be pending. */
export function createPurchaseEntitlement(
  identity: EntitlementIdentity,
  purchase: PurchaseState,
  now: number,
): Entitlement {
  return {
    ...identity,
    ...getPeriod(purchase, now),
    kind: getKind(purchase, identity.courseId),
    hasBillingIssue: purchase.status === 'grace_period' || purchase.status === 'on_hold',
  };
}
