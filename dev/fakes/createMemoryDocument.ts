import { createMemorySource } from '@/data/import/createMemorySource';
import type { DocumentContent } from '@/services/documentPicker';

/** Decodes as Android does. */
export function createMemoryDocument(bytes: Uint8Array): DocumentContent {
  return { ...createMemorySource(bytes), readText: async () => Buffer.from(bytes).toString('utf8') };
}
