import { type DocumentReference, FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getSyncHeadPath } from '@/domain/sync/documents';

/** A transaction or a write batch. */
interface DocumentWriter {
  set(reference: DocumentReference, data: object, options: { merge: true }): unknown;
}

/** Makes the next pull of each of the user's devices look for changes. */
export function advanceSyncHead(firestore: Firestore, writer: DocumentWriter, userId: string): void {
  writer.set(firestore.doc(getSyncHeadPath(userId)), { revision: FieldValue.increment(1) }, { merge: true });
}
