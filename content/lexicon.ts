import { z } from 'zod';

import { levelSchema } from '@/domain/level';

import { optionalCellSchema, readSourceTable, requiredCellSchema } from './sourceTable';

const lexiconEntrySchema = z.object({
  id: requiredCellSchema,
  pos: requiredCellSchema,
  level: levelSchema,
  topic: requiredCellSchema,
  /** The name of a Fluent Emoji icon, or empty. */
  image: optionalCellSchema,
});

export type LexiconEntry = z.output<typeof lexiconEntrySchema>;

/** In study order: by level, then topic, then usefulness. */
export const LEXICON_ENTRIES: readonly LexiconEntry[] = readSourceTable(
  'lexicon/entries',
  lexiconEntrySchema,
);
