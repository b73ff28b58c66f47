import { z } from 'zod';

import { storePlatformSchema } from './billing/products';
import { timestampSchema } from './localDate';

export const ENTITLEMENT_KINDS = ['intro', 'trial', 'subscription', 'purchase', 'code'] as const;

export type EntitlementKind = (typeof ENTITLEMENT_KINDS)[number];

/** `users/{userId}/entitlements/{id}`, written only by the server. */
export const entitlementSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(ENTITLEMENT_KINDS),
  /** Null covers the whole catalog. */
  courseId: z.string().nullable().default(null),
  startsAt: timestampSchema,
  /** Exclusive. Null is permanent. */
  endsAt: timestampSchema.nullable().default(null),
  state: z.enum(['active', 'expired', 'cancelled']),
  /** The store that sold it. */
  platform: storePlatformSchema.optional(),
  /** The store is retrying a failed renewal payment. */
  hasBillingIssue: z.boolean().optional(),
  /** Granted by an access code, whose `grantsKind` can be any kind. */
  isRedeemed: z.boolean().optional(),
});

export type Entitlement = Readonly<z.infer<typeof entitlementSchema>>;

/** A cancelled entitlement stays in effect until `endsAt`. */
export function isEntitlementActive({ state, startsAt, endsAt }: Entitlement, now: number): boolean {
  if (state === 'expired' || now < startsAt) return false;
  return endsAt === null ? state === 'active' : now < endsAt;
}

export function isCatalogWide({ kind, courseId }: Entitlement): boolean {
  return courseId === null && kind !== 'purchase';
}

export function isFromAccessCode({ kind, isRedeemed = false }: Entitlement): boolean {
  return kind === 'code' || isRedeemed;
}
