import { z } from 'zod';

import type { Card } from '@/domain/card';
import { HOUR_MS } from '@/domain/localDate';

export const MEDIA_KINDS = ['audio', 'image', 'video'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Content types by file extension. Both phone platforms decode each of them. */
export const MEDIA_CONTENT_TYPES: ReadonlyMap<string, `${MediaKind}/${string}`> = new Map([
  ['mp3', 'audio/mpeg'],
  ['m4a', 'audio/mp4'],
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['webp', 'image/webp'],
  ['mp4', 'video/mp4'],
] as const);

export const MAX_MEDIA_FILE_BYTES = 10_000_000;
export const MEDIA_URL_LIFETIME_MS = HOUR_MS;

/** A content hash and an extension. It is also the file's name on a device, where iOS needs the extension. */
export const mediaIdSchema = z.string().regex(/^[0-9A-Za-z]{16,64}\.[0-9a-z]{3,4}$/);

export function getFileExtension(fileName: string): string {
  return fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
}

export function listMediaIds(card: Pick<Card, `${MediaKind}Id`>): string[] {
  return MEDIA_KINDS.flatMap((kind) => card[`${kind}Id`] ?? []);
}

/** Whether `front` is a gap-fill prompt. The audio of such a card speaks the answer. */
export function hasGap(front: string): boolean {
  return front.includes('___');
}
