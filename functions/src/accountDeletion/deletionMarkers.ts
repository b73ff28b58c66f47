import { type CollectionReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/localDate';
import { getDeletionMarkerCollection } from '@/functions/src/common/accountMarkers';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import type { PurgeOptions } from './purgeAccount';

/** Leaves the operator time to repair a purge that keeps failing. */
const PENDING_MARKER_LIFETIME_MS = 90 * DAY_MS;
/** Longer than any ID token of the account. */
const FINISHED_MARKER_LIFETIME_MS = DAY_MS;

interface PendingDeletion extends PurgeOptions {
  readonly requestedAt: number;
}

/** `deletedUsers/{userId}` */
interface DeletionMarker {
  /** Absent after the last purge. */
  readonly pending?: PendingDeletion;
  readonly deleteAt: Timestamp;
}

function getMarkerCollection(firestore: Firestore): CollectionReference<DeletionMarker> {
  return getDeletionMarkerCollection(firestore) as CollectionReference<DeletionMarker>;
}

export async function readDeletionMarker(
  firestore: Firestore,
  userId: string,
): Promise<DeletionMarker | undefined> {
  return (await getMarkerCollection(firestore).doc(userId).get()).data();
}

export async function markDeletionPending(
  { firestore, getTime }: ServerDependencies,
  userId: string,
  { keepsPublishedCourses }: PurgeOptions,
): Promise<void> {
  const requestedAt = getTime();
  const deleteAt = Timestamp.fromMillis(requestedAt + PENDING_MARKER_LIFETIME_MS);
  await getMarkerCollection(firestore)
    .doc(userId)
    .set({ pending: { requestedAt, keepsPublishedCourses }, deleteAt });
}

export async function markDeletionFinished(
  { firestore, getTime }: ServerDependencies,
  userId: string,
): Promise<void> {
  const deleteAt = Timestamp.fromMillis(getTime() + FINISHED_MARKER_LIFETIME_MS);
  await getMarkerCollection(firestore).doc(userId).set({ deleteAt });
}

/** The oldest first. */
export async function listPendingDeletions(
  firestore: Firestore,
): Promise<(PendingDeletion & { readonly userId: string })[]> {
  // Ordering by a field leaves out the documents that lack it.
  const { docs } = await getMarkerCollection(firestore).orderBy('pending.requestedAt').get();
  return docs.map((marker) => ({ ...(marker.get('pending') as PendingDeletion), userId: marker.id }));
}
