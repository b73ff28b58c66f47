import { sha256 } from '@noble/hashes/sha2';
import { z } from 'zod';

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
/** About 95 bits. Ids are short because the device stores two of them for every studied card. */
const ID_LENGTH = 16;

/** Accepts only what is safe as a Firestore document id, a file name and a cell of a progress shard. */
export const idSchema = z.string().regex(/^(?!\.|__.*__$)[\w.:-]{1,128}$/);

/** `digest` must have at least ID_LENGTH bytes. */
export function encodeId(digest: Uint8Array): string {
  let id = '';
  for (let index = 0; index < ID_LENGTH; index++) id += ID_ALPHABET[digest[index] % ID_ALPHABET.length];
  return id;
}

/** Returns the same id for the same `parts`, on every device and on the server. */
export function deriveId(...parts: readonly string[]): string {
  return encodeId(sha256(JSON.stringify(parts)));
}
