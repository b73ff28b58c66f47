export interface TextRecord {
  /** 1-based, counting blank and comment records, as a spreadsheet numbers its rows. */
  readonly rowNumber: number;
  readonly cells: readonly string[];
}

/** The most rows that a title and a header can occupy. */
export const MAX_PREAMBLE_ROW_COUNT = 10;

export function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

export function hasSeveralCells(record: TextRecord): boolean {
  return countFilledCells(record.cells) > 1;
}

/** Whether a blank or comment row lies between the record at `index` and the previous one. */
export function isAfterGap(records: readonly TextRecord[], index: number): boolean {
  return records[index].rowNumber > records[index - 1].rowNumber + 1;
}
