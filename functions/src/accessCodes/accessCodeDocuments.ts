import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ENTITLEMENT_KINDS } from '@/domain/entitlement';
import { timestampSchema } from '@/domain/localDate';

const INVALID_DOCUMENT_ID_PATTERN = /\/|\p{Surrogate}|^\.\.?$|^__.*__$/su;

/** `accessCodes/{code}`. A redemption is recorded only as the user's entitlement, so it holds no uid. */
export const accessCodeSchema = z
  .object({
    /** Upper case. */
    code: z.string(),
    /** `purchase` is permanent, and ignores `days`. */
    grantsKind: z.enum(ENTITLEMENT_KINDS),
    /** Null or absent for the whole catalog. */
    courseId: z.string().min(1).nullish(),
    days: z.int().min(0),
    maxUses: z.int().min(0),
    uses: z.int().min(0),
    /** The code cannot be redeemed from this time on. */
    expiresAt: timestampSchema.nullish(),
  })
  .refine(
    ({ grantsKind, courseId }) => grantsKind !== 'purchase' || courseId,
    'grantsKind "purchase" requires courseId',
  );

export type AccessCodeDocument = Readonly<z.infer<typeof accessCodeSchema>>;
export type AccessCodeTerms = Omit<AccessCodeDocument, 'code' | 'uses'>;

export function getAccessCodeCollection(firestore: Firestore): CollectionReference<AccessCodeDocument> {
  return firestore.collection('accessCodes') as CollectionReference<AccessCodeDocument>;
}

/** Returns null if `code` cannot be a document id, such as one that contains "/". */
export function getAccessCodeDocument(
  firestore: Firestore,
  code: string,
): DocumentReference<AccessCodeDocument> | null {
  return INVALID_DOCUMENT_ID_PATTERN.test(code) ? null : getAccessCodeCollection(firestore).doc(code);
}

export function getAccessCodeStatus(
  { expiresAt, uses, maxUses }: AccessCodeDocument,
  now: number,
): 'available' | 'expired' | 'used_up' {
  if (now >= (expiresAt ?? Infinity)) return 'expired';
  return uses < maxUses ? 'available' : 'used_up';
}
