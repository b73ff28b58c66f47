import type { ImportedCard } from '@/data/userDatabase';
import type { CardText } from '@/domain/card';

export const SKIP_REASONS = [
  'empty_front',
  'empty_back',
  'media_only',
  'front_too_long',
  'duplicate',
  'extra_cells',
  'above_header',
  'unsupported_markup',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedRow {
  readonly rowNumber: number;
  readonly reason: SkipReason;
  /** The start of the row's text, by which the user can find it. */
  readonly excerpt: string;
}

export type PreviewCard = ImportedCard & CardText;

/** Each value counts cards among those that will be imported. */
export interface ImportCounts {
  readonly scheduledCount: number;
  readonly suspendedCount: number;
  readonly mediaOmittedCount: number;
  /** The back or the example was over its limit and continues in the note. */
  readonly overflowCount: number;
  /** The note was over its limit and its end is omitted. */
  readonly truncatedCount: number;
}

/** Every card of the source is in either `cards` or `skippedRows`. */
export interface ImportPreview {
  readonly cards: readonly PreviewCard[];
  readonly skippedRows: readonly SkippedRow[];
  readonly counts: ImportCounts;
}
