import { AggregateField, type Firestore, type Query } from 'firebase-admin/firestore';

import type { Entitlement } from '@/domain/entitlement';

import { getEntitlementCollection, readEntitlements } from './entitlementDocuments';

/** With the other 4 reads of a pull that has nothing new, this makes 10. */
const MAX_DIRECT_READ_COUNT = 6;
const SUMMED_FIELDS = ['startsAt', 'endsAt'] as const;
const COUNTED_STATES = ['active', 'cancelled'] as const;

interface PulledEntitlements {
  /** Null if the device's copy is current. */
  readonly entitlements: Entitlement[] | null;
  readonly checksum?: string;
}

function computeChecksum(entitlements: readonly Entitlement[]): string {
  return [
    ...SUMMED_FIELDS.map((field) =>
      entitlements.reduce((sum, entitlement) => sum + (entitlement[field] ?? 0), 0),
    ),
    ...COUNTED_STATES.map(
      (state) => entitlements.filter((entitlement) => entitlement.state === state).length,
    ),
  ].join();
}

/** Costs 4 reads. One aggregation of both fields would skip the documents that have no `endsAt`. */
async function queryChecksum(collection: Query): Promise<string> {
  const snapshots = await Promise.all([
    ...SUMMED_FIELDS.map((field) => collection.aggregate({ value: AggregateField.sum(field) }).get()),
    ...COUNTED_STATES.map((state) =>
      collection.where('state', '==', state).aggregate({ value: AggregateField.count() }).get(),
    ),
  ]);
  return snapshots.map((snapshot) => snapshot.data().value).join();
}

/**
 * An operator writes entitlements without advancing the sync head, so every pull must look at them. A long list
 * comes with a checksum of its periods and states, and is not read again while `deviceChecksum` matches.
 */
export async function pullEntitlements(
  firestore: Firestore,
  userId: string,
  deviceChecksum: string | undefined,
): Promise<PulledEntitlements> {
  if (
    deviceChecksum &&
    deviceChecksum === (await queryChecksum(getEntitlementCollection(firestore, userId)))
  ) {
    return { entitlements: null, checksum: deviceChecksum };
  }
  const entitlements = await readEntitlements(firestore, userId);
  return entitlements.length > MAX_DIRECT_READ_COUNT
    ? { entitlements, checksum: computeChecksum(entitlements) }
    : { entitlements };
}
