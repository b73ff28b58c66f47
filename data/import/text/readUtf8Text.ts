import type { DocumentContent } from '@/services/documentPicker';

import { ImportError } from '../ImportError';
import { assertImportLimit } from '../importLimits';

const REPLACEMENT_CHARACTER = '\ufffd';

function throwEncodingError(cause?: unknown): never {
  throw new ImportError('invalid_encoding', 'The file is not UTF-8 text. Save it as "CSV UTF-8".', { cause });
}

export async function readUtf8Text(file: DocumentContent): Promise<string> {
  assertImportLimit('text_too_large', file.sizeBytes);
  const text = await file.readText().catch(throwEncodingError);
  if (text.includes(REPLACEMENT_CHARACTER)) throwEncodingError();
  return text;
}
