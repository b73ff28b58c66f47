import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'papaparse';
import { z } from 'zod';

const SOURCES_DIRECTORY = path.join(__dirname, 'sources');

export const requiredCellSchema = z.string().trim().min(1);
export const optionalCellSchema = z.string().trim().default('');

/** Reads sources/`tableName`.tsv, or throws an error that names the invalid row. Cells are not quoted. */
export function readSourceTable<Schema extends z.ZodType>(
  tableName: string,
  rowSchema: Schema,
): z.output<Schema>[] {
  const text = readFileSync(path.join(SOURCES_DIRECTORY, `${tableName}.tsv`), 'utf8');
  const { data } = parse(text, { delimiter: '\t', header: true, skipEmptyLines: 'greedy', fastMode: true });
  return data.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (!result.success)
      throw new Error(`${tableName}.tsv, row ${rowIndex + 2}: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}

/** The languages that have a table in sources/`directoryName`. */
export function listSourceLanguages(directoryName: string): string[] {
  return readdirSync(path.join(SOURCES_DIRECTORY, directoryName))
    .filter((fileName) => /^[a-z]{2}\.tsv$/.test(fileName))
    .map((fileName) => path.basename(fileName, '.tsv'));
}
