import { MAX_CARDS_PER_COURSE } from '@/domain/course';

import { ImportError, type ImportErrorCode } from './ImportError';

/** The largest accepted value, by the code of the error that a larger one causes. */
export const IMPORT_LIMITS = {
  too_many_cards: { maximum: MAX_CARDS_PER_COURSE, quantityName: 'card count' },
  text_too_large: { maximum: 30_000_000, quantityName: 'text size in bytes' },
  package_too_large: { maximum: 2_000_000_000, quantityName: 'package size in bytes' },
  collection_too_large: { maximum: 300_000_000, quantityName: 'decompressed collection size in bytes' },
} as const satisfies Partial<Record<ImportErrorCode, unknown>>;

export function assertImportLimit(code: keyof typeof IMPORT_LIMITS, value: number): void {
  const { maximum, quantityName } = IMPORT_LIMITS[code];
  if (value > maximum) {
    throw new ImportError(code, `The ${quantityName} must be at most ${maximum}, received ${value}.`);
  }
}
