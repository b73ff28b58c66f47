import {
  type CollectionReference,
  type DocumentSnapshot,
  Filter,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import { type Entitlement, ENTITLEMENT_KINDS, entitlementSchema } from '@/domain/entitlement';
import { parseDocuments } from '@/functions/src/common/parseDocuments';

const NON_PURCHASE_KINDS = ENTITLEMENT_KINDS.filter((kind) => kind !== 'purchase');

export function getEntitlementCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<Entitlement> {
  return firestore.collection(`users/${userId}/entitlements`) as CollectionReference<Entitlement>;
}

export function parseEntitlements(snapshots: readonly DocumentSnapshot[], userId: string): Entitlement[] {
  return parseDocuments(snapshots, entitlementSchema, (snapshot) => ({
    ...snapshot.data(),
    id: snapshot.id,
    userId,
  }));
}

export async function readEntitlements(firestore: Firestore, userId: string): Promise<Entitlement[]> {
  const { docs } = await getEntitlementCollection(firestore, userId).get();
  return parseEntitlements(docs, userId);
}

/** Leaves out the purchases of courses other than `courseId`, and every purchase if it is null. */
export function queryApplicableEntitlements(
  firestore: Firestore,
  userId: string,
  courseId: string | null,
): Query {
  const kindFilter = Filter.where('kind', 'in', NON_PURCHASE_KINDS);
  const filter =
    courseId === null ? kindFilter : Filter.or(kindFilter, Filter.where('courseId', '==', courseId));
  return getEntitlementCollection(firestore, userId).where(filter);
}

export async function readApplicableEntitlements(
  firestore: Firestore,
  userId: string,
  courseId: string | null,
): Promise<Entitlement[]> {
  const { docs } = await queryApplicableEntitlements(firestore, userId, courseId).get();
  return parseEntitlements(docs, userId);
}
