import { createHash } from 'node:crypto';

import { getFileExtension } from '@/domain/catalog/media';
import type { SpeechRequest } from '@/functions/src/speech/speechSynthesizer';

const HASH_LENGTH = 32;

export function hashContent(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}

export function getFileMediaId(fileName: string, bytes: Uint8Array): string {
  return `${hashContent(bytes)}.${getFileExtension(fileName)}`;
}

export function getSpeechMediaId({ text, lang }: SpeechRequest): string {
  return `${hashContent(JSON.stringify(['speech', lang, text]))}.mp3`;
}
