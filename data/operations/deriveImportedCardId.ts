import murmur128 from 'murmur-128';

import { encodeId } from '@/domain/ids';

/**
 * Returns the same id on every device, so a change of the hash makes a repeated import add duplicates.
 * `deriveId` would take two thirds of an import's time, and a collision here cannot affect another account.
 */
export function deriveImportedCardId(courseId: string, sourceKey: string): string {
  const bytes = new TextEncoder().encode(JSON.stringify([courseId, sourceKey]));
  return encodeId(new Uint8Array(murmur128(bytes.buffer)));
}
