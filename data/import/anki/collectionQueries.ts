import { z } from 'zod';

import type { TemporaryDatabase } from '@/services/sqlite';

import { ImportError } from '../ImportError';

const noteSchema = z.object({ id: z.number(), guid: z.string(), noteTypeId: z.number(), fields: z.string() });

const cardSchema = z.object({
  noteId: z.number(),
  /** The template index, or the cloze number minus 1. */
  ordinal: z.number(),
  type: z.number(),
  queue: z.number(),
  due: z.number(),
  intervalDays: z.number(),
  easinessThousandths: z.number(),
  answerCount: z.number(),
  lapses: z.number(),
});

export type AnkiNote = z.infer<typeof noteSchema>;
export type AnkiCard = z.infer<typeof cardSchema>;

const NOTE_PAGE_SIZE = 200;

// Schema 18 declares columns with Anki's own collation, and SQLite refuses to query their tables without it.
// Views and virtual tables are removed because a query on one could run forever.
const SANITIZE_SCHEMA_SQL = `
  PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = replace(sql, 'COLLATE unicase', '');
  DELETE FROM sqlite_master WHERE rootpage = 0;
  PRAGMA writable_schema = RESET;
  CREATE INDEX IF NOT EXISTS ix_cards_nid ON cards (nid);`;

const SELECT_NOTES_SQL = `
  SELECT id, guid, mid AS noteTypeId, flds AS fields FROM notes WHERE id > ? ORDER BY id LIMIT ${NOTE_PAGE_SIZE}`;

// A card in a filtered deck (odid is not 0) keeps its real due value in odue.
// The casts cover third-party generators, which write fractions and empty strings to these columns.
const SELECT_CARDS_SQL = `
  SELECT nid AS noteId, ord AS ordinal, type, queue,
    CAST(CASE WHEN odid != 0 AND odue != 0 THEN odue ELSE due END AS INTEGER) AS due,
    CAST(ivl AS INTEGER) AS intervalDays, CAST(factor AS INTEGER) AS easinessThousandths,
    CAST(reps AS INTEGER) AS answerCount, CAST(lapses AS INTEGER) AS lapses
  FROM cards WHERE nid BETWEEN ? AND ? ORDER BY nid, ord`;

function createCollectionError(cause: unknown): ImportError {
  return new ImportError('corrupt_package', `The Anki collection is unreadable: ${String(cause)}`, { cause });
}

/** Must run before any query. It modifies only the temporary copy of the collection. */
export async function sanitizeSchema(database: TemporaryDatabase): Promise<void> {
  try {
    await database.executeSql(SANITIZE_SCHEMA_SQL);
  } catch (error) {
    throw createCollectionError(error);
  }
}

export async function selectValidRows<Schema extends z.ZodType>(
  database: TemporaryDatabase,
  resultSchema: Schema,
  sql: string,
  parameters: readonly number[] = [],
): Promise<z.output<Schema>> {
  try {
    return resultSchema.parse(await database.selectRows(sql, parameters));
  } catch (error) {
    throw createCollectionError(error);
  }
}

export async function selectCollectionSummary(
  database: TemporaryDatabase,
): Promise<{ createdAt: number; cardCount: number }> {
  const [summary] = await selectValidRows(
    database,
    z.tuple([z.object({ createdAt: z.number(), cardCount: z.number() })]),
    'SELECT crt * 1000 AS createdAt, (SELECT count(*) FROM cards) AS cardCount FROM col LIMIT 1',
  );
  return summary;
}

export function selectNotePage(database: TemporaryDatabase, afterNoteId: number): Promise<AnkiNote[]> {
  return selectValidRows(database, z.array(noteSchema), SELECT_NOTES_SQL, [afterNoteId]);
}

export function selectCards(
  database: TemporaryDatabase,
  firstNoteId: number,
  lastNoteId: number,
): Promise<AnkiCard[]> {
  return selectValidRows(database, z.array(cardSchema), SELECT_CARDS_SQL, [firstNoteId, lastNoteId]);
}
