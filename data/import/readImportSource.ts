import type { DocumentContent } from '@/services/documentPicker';
import type { Sqlite } from '@/services/sqlite';

import { readAnkiPackage } from './anki/readAnkiPackage';
import { isZipArchive } from './anki/zipDirectory';
import { ImportError } from './ImportError';
import type { ImportPreview } from './importPreview';
import type { ImportTask } from './ImportTask';
import { convertTable } from './text/convertTable';
import { proposeColumnRoles } from './text/proposeColumnRoles';
import { readTextTable } from './text/readTextTable';
import { readUtf8Text } from './text/readUtf8Text';
import type { ColumnRole, TextOptions, TextTable } from './text/textTable';

/** Keeps what is needed to build the preview again with the user's separators or column roles. */
export interface TextSource {
  readonly format: 'text';
  readonly text: string;
  readonly options: TextOptions;
  readonly table: TextTable;
  readonly columnRoles: readonly ColumnRole[];
  readonly preview: ImportPreview;
}

export type ImportSource = TextSource | { readonly format: 'package'; readonly preview: ImportPreview };

function assertHasRows({ cards, skippedRows }: ImportPreview): void {
  if (cards.length + skippedRows.length === 0)
    throw new ImportError('no_cards', 'The file contains no cards.');
}

export async function readImportText(
  text: string,
  options: TextOptions,
  task: ImportTask,
): Promise<TextSource> {
  const table = await readTextTable(text, options, task);
  const columnRoles = proposeColumnRoles(table);
  return {
    format: 'text',
    text,
    options,
    table,
    columnRoles,
    preview: await convertTable(table, columnRoles, task),
  };
}

/** Detects the format from the content, because pickers and mail apps often change a file's extension. */
export async function readImportFile(
  file: DocumentContent,
  sqlite: Sqlite,
  task: ImportTask,
): Promise<ImportSource> {
  const source: ImportSource = (await isZipArchive(file))
    ? { format: 'package', preview: await readAnkiPackage(file, sqlite, task) }
    : await readImportText(await readUtf8Text(file), {}, task);
  assertHasRows(source.preview);
  return source;
}
