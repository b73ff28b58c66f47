import { matchColumnName } from './columnNames';
import {
  countFilledCells,
  hasSeveralCells,
  isAfterGap,
  MAX_PREAMBLE_ROW_COUNT,
  type TextRecord,
} from './textRecord';
import { MAX_COLUMN_COUNT } from './textTable';

/** Returns the number of known column names, or 0 if the cells could be a card such as `word, Wort`. */
function scoreHeader(cells: readonly string[]): number {
  const matches = cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell) => matchColumnName(cell) ?? []);
  const hasSideName = matches.some(({ role }) => role === 'front' || role === 'back' || role === 'language');
  const meaningCount = new Set(matches.map((match) => match.synonymGroup)).size;
  return hasSideName && meaningCount > 1 ? matches.length : 0;
}

/** Rows above a header are narrower than it, or a blank row separates them from it. */
function canStartTable(records: readonly TextRecord[], index: number): boolean {
  const filledCellCount = countFilledCells(records[index].cells);
  return (
    records.slice(0, index).every(({ cells }) => countFilledCells(cells) < filledCellCount) ||
    isAfterGap(records, index)
  );
}

/** Returns the index of the record that names the columns, or -1. `hasHeader` overrides the detection. */
export function findHeaderIndex(records: readonly TextRecord[], hasHeader: boolean | undefined): number {
  if (hasHeader === false) return -1;
  const scores = records
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .map(({ cells }, index) => (canStartTable(records, index) ? scoreHeader(cells) : 0));
  const bestScore = Math.max(0, ...scores);
  if (bestScore > 0) return scores.indexOf(bestScore);
  return hasHeader ? records.findIndex(hasSeveralCells) : -1;
}
