import { z } from 'zod';

import type { TemporaryDatabase } from '@/services/sqlite';

import { selectValidRows } from './collectionQueries';
import { readIntegerField, readStringField } from './protobuf';

export interface CardTemplate {
  readonly questionFormat: string;
  readonly answerFormat: string;
}

export interface NoteType {
  readonly isCloze: boolean;
  readonly fieldNames: string[];
  readonly templates: CardTemplate[];
}

const CLOZE_KIND = 1;
const NOTE_TYPE_KIND_FIELD = 1;
const QUESTION_FORMAT_FIELD = 1;
const ANSWER_FORMAT_FIELD = 2;

const jsonNoteTypesSchema = z
  .string()
  .transform((json): unknown => JSON.parse(json))
  .pipe(
    z.record(
      z.string(),
      z.object({
        type: z.number().optional(),
        flds: z.array(z.object({ name: z.string() })),
        tmpls: z.array(z.object({ qfmt: z.string(), afmt: z.string() })),
      }),
    ),
  );

const nameRowsSchema = z.array(z.object({ id: z.number(), name: z.string() }));
const configRowsSchema = z.array(
  z.object({ id: z.number(), config: z.custom<Uint8Array>(ArrayBuffer.isView) }),
);

/** Schema 11 (package versions 1 and 2) stores note types as JSON in one column. */
async function readJsonNoteTypes(database: TemporaryDatabase): Promise<Map<number, NoteType>> {
  const resultSchema = z.tuple([z.object({ models: jsonNoteTypesSchema })]);
  const [{ models }] = await selectValidRows(database, resultSchema, 'SELECT models FROM col LIMIT 1');
  return new Map(
    Object.entries(models).map(([id, model]) => [
      Number(id),
      {
        isCloze: model.type === CLOZE_KIND,
        fieldNames: model.flds.map((field) => field.name),
        templates: model.tmpls.map(({ qfmt, afmt }) => ({ questionFormat: qfmt, answerFormat: afmt })),
      },
    ]),
  );
}

/** Schema 18 (package version 3) stores note types in three tables, with protobuf configuration. */
async function readTableNoteTypes(database: TemporaryDatabase): Promise<Map<number, NoteType>> {
  const noteTypes = new Map<number, NoteType>();
  const noteTypesSql = 'SELECT id, config FROM notetypes';
  for (const { id, config } of await selectValidRows(database, configRowsSchema, noteTypesSql)) {
    const isCloze = readIntegerField(config, NOTE_TYPE_KIND_FIELD) === CLOZE_KIND;
    noteTypes.set(id, { isCloze, fieldNames: [], templates: [] });
  }
  const fieldsSql = 'SELECT ntid AS id, name FROM fields ORDER BY ntid, ord';
  for (const { id, name } of await selectValidRows(database, nameRowsSchema, fieldsSql)) {
    noteTypes.get(id)?.fieldNames.push(name);
  }
  const templatesSql = 'SELECT ntid AS id, config FROM templates ORDER BY ntid, ord';
  for (const { id, config } of await selectValidRows(database, configRowsSchema, templatesSql)) {
    noteTypes.get(id)?.templates.push({
      questionFormat: readStringField(config, QUESTION_FORMAT_FIELD),
      answerFormat: readStringField(config, ANSWER_FORMAT_FIELD),
    });
  }
  return noteTypes;
}

/** Returns the collection's note types by id. */
export async function readNoteTypes(database: TemporaryDatabase): Promise<Map<number, NoteType>> {
  const tables = await database.selectRows("SELECT name FROM sqlite_master WHERE name = 'notetypes'");
  return tables.length > 0 ? readTableNoteTypes(database) : readJsonNoteTypes(database);
}
