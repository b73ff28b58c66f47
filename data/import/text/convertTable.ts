import { listClozeNumbers, renderCloze } from '../cloze';
import type { ConvertedText } from '../convertHtmlToText';
import { joinLines } from '../fitCardText';
import type { ImportPreview, SkipReason } from '../importPreview';
import type { ImportTask } from '../ImportTask';
import { type CardCandidate, PreviewBuilder } from '../PreviewBuilder';
import { createAnkiSourceKey, TextSourceKeyFactory } from '../sourceKeys';
import { BASIC_NOTE_TYPE_NAME } from './ankiDirectives';
import { convertCell } from './convertCell';
import { countFilledCells, type TextRecord } from './textRecord';
import type { ColumnRole, TextTable } from './textTable';

interface CardSides {
  readonly ordinal: number;
  readonly front: ConvertedText;
  readonly back: ConvertedText;
}

/** Each deletion renders the whole text again, and a text of this length cannot fit on a front anyway. */
const MAX_CLOZE_TEXT_LENGTH = 5000;

/** Returns one card per cloze number in `front`, or the sides as they are if it has no deletion. */
function expandCloze(front: ConvertedText, back: ConvertedText, isClozeAllowed: boolean): CardSides[] {
  const clozeNumbers =
    isClozeAllowed && front.text.length <= MAX_CLOZE_TEXT_LENGTH ? listClozeNumbers(front.text) : [];
  if (clozeNumbers.length === 0) return [{ ordinal: 0, front, back }];
  return clozeNumbers.map((clozeNumber) => {
    const { question, answer } = renderCloze(front.text, clozeNumber);
    return {
      ordinal: clozeNumber - 1,
      front: { ...front, text: question.trim() },
      back: { ...back, text: joinLines([answer.trim(), back.text]) },
    };
  });
}

function createRowConverter(
  { directives, expectedCellCount }: TextTable,
  columnRoles: readonly ColumnRole[],
): (row: TextRecord) => (CardCandidate | SkipReason)[] {
  const sourceKeys = new TextSourceKeyFactory();

  function createFieldReader(role: ColumnRole): (cells: readonly string[]) => ConvertedText {
    const indexes = [...columnRoles.keys()].filter((index) => columnRoles[index] === role);
    return (cells) => {
      const values = indexes.map((index) => convertCell(cells[index] ?? '', directives.isHtml));
      return {
        text: joinLines(values.map(({ text }) => text)),
        hasMedia: values.some(({ hasMedia }) => hasMedia),
      };
    };
  }
  const readFront = createFieldReader('front');
  const readBack = createFieldReader('back');
  const readExample = createFieldReader('example');
  const readReading = createFieldReader('reading');
  const readNote = createFieldReader('note');

  return ({ cells, rowNumber }) => {
    if (countFilledCells(cells.slice(expectedCellCount ?? cells.length)) > 0) return ['extra_cells'];
    const front = readFront(cells);
    const example = readExample(cells);
    const reading = readReading(cells).text;
    const comment = readNote(cells);
    const note = { ...comment, text: joinLines([reading === front.text ? '' : reading, comment.text]) };

    const guid =
      directives.guidColumnIndex === undefined ? undefined : cells[directives.guidColumnIndex]?.trim();
    // Equal rows in a word list are duplicates. In an export, which declares #html, each row is a card.
    const variant = directives.isHtml === undefined ? `${example.text}\n${note.text}` : String(rowNumber);
    const isClozeAllowed = directives.noteTypeName !== BASIC_NOTE_TYPE_NAME;
    return expandCloze(front, readBack(cells), isClozeAllowed).map((sides) => ({
      sourceKey: guid
        ? createAnkiSourceKey(guid, sides.ordinal)
        : sourceKeys.createKey(sides.front.text, sides.back.text, variant),
      front: sides.front,
      back: sides.back,
      example,
      note,
    }));
  };
}

/** Converts each row of `table` to cards. `columnRoles` has one role per column. */
export async function convertTable(
  table: TextTable,
  columnRoles: readonly ColumnRole[],
  task: ImportTask,
): Promise<ImportPreview> {
  const builder = new PreviewBuilder();
  const convertRow = createRowConverter(table, columnRoles);
  for (const { rowNumber, cells } of table.preambleRows)
    builder.addRow(rowNumber, () => ['above_header'], cells[0]);
  for (const [index, row] of table.rows.entries()) {
    builder.addRow(row.rowNumber, () => convertRow(row), row.cells[0]);
    if (task.isYieldDue()) await task.yieldIfDue('converting', index / table.rows.length);
  }
  return builder.getPreview();
}
