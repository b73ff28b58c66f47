import { randomInt } from 'node:crypto';

import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import {
  type AccessCodeDocument,
  type AccessCodeTerms,
  getAccessCodeCollection,
  getAccessCodeDocument,
} from './accessCodeDocuments';

/** Without 0, 1, I, L and O, which are mistaken for each other in print. 12 characters give 59 bits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Creates all `codeCount` codes or none, and resolves to them. */
export async function createAccessCodes(
  { firestore }: ServerDependencies,
  terms: AccessCodeTerms,
  codeCount: number,
): Promise<string[]> {
  if (terms.courseId && !(await readPublishedCourse(firestore, terms.courseId))) {
    throw new Error(`No published course has the id "${terms.courseId}"`);
  }
  const codes = Array.from({ length: codeCount }, generateCode);
  const batch = firestore.batch();
  for (const code of codes)
    batch.create(getAccessCodeCollection(firestore).doc(code), { ...terms, code, uses: 0 });
  await batch.commit();
  return codes;
}

export async function listAccessCodes({ firestore }: ServerDependencies): Promise<AccessCodeDocument[]> {
  const { docs } = await getAccessCodeCollection(firestore).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Prevents further redemptions; access that `code` already granted continues. Resolves to false if it is unknown. */
export async function revokeAccessCode(
  { firestore, getTime }: ServerDependencies,
  code: string,
): Promise<boolean> {
  const snapshot = await getAccessCodeDocument(firestore, code)?.get();
  if (!snapshot?.exists) return false;
  await snapshot.ref.update({ expiresAt: Math.min(getTime(), snapshot.data()?.expiresAt ?? Infinity) });
  return true;
}
