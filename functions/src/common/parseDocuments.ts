import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

/** Leaves out, and logs, each document that fails `schema`, so that it cannot block the user's other data. */
export function parseDocuments<Snapshot extends DocumentSnapshot, Document>(
  snapshots: readonly Snapshot[],
  schema: z.ZodType<Document>,
  getData: (snapshot: Snapshot) => unknown = (snapshot) => snapshot.data(),
): Document[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(getData(snapshot));
    if (result.success) return [result.data];
    logger.warn(`Invalid document ${snapshot.ref.path}: ${z.prettifyError(result.error)}`);
    return [];
  });
}
