import type { RandomAccessSource } from '@/services/documentPicker';

import { ImportError } from '../ImportError';
import { assertImportLimit } from '../importLimits';
import type { ImportTask } from '../ImportTask';

/** Expo's TextDecoder is written in JavaScript and would block for seconds on a file of several megabytes. */
const CHUNK_BYTES = 128 * 1024;

export async function readUtf8Text(file: RandomAccessSource, task: ImportTask): Promise<string> {
  assertImportLimit('text_too_large', file.sizeBytes);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_BYTES) {
    const bytes = await file.readRange(offset, CHUNK_BYTES);
    try {
      parts.push(decoder.decode(bytes, { stream: offset + CHUNK_BYTES < file.sizeBytes }));
    } catch (error) {
      throw new ImportError('invalid_encoding', 'The file is not UTF-8 text. Save it as "CSV UTF-8".', {
        cause: error,
      });
    }
    await task.yieldIfDue('reading', 0);
  }
  return parts.join('');
}
