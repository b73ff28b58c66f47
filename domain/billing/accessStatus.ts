import type { AccessContext } from '@/domain/access';
import { type Entitlement, isCatalogWide, isEntitlementActive, isFromAccessCode } from '@/domain/entitlement';
import { DAY_MS, MAX_TIMESTAMP } from '@/domain/localDate';

import type { StorePlatform } from './products';

const INTRO_NOTICE_MS = DAY_MS;
const ENDING_NOTICE_MS = 3 * DAY_MS;
const ENDED_NOTICE_MS = 7 * DAY_MS;

export type AccessState =
  | 'free'
  | 'intro'
  | 'code'
  | 'trial'
  | 'subscribed'
  | 'cancelled'
  // A renewal payment failed. Access continues in the grace period, and not on hold.
  | 'grace_period'
  | 'on_hold'
  // The paid period is over, and the device has not learned whether the subscription renewed.
  | 'renewal_unconfirmed';

/** The user's catalog-wide access. Entitlements to single courses do not affect it. */
export interface AccessStatus {
  readonly state: AccessState;
  /** When the current period ends, or when the last one ended. */
  readonly endsAt: number | null;
  /** The store that sold the subscription. */
  readonly platform?: StorePlatform;
}

type TimedEntitlements = Pick<AccessContext, 'entitlements' | 'now'>;

/** An access code can grant these kinds too, but its entitlement never renews. */
function isSubscription(entitlement: Entitlement): boolean {
  return ['trial', 'subscription'].includes(entitlement.kind) && !isFromAccessCode(entitlement);
}

export function listActiveEntitlements({ entitlements, now }: TimedEntitlements): Entitlement[] {
  return entitlements.filter((entitlement) => isEntitlementActive(entitlement, now));
}

/** Whether paying for `courseId`, or for the subscription if it is null, would be a second payment for it. */
export function isProductOwned(context: TimedEntitlements, courseId: string | null): boolean {
  return listActiveEntitlements(context).some(
    (entitlement) =>
      entitlement.courseId === courseId &&
      (courseId === null ? isSubscription(entitlement) : entitlement.kind === 'purchase'),
  );
}

/** Whether the store may have renewed a subscription whose recorded period is over. */
export function needsRenewalCheck(entitlement: Entitlement, now: number): boolean {
  const { platform, endsAt, state, hasBillingIssue = false } = entitlement;
  return (
    platform !== undefined && endsAt !== null && endsAt <= now && (state === 'active' || hasBillingIssue)
  );
}

function findLastToEnd(entitlements: readonly Entitlement[]): Entitlement | undefined {
  return [...entitlements].sort(
    (first, second) => (second.endsAt ?? MAX_TIMESTAMP) - (first.endsAt ?? MAX_TIMESTAMP),
  )[0];
}

function getAccessState(entitlement: Entitlement, now: number): AccessState {
  if (needsRenewalCheck(entitlement, now)) {
    return entitlement.hasBillingIssue ? 'on_hold' : 'renewal_unconfirmed';
  }
  if (!isEntitlementActive(entitlement, now)) return 'free';
  if (!isSubscription(entitlement)) return entitlement.kind === 'intro' ? 'intro' : 'code';
  if (entitlement.hasBillingIssue) return 'grace_period';
  if (entitlement.state === 'cancelled') return 'cancelled';
  return entitlement.kind === 'trial' ? 'trial' : 'subscribed';
}

export function getAccessStatus({ entitlements, now }: TimedEntitlements): AccessStatus {
  const catalogWide = entitlements.filter(isCatalogWide);
  const active = listActiveEntitlements({ entitlements: catalogWide, now });
  // A renewing subscription comes first even if a code outlasts it, because the user is being charged for it.
  const entitlement =
    active.find((candidate) => isSubscription(candidate) && candidate.state === 'active') ??
    findLastToEnd(active) ??
    catalogWide.find((candidate) => needsRenewalCheck(candidate, now)) ??
    findLastToEnd(catalogWide);

  if (!entitlement) return { state: 'free', endsAt: null };
  return {
    state: getAccessState(entitlement, now),
    endsAt: entitlement.endsAt,
    platform: entitlement.platform,
  };
}

/** Whether the store's subscription page is where the user changes `state`. */
export function isManagedByStore(state: AccessState): boolean {
  return state !== 'free' && state !== 'intro' && state !== 'code';
}

/** Whether access is about to end, has just ended, or depends on something that the user must do. */
export function needsAccessNotice(
  { state, endsAt }: AccessStatus,
  now: number,
  hasLockedCourses: boolean,
): boolean {
  if (endsAt === null) return false;
  switch (state) {
    case 'subscribed':
      return false;
    case 'free':
      return hasLockedCourses && now - endsAt < ENDED_NOTICE_MS;
    case 'intro':
      return endsAt - now <= INTRO_NOTICE_MS;
    case 'code':
    case 'trial':
    case 'cancelled':
      return endsAt - now <= ENDING_NOTICE_MS;
    case 'grace_period':
    case 'on_hold':
    case 'renewal_unconfirmed':
      return true;
  }
}
