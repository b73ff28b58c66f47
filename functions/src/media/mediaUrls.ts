import { createHmac, timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import { mediaIdSchema } from '@/domain/catalog/media';
import type { SpeechRequest } from '@/functions/src/speech/speechSynthesizer';

/** What a signed URL permits. */
export interface MediaGrant {
  readonly mediaId: string;
  readonly expiresAt: number;
  /** What to synthesize if the file is not stored yet. */
  readonly speech?: SpeechRequest;
}

const urlParametersSchema = z.object({
  mediaId: mediaIdSchema,
  expiresAt: z.string().transform(Number).pipe(z.int()),
  signature: z.string().regex(/^[\w-]{43}$/),
  text: z.string().default(''),
  lang: z.string().default(''),
});

function createSignature(signingKey: string, { mediaId, expiresAt, speech }: MediaGrant): string {
  const message = JSON.stringify([mediaId, expiresAt, speech?.lang, speech?.text]);
  return createHmac('sha256', signingKey).update(message).digest('base64url');
}

export function createMediaUrl(baseUrl: string, signingKey: string, grant: MediaGrant): string {
  const query = new URLSearchParams({
    ...grant.speech,
    expiresAt: String(grant.expiresAt),
    signature: createSignature(signingKey, grant),
  });
  return `${baseUrl}/${grant.mediaId}?${query}`;
}

/** Returns the grant of a URL's `path` and `query`, or null if the signature is invalid or has expired. */
export function verifyMediaUrl(
  signingKey: string,
  { path, query }: { readonly path: string; readonly query: object },
  now: number,
): MediaGrant | null {
  const result = urlParametersSchema.safeParse({ ...query, mediaId: path.split('/').at(-1) });
  if (!result.success) return null;

  const { mediaId, expiresAt, signature, text, lang } = result.data;
  const grant = { mediaId, expiresAt, speech: text === '' ? undefined : { text, lang } };
  const isAuthentic = timingSafeEqual(
    Buffer.from(signature),
    Buffer.from(createSignature(signingKey, grant)),
  );
  return isAuthentic && now < expiresAt ? grant : null;
}
