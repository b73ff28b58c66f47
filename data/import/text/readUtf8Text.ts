import type { RandomAccessSource } from '@/services/documentPicker';

import { ImportError } from '../ImportError';
import { assertImportLimit } from '../importLimits';

export async function readUtf8Text(file: RandomAccessSource): Promise<string> {
  assertImportLimit('text_too_large', file.sizeBytes);
  const bytes = await file.readRange(0, file.sizeBytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError('invalid_encoding', 'The file is not UTF-8 text. Save it as "CSV UTF-8".', {
      cause: error,
    });
  }
}
