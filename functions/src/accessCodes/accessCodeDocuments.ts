import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { EntitlementKind } from '@/domain/entitlement';
import { idSchema } from '@/domain/ids';

export interface AccessCodeTerms {
  /** `purchase` is permanent, and ignores `days`. */
  readonly grantsKind: EntitlementKind;
  /** Null or absent for the whole catalog. */
  readonly courseId?: string | null;
  readonly days: number;
  readonly maxUses: number;
  /** The code cannot be redeemed from this time on. */
  readonly expiresAt?: number | null;
}

/** `accessCodes/{code}`. A redemption is recorded only as the user's entitlement, so it holds no uid. */
export interface AccessCodeDocument extends AccessCodeTerms {
  /** Upper case. */
  readonly code: string;
  readonly uses: number;
}

export function getAccessCodeCollection(firestore: Firestore): CollectionReference<AccessCodeDocument> {
  return firestore.collection('accessCodes') as CollectionReference<AccessCodeDocument>;
}

/** Returns null if `code` cannot be a document id, such as one that contains "/". */
export function getAccessCodeDocument(
  firestore: Firestore,
  code: string,
): DocumentReference<AccessCodeDocument> | null {
  return idSchema.safeParse(code).success ? getAccessCodeCollection(firestore).doc(code) : null;
}

export function getAccessCodeStatus(
  { expiresAt, uses, maxUses }: AccessCodeDocument,
  now: number,
): 'available' | 'expired' | 'used_up' {
  if (now >= (expiresAt ?? Infinity)) return 'expired';
  return uses < maxUses ? 'available' : 'used_up';
}
