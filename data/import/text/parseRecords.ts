import Papa from 'papaparse';

import { ImportError } from '../ImportError';
import { assertImportLimit } from '../importLimits';
import type { ImportTask } from '../ImportTask';
import type { Separators } from './detectSeparators';
import { countFilledCells, MAX_PREAMBLE_ROW_COUNT, type TextRecord } from './textRecord';

export interface ParsedRecords {
  readonly records: TextRecord[];
  /** The first records that start with `#` and hold no card. Anki's directives are among them. */
  readonly comments: TextRecord[];
}

const WINDOW_LENGTH = 32 * 1024;
const MAX_COMMENT_COUNT = 100;
/** A Markdown code fence, the rule under a Markdown table's header, or Excel's separator line. */
const MARKER_LINE_PATTERN = /^(```\w*|\|[ :|]*---[ :|-]*|"?sep=.?"?)\n?$/i;
const COLUMNS_DIRECTIVE_PATTERN = /^#columns:/i;

/** A card's front may start with `#` too, but then the row has a back and does not read as a sentence. */
function isComment(cells: readonly string[], rawText: string): boolean {
  if (!cells[0].startsWith('#')) return false;
  return (
    countFilledCells(cells) === 1 || COLUMNS_DIRECTIVE_PATTERN.test(rawText) || /^#+ [^\t]*$/.test(rawText)
  );
}

function addRecord(result: ParsedRecords, record: TextRecord, rawText: string): void {
  if (countFilledCells(record.cells) === 0 || MARKER_LINE_PATTERN.test(rawText)) return;
  if (!isComment(record.cells, rawText)) result.records.push(record);
  else if (result.comments.length < MAX_COMMENT_COUNT) result.comments.push(record);
  assertImportLimit('too_many_cards', result.records.length - MAX_PREAMBLE_ROW_COUNT);
}

async function parseUnquotedRecords(
  text: string,
  { columnSeparator, rowSeparator }: Separators,
  task: ImportTask,
): Promise<ParsedRecords> {
  const result: ParsedRecords = { records: [], comments: [] };
  for (let offset = 0, rowNumber = 1; offset < text.length; rowNumber += 1) {
    const separatorOffset = text.indexOf(rowSeparator, offset);
    const rawText = text.slice(offset, separatorOffset < 0 ? undefined : separatorOffset);
    addRecord(result, { rowNumber, cells: rawText.split(columnSeparator) }, rawText);
    offset += rawText.length + rowSeparator.length;
    if (task.isYieldDue()) await task.yieldIfDue('reading', Math.min(1, offset / text.length));
  }
  return result;
}

/** Parses CSV quoting one window of text at a time, so that the task can yield between windows. */
async function parseQuotedRecords(text: string, delimiter: string, task: ImportTask): Promise<ParsedRecords> {
  const result: ParsedRecords = { records: [], comments: [] };
  let rowNumber = 0;
  let windowLength = WINDOW_LENGTH;
  for (let offset = 0; offset < text.length;) {
    const windowText = text.slice(offset, offset + windowLength);
    const rows: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(windowText, { delimiter, newline: '\n', step: (row) => rows.push(row) });
    // The window may end inside its last row, which the next window then starts with.
    if (offset + windowLength < text.length) rows.pop();

    let consumedLength = 0;
    for (const { data, errors, meta } of rows) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ImportError('malformed_quotes', `Row ${rowNumber} has an unmatched quotation mark.`, {
          rowNumber,
        });
      }
      addRecord(result, { rowNumber, cells: data }, windowText.slice(consumedLength, meta.cursor));
      consumedLength = meta.cursor;
    }
    offset += consumedLength;
    windowLength = consumedLength === 0 ? windowLength * 2 : WINDOW_LENGTH;
    await task.yieldIfDue('reading', offset / text.length);
  }
  return result;
}

/** Papa Parse recognizes a quoted cell only directly after the delimiter, so `a, "b"` needs `, ` as one. */
function getCsvDelimiter(text: string, separator: ',' | ';'): string {
  const isAlwaysSpaced = text.includes(`${separator} "`) && !new RegExp(`${separator}[^ \n]`).test(text);
  return isAlwaysSpaced ? `${separator} ` : separator;
}

/** Splits `text`, which must have LF line ends and no byte order mark, into its non-blank records. */
export async function parseRecords(
  text: string,
  separators: Separators,
  task: ImportTask,
): Promise<ParsedRecords> {
  const { columnSeparator, rowSeparator } = separators;
  if (rowSeparator !== '\n' || Papa.BAD_DELIMITERS.some((character) => columnSeparator.includes(character))) {
    return parseUnquotedRecords(text, separators, task);
  }
  if (columnSeparator === ',' || columnSeparator === ';') {
    return parseQuotedRecords(text, getCsvDelimiter(text, columnSeparator), task);
  }
  try {
    return await parseQuotedRecords(text, columnSeparator, task);
  } catch (error) {
    if (!(error instanceof ImportError && error.code === 'malformed_quotes')) throw error;
    // Quizlet and typed lists have no quoting, so their quotation marks are part of the text.
    return parseUnquotedRecords(text, separators, task);
  }
}
