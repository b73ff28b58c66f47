import { UserDatabaseError } from '@/data/userDatabaseError';
import type { ReviewItem } from '@/domain/reviewItem';
import type { Maturity } from '@/domain/statistics/cardStatistics';

import {
  decodeDueKey,
  decodeLapses,
  decodeRow,
  DUE_KEY_WIDTH,
  type DueKey,
  encodeCells,
  MATURITY_CODES,
} from './progressCells';

/** New items by card id. Null removes the card's item. */
export type ItemUpdates = ReadonlyMap<string, ReviewItem | null>;

const CELL_SEPARATOR = ';';
/** In the order of `encodeCells`. A column of single characters needs no separator. */
const COLUMN_SEPARATORS = [CELL_SEPARATOR, CELL_SEPARATOR, '', '', CELL_SEPARATOR];
const [DUE_KEY_COLUMN, CARD_ID_COLUMN, MATURITY_COLUMN, LAPSES_COLUMN, ROW_COLUMN] = [0, 1, 2, 3, 4];
const DUE_KEY_STRIDE = DUE_KEY_WIDTH + CELL_SEPARATOR.length;

/** The first index below `length` for which `isBefore` is false, or `length`. */
function searchSortedIndexes(length: number, isBefore: (index: number) => boolean): number {
  let lowIndex = 0;
  let highIndex = length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBefore(middleIndex)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Review items of one course, as parallel text columns sorted by due key and card id. The columns of fixed width
 * are searched without being parsed, and the others are split when first needed. Immutable.
 */
export class ProgressShard {
  readonly itemCount: number;
  private cardIds: readonly string[] | undefined;
  private rows: readonly string[] | undefined;
  private items: readonly ReviewItem[] | undefined;
  private maxLapses: number | undefined;

  constructor(
    private readonly courseId: string,
    private readonly columns: readonly string[] = COLUMN_SEPARATORS.map(() => ''),
  ) {
    this.itemCount = columns[MATURITY_COLUMN].length;
  }

  static decodeShard(courseId: string, storedValue: string | null): ProgressShard {
    const text = storedValue?.trimEnd() ?? '';
    const columns = text.split('\n');
    if (columns.pop() !== String(text.lastIndexOf('\n')) || columns.length !== COLUMN_SEPARATORS.length) {
      throw new UserDatabaseError(
        'corrupt_data',
        `A shard of course ${courseId} is missing or does not have its recorded length`,
      );
    }
    return new ProgressShard(courseId, columns);
  }

  /** A line for each column, then a line with their length. */
  encodeShard(): string {
    const body = this.columns.join('\n');
    return `${body}\n${body.length}`;
  }

  getDueKey(index: number): DueKey {
    const offset = index * DUE_KEY_STRIDE;
    return decodeDueKey(this.columns[DUE_KEY_COLUMN].slice(offset, offset + DUE_KEY_WIDTH));
  }

  getLapses(index: number): number {
    return decodeLapses(this.columns[LAPSES_COLUMN].charCodeAt(index));
  }

  getMaxLapses(): number {
    this.maxLapses ??= Math.max(
      0,
      ...[...new Set(this.columns[LAPSES_COLUMN])].map((cell) => decodeLapses(cell.charCodeAt(0))),
    );
    return this.maxLapses;
  }

  /** How many items have a due key below `encodedKey`, a result of `encodeDueKey`. */
  countItemsBefore(encodedKey: string): number {
    const column = this.columns[DUE_KEY_COLUMN];
    return searchSortedIndexes(this.itemCount, (index) => {
      const offset = index * DUE_KEY_STRIDE;
      return column.slice(offset, offset + DUE_KEY_WIDTH) < encodedKey;
    });
  }

  countItemsOfMaturity(maturity: Maturity): number {
    return this.columns[MATURITY_COLUMN].split(MATURITY_CODES[maturity]).length - 1;
  }

  listCardIds(): readonly string[] {
    this.cardIds ??= this.splitColumn(CARD_ID_COLUMN);
    return this.cardIds;
  }

  getItem(cardId: string): ReviewItem | undefined {
    const index = this.listCardIds().indexOf(cardId);
    return index < 0 ? undefined : this.decodeItem(cardId, index);
  }

  listItems(): readonly ReviewItem[] {
    this.items ??= this.listCardIds().map((cardId, index) => this.decodeItem(cardId, index));
    return this.items;
  }

  /** Only built-in functions visit the other items, which is many times faster than interpreted code. */
  applyUpdates(updates: ItemUpdates): ProgressShard {
    const cellsByColumn = this.columns.map((_, columnIndex) => this.splitColumn(columnIndex));
    const [dueKeys, cardIds] = cellsByColumn;

    for (const [cardId, item] of updates) {
      const oldIndex = cardIds.indexOf(cardId);
      if (oldIndex >= 0) for (const cells of cellsByColumn) cells.splice(oldIndex, 1);
      if (!item) continue;

      const itemCells = encodeCells(item);
      const dueKey = itemCells[DUE_KEY_COLUMN];
      const newIndex = searchSortedIndexes(dueKeys.length, (index) =>
        dueKeys[index] === dueKey ? cardIds[index] < cardId : dueKeys[index] < dueKey,
      );
      cellsByColumn.forEach((cells, columnIndex) => cells.splice(newIndex, 0, itemCells[columnIndex]));
    }
    const columns = cellsByColumn.map((cells, columnIndex) => cells.join(COLUMN_SEPARATORS[columnIndex]));
    return new ProgressShard(this.courseId, columns);
  }

  private decodeItem(cardId: string, index: number): ReviewItem {
    this.rows ??= this.splitColumn(ROW_COLUMN);
    return decodeRow({ courseId: this.courseId, cardId }, this.getDueKey(index), this.rows[index]);
  }

  private splitColumn(columnIndex: number): string[] {
    const column = this.columns[columnIndex];
    const cells = column === '' ? [] : column.split(COLUMN_SEPARATORS[columnIndex]);
    if (cells.length !== this.itemCount) {
      throw new UserDatabaseError(
        'corrupt_data',
        `Expected ${this.itemCount} cells in a progress column of ${this.courseId}, found ${cells.length}`,
      );
    }
    return cells;
  }
}
