import { UserDatabaseError } from '@/data/userDatabaseError';
import type { ReviewItem } from '@/domain/reviewItem';

import { decodeRow, type DueKey, encodeRow, getDueKey, RADIX } from './progressRow';

const CELL_SEPARATOR = ';';
/** Enough base-36 digits for any timestamp. */
const DUE_KEY_WIDTH = 10;

export type SectionColumns = readonly [dueKeyColumn: string, cardIdColumn: string, rowColumn: string];

/** Encoded times compare as strings in the order of the times, and above the negative due keys. */
export function encodeDueKey(dueKey: DueKey): string {
  return dueKey.toString(RADIX).padStart(DUE_KEY_WIDTH);
}

/**
 * The review items of one course in one shard, as three parallel text columns sorted by due key. The due keys have
 * a fixed width, so they are searched without being parsed. The other columns are split when first needed. Immutable.
 */
export class ProgressSection {
  private cardIds: readonly string[] | undefined;
  private rows: readonly string[] | undefined;
  private items: readonly ReviewItem[] | undefined;

  constructor(
    readonly courseId: string,
    readonly columns: SectionColumns = ['', '', ''],
  ) {}

  get itemCount(): number {
    return this.columns[0].length / DUE_KEY_WIDTH;
  }

  getDueKey(index: number): DueKey {
    return parseInt(this.columns[0].slice(index * DUE_KEY_WIDTH, (index + 1) * DUE_KEY_WIDTH), RADIX);
  }

  listDueKeys(): DueKey[] {
    return this.listCardIds().map((_, index) => this.getDueKey(index));
  }

  /** How many items have a due key below `encodedTime`, a result of `encodeDueKey`. */
  countItemsBefore(encodedTime: string): number {
    const column = this.columns[0];
    let lowIndex = 0;
    let highIndex = this.itemCount;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      const offset = middleIndex * DUE_KEY_WIDTH;
      if (column.slice(offset, offset + DUE_KEY_WIDTH) < encodedTime) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  listCardIds(): readonly string[] {
    this.cardIds ??= this.splitColumn(this.columns[1]);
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

  /** A null item is removed. The other rows are copied without being decoded. */
  applyUpdates(updates: ReadonlyMap<string, ReviewItem | null>): ProgressSection {
    const cardIds = this.listCardIds();
    const rows = this.listRows();
    const records = this.listDueKeys()
      .map((dueKey, index) => ({ dueKey, cardId: cardIds[index], row: rows[index] }))
      .filter(({ cardId }) => !updates.has(cardId));
    for (const [cardId, item] of updates) {
      if (item) records.push({ dueKey: getDueKey(item), cardId, row: encodeRow(item) });
    }
    records.sort((first, second) => first.dueKey - second.dueKey);

    return new ProgressSection(this.courseId, [
      records.map(({ dueKey }) => encodeDueKey(dueKey)).join(''),
      records.map(({ cardId }) => cardId).join(CELL_SEPARATOR),
      records.map(({ row }) => row).join(CELL_SEPARATOR),
    ]);
  }

  private listRows(): readonly string[] {
    this.rows ??= this.splitColumn(this.columns[2]);
    return this.rows;
  }

  private decodeItem(cardId: string, index: number): ReviewItem {
    return decodeRow({ courseId: this.courseId, cardId }, this.getDueKey(index), this.listRows()[index]);
  }

  private splitColumn(column: string): string[] {
    const cells = column === '' ? [] : column.split(CELL_SEPARATOR);
    if (cells.length !== this.itemCount) {
      throw new UserDatabaseError(
        'corrupt_data',
        `Expected ${this.itemCount} cells in a progress column of ${this.courseId}, found ${cells.length}`,
      );
    }
    return cells;
  }
}
