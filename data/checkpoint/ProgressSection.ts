import { UserDatabaseError } from '@/data/userDatabaseError';
import type { ReviewItem } from '@/domain/reviewItem';

import { decodeRow, type DueKey, encodeRow, getDueKey } from './progressRow';

const CELL_SEPARATOR = ';';

/**
 * The review items of one course in one shard, as three parallel columns. Start-up parses only `dueKeys`; the
 * other two are split, and each row is decoded, when first needed. Immutable.
 */
export class ProgressSection {
  private cardIds: readonly string[] | undefined;
  private rows: readonly string[] | undefined;
  private decodedItems: (ReviewItem | undefined)[] | undefined;

  constructor(
    readonly courseId: string,
    readonly dueKeys: readonly DueKey[] = [],
    readonly cardIdColumn: string = '',
    readonly rowColumn: string = '',
  ) {}

  listCardIds(): readonly string[] {
    this.cardIds ??= this.splitColumn(this.cardIdColumn);
    return this.cardIds;
  }

  getItem(cardId: string): ReviewItem | undefined {
    const index = this.listCardIds().indexOf(cardId);
    return index < 0 ? undefined : this.decodeItem(cardId, index);
  }

  listItems(): ReviewItem[] {
    return this.listCardIds().map((cardId, index) => this.decodeItem(cardId, index));
  }

  /** A null item is removed. The other rows are copied without being decoded. */
  applyUpdates(updates: ReadonlyMap<string, ReviewItem | null>): ProgressSection {
    const currentCardIds = this.listCardIds();
    const isKept = (_cell: unknown, index: number): boolean => !updates.has(currentCardIds[index]);
    const items = [...updates.values()].filter((item) => item !== null);
    return new ProgressSection(
      this.courseId,
      [...this.dueKeys.filter(isKept), ...items.map(getDueKey)],
      [...currentCardIds.filter(isKept), ...items.map((item) => item.cardId)].join(CELL_SEPARATOR),
      [...this.listRows().filter(isKept), ...items.map(encodeRow)].join(CELL_SEPARATOR),
    );
  }

  private listRows(): readonly string[] {
    this.rows ??= this.splitColumn(this.rowColumn);
    return this.rows;
  }

  private decodeItem(cardId: string, index: number): ReviewItem {
    const reference = { courseId: this.courseId, cardId };
    this.decodedItems ??= new Array(this.dueKeys.length);
    return (this.decodedItems[index] ??= decodeRow(reference, this.dueKeys[index], this.listRows()[index]));
  }

  private splitColumn(column: string): string[] {
    const cells = column === '' ? [] : column.split(CELL_SEPARATOR);
    if (cells.length !== this.dueKeys.length) {
      throw new UserDatabaseError(
        'corrupt_data',
        `Expected ${this.dueKeys.length} cells in a progress column of ${this.courseId}, found ${cells.length}`,
      );
    }
    return cells;
  }
}
