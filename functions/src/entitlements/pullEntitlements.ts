import { AggregateField, type Query } from 'firebase-admin/firestore';

import type { Entitlement } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/localDate';
import type { EntitlementVersion } from '@/domain/sync/contracts';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { getEntitlementCollection, readEntitlements } from './entitlementDocuments';

/** With the other 4 reads of a pull that has nothing new, this makes 10. */
const MAX_DIRECT_READ_COUNT = 6;
/** Bounds the delay of an edit that the checksum does not cover, such as one of `courseId` alone. */
const VERSION_LIFETIME_MS = DAY_MS;

const SUMMED_FIELDS = ['startsAt', 'endsAt'] as const;
const COUNTED_VALUES = [
  ['state', 'active'],
  ['state', 'cancelled'],
  ['hasBillingIssue', true],
] as const;

interface PulledEntitlements {
  /** Null if the device's copy is current. */
  readonly entitlements: Entitlement[] | null;
  readonly entitlementVersion?: EntitlementVersion;
}

function computeChecksum(entitlements: readonly Entitlement[]): string {
  return [
    ...SUMMED_FIELDS.map((field) =>
      entitlements.reduce((sum, entitlement) => sum + (entitlement[field] ?? 0), 0),
    ),
    ...COUNTED_VALUES.map(
      ([field, value]) => entitlements.filter((entitlement) => entitlement[field] === value).length,
    ),
  ].join();
}

/** Costs 5 reads. One aggregation of both sums would skip the documents that have no `endsAt`. */
async function queryChecksum(collection: Query): Promise<string> {
  const snapshots = await Promise.all([
    ...SUMMED_FIELDS.map((field) => collection.aggregate({ total: AggregateField.sum(field) }).get()),
    ...COUNTED_VALUES.map(([field, value]) =>
      collection.where(field, '==', value).aggregate({ total: AggregateField.count() }).get(),
    ),
  ]);
  return snapshots.map((snapshot) => snapshot.data().total).join();
}

/**
 * Stores and the operator write entitlements without advancing the sync head, so every pull must look at them.
 * A long list is compared by checksum, and a pull with `isIdle` never reads it while the checksum matches.
 */
export async function pullEntitlements(
  { firestore, getTime }: ServerDependencies,
  userId: string,
  { deviceVersion, isIdle }: { readonly deviceVersion?: EntitlementVersion; readonly isIdle: boolean },
): Promise<PulledEntitlements> {
  const now = getTime();
  if (deviceVersion && (isIdle || now < deviceVersion.readAt + VERSION_LIFETIME_MS)) {
    const checksum = await queryChecksum(getEntitlementCollection(firestore, userId));
    if (checksum === deviceVersion.checksum) return { entitlements: null, entitlementVersion: deviceVersion };
  }

  const entitlements = await readEntitlements(firestore, userId);
  if (entitlements.length <= MAX_DIRECT_READ_COUNT) return { entitlements };
  return { entitlements, entitlementVersion: { checksum: computeChecksum(entitlements), readAt: now } };
}
