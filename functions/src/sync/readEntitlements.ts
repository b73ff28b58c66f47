import type { Firestore } from 'firebase-admin/firestore';

import { type Entitlement, entitlementSchema } from '@/domain/entitlement';

import { parseDocuments } from './parseDocuments';

export async function readEntitlements(firestore: Firestore, userId: string): Promise<Entitlement[]> {
  const { docs } = await firestore.collection(`users/${userId}/entitlements`).get();
  return parseDocuments(docs, entitlementSchema, (snapshot) => ({
    ...snapshot.data(),
    id: snapshot.id,
    userId,
  }));
}
