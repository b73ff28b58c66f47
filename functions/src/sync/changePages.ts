import {
  type DocumentReference,
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import {
  type Cursor,
  PULL_PAGE_SIZE,
  PULLED_COLLECTIONS,
  type PulledCollection,
  type PullPosition,
} from '@/domain/sync/contracts';

/** A response may have 32 MB, and holds one page of each of the five collections. */
const MAX_PAGE_BYTES = 4_000_000;

export interface ChangePage {
  readonly collection: PulledCollection;
  readonly snapshots: readonly QueryDocumentSnapshot[];
  readonly hasNextPage: boolean;
}

function createChangesQuery(
  user: DocumentReference,
  collection: PulledCollection,
  position: PullPosition,
): Query {
  const query = user.collection(collection).orderBy('committedAt').orderBy(FieldPath.documentId());
  const cursor = position.cursors[collection];
  return cursor
    ? query.startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId)
    : query;
}

function limitPageBytes(snapshots: readonly QueryDocumentSnapshot[]): readonly QueryDocumentSnapshot[] {
  let sizeBytes = 0;
  for (const [index, snapshot] of snapshots.entries()) {
    sizeBytes += Buffer.byteLength(JSON.stringify(snapshot.data()));
    if (sizeBytes > MAX_PAGE_BYTES) return snapshots.slice(0, index + 1);
  }
  return snapshots;
}

export function readChangePages(user: DocumentReference, position: PullPosition): Promise<ChangePage[]> {
  return Promise.all(
    PULLED_COLLECTIONS.map(async (collection) => {
      const { docs } = await createChangesQuery(user, collection, position).limit(PULL_PAGE_SIZE).get();
      const snapshots = limitPageBytes(docs);
      return {
        collection,
        snapshots,
        hasNextPage: docs.length === PULL_PAGE_SIZE || snapshots.length < docs.length,
      };
    }),
  );
}

export async function countChanges(user: DocumentReference, position: PullPosition): Promise<number> {
  const snapshots = await Promise.all(
    PULLED_COLLECTIONS.map((collection) => createChangesQuery(user, collection, position).count().get()),
  );
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
}

function getCursor(snapshot: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds } = snapshot.get('committedAt') as Timestamp;
  return { seconds, nanoseconds, documentId: snapshot.id };
}

export function advanceCursors(
  position: PullPosition,
  pages: readonly ChangePage[],
): PullPosition['cursors'] {
  const cursors = { ...position.cursors };
  for (const { collection, snapshots } of pages) {
    if (snapshots.length > 0) cursors[collection] = getCursor(snapshots[snapshots.length - 1]);
  }
  return cursors;
}
