import type { RandomAccessSource } from '@/services/documentPicker';
import type { Sqlite, TemporaryDatabase } from '@/services/sqlite';

import { assertImportLimit } from '../importLimits';
import type { ImportPreview, SkipReason } from '../importPreview';
import type { ImportTask } from '../ImportTask';
import { type CardCandidate, PreviewBuilder } from '../PreviewBuilder';
import { createAnkiSourceKey } from '../sourceKeys';
import {
  type AnkiCard,
  type AnkiNote,
  sanitizeSchema,
  selectCards,
  selectCollectionSummary,
  selectNotePage,
} from './collectionQueries';
import { convertSchedule, isCardSuspended } from './convertSchedule';
import { extractCollection } from './extractCollection';
import { type NoteType, readNoteTypes } from './noteTypes';
import { renderCardSides } from './renderCardSides';

const FIELD_SEPARATOR = '\u001f';
const IMAGE_OCCLUSION_MARKER = '::image-occlusion:';

function convertCard(
  card: AnkiCard,
  note: AnkiNote,
  noteType: NoteType | undefined,
  collectionCreatedAt: number,
): CardCandidate | SkipReason {
  const template = noteType?.templates[noteType.isCloze ? 0 : card.ordinal];
  if (!noteType || !template) return 'unsupported_markup';
  if (note.fields.includes(IMAGE_OCCLUSION_MARKER)) return 'media_only';

  const fieldValues = note.fields.split(FIELD_SEPARATOR, noteType.fieldNames.length);
  const fields = new Map(fieldValues.map((value, index) => [noteType.fieldNames[index], value]));
  return {
    sourceKey: createAnkiSourceKey(note.guid || String(note.id), card.ordinal),
    ...renderCardSides(template, fields, card.ordinal),
    schedule: convertSchedule(card, collectionCreatedAt),
    isSuspended: isCardSuspended(card),
  };
}

async function readCollection(database: TemporaryDatabase, task: ImportTask): Promise<ImportPreview> {
  await sanitizeSchema(database);
  const { createdAt, cardCount } = await selectCollectionSummary(database);
  assertImportLimit('too_many_cards', cardCount);
  const noteTypes = await readNoteTypes(database);

  const builder = new PreviewBuilder();
  let rowNumber = 0;
  let notes = await selectNotePage(database, Number.MIN_SAFE_INTEGER);
  while (notes.length > 0) {
    const lastNoteId = notes[notes.length - 1].id;
    const notesById = new Map(notes.map((note) => [note.id, note]));
    for (const card of await selectCards(database, notes[0].id, lastNoteId)) {
      // A card whose note was deleted has no content, and Anki does not show it either.
      const note = notesById.get(card.noteId);
      if (!note) continue;
      rowNumber += 1;
      builder.addRow(rowNumber, () => [convertCard(card, note, noteTypes.get(note.noteTypeId), createdAt)]);
      if (task.isYieldDue()) await task.yieldIfDue('converting', rowNumber / cardCount);
    }
    await task.yieldIfDue('converting', rowNumber / Math.max(1, cardCount));
    notes = await selectNotePage(database, lastNoteId);
  }
  return builder.getPreview();
}

/** Reads an .apkg or .colpkg file. A row number is the card's position in note order, then template order. */
export async function readAnkiPackage(
  source: RandomAccessSource,
  sqlite: Sqlite,
  task: ImportTask,
): Promise<ImportPreview> {
  assertImportLimit('package_too_large', source.sizeBytes);
  const database = await sqlite.createTemporaryDatabase();
  try {
    await extractCollection(source, (chunk) => database.appendBytes(chunk), task);
    return await readCollection(database, task);
  } finally {
    await database.dispose();
  }
}
