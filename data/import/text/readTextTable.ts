import { listClozeNumbers } from '../cloze';
import { ImportError } from '../ImportError';
import { assertImportLimit } from '../importLimits';
import type { ImportTask } from '../ImportTask';
import { parseAnkiDirectives } from './ankiDirectives';
import { convertCell } from './convertCell';
import { detectSeparators } from './detectSeparators';
import { findHeaderIndex } from './findHeaderIndex';
import { parseRecords } from './parseRecords';
import { hasSeveralCells, isAfterGap, MAX_PREAMBLE_ROW_COUNT, type TextRecord } from './textRecord';
import { MAX_COLUMN_COUNT, type TableColumn, type TextOptions, type TextTable } from './textTable';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_VALUE_LENGTH = 1000;

function getSampleRows(rows: readonly TextRecord[]): TextRecord[] {
  const firstRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const completeRows = firstRows.filter(hasSeveralCells);
  return completeRows.length > 0 ? completeRows : firstRows;
}

/** Without a header, leading one-cell rows are a title only if a blank or comment row sets them apart. */
function countTitleRows(records: readonly TextRecord[]): number {
  const firstCardIndex = records
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .findIndex((record) => hasSeveralCells(record) || listClozeNumbers(record.cells[0]).length > 0);
  return firstCardIndex > 0 && isAfterGap(records, firstCardIndex) ? firstCardIndex : 0;
}

/** Detects a list such as `casa,house, home`, in which only the first separator of a row ends a cell. */
function isTermDefinitionList(rows: readonly TextRecord[], columnSeparator: string): boolean {
  if (columnSeparator === '\t') return false;
  const sampleCells = getSampleRows(rows).map(({ cells }) => cells);
  const matchingRows = sampleCells.filter(
    (cells) => cells.length <= 2 || (!cells[1].startsWith(' ') && cells[2].startsWith(' ')),
  );
  return matchingRows.length >= sampleCells.length / 2;
}

function joinDefinitionCells(row: TextRecord, columnSeparator: string): TextRecord {
  if (row.cells.length <= 2) return row;
  const definition = row.cells
    .slice(1)
    .filter((cell) => cell.trim() !== '')
    .join(columnSeparator);
  return { rowNumber: row.rowNumber, cells: [row.cells[0], definition] };
}

function describeColumns(
  rows: readonly TextRecord[],
  columnNames: readonly string[] | undefined,
  isHtml: boolean | undefined,
): TableColumn[] {
  const sampleRows = getSampleRows(rows);
  const columnCount =
    columnNames?.length ?? rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    name: columnNames?.[index].trim() ?? '',
    sampleValues: sampleRows.map(
      ({ cells }) => convertCell(cells[index]?.slice(0, SAMPLE_VALUE_LENGTH) ?? '', isHtml).text,
    ),
  }));
}

/** Parses pasted text or a text file's content: CSV, TSV, an Anki text export or a Quizlet export. */
export async function readTextTable(
  rawText: string,
  options: TextOptions,
  task: ImportTask,
): Promise<TextTable> {
  assertImportLimit('text_too_large', rawText.length);
  const text = rawText.replaceAll('\ufeff', '').replace(/\r\n?/g, '\n');
  const separators = detectSeparators(text, options);
  const { records, comments } = await parseRecords(text, separators, task);
  if (records.length === 0) throw new ImportError('no_cards', 'The text contains no rows.');

  const directives = parseAnkiDirectives(comments);
  const headerIndex = directives.columnNames ? -1 : findHeaderIndex(records, options.hasHeader);
  const hasHeader = headerIndex >= 0;
  const columnNames = hasHeader ? records[headerIndex].cells : directives.columnNames;

  const dataRecords = records.slice(hasHeader ? headerIndex + 1 : countTitleRows(records));
  const { columnSeparator } = separators;
  const hasTwoColumns = columnNames
    ? columnNames.length === 2
    : isTermDefinitionList(dataRecords, columnSeparator);
  const rows = hasTwoColumns
    ? dataRecords.map((row) => joinDefinitionCells(row, columnSeparator))
    : dataRecords;

  return {
    separators,
    directives,
    hasHeader,
    columns: describeColumns(rows, columnNames, directives.isHtml),
    rows,
    preambleRows: records.slice(0, Math.max(0, headerIndex)).filter(hasSeveralCells),
    expectedCellCount: hasHeader ? columnNames?.length : undefined,
  };
}
