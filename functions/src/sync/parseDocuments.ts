import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

/** Leaves out, and logs, each document that fails `schema`, so that it cannot block the user's other data. */
export function parseDocuments<Document>(
  snapshots: readonly QueryDocumentSnapshot[],
  schema: z.ZodType<Document>,
  getData: (snapshot: QueryDocumentSnapshot) => unknown = (snapshot) => snapshot.data(),
): Document[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(getData(snapshot));
    if (result.success) return [result.data];
    warn(`Invalid document ${snapshot.ref.path}: ${z.prettifyError(result.error)}`);
    return [];
  });
}
