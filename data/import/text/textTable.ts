import type { AnkiDirectives } from './ankiDirectives';
import type { Separators } from './detectSeparators';
import type { TextRecord } from './textRecord';

/** A `reading` is a pronunciation, such as pinyin or kana. It becomes the first line of the card's note. */
export const COLUMN_ROLES = ['front', 'back', 'example', 'reading', 'note', 'ignored'] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const MAX_COLUMN_COUNT = 60;

export interface TableColumn {
  /** Empty if the table has no header. */
  readonly name: string;
  /** The column's text in the first rows, with an empty string for an empty cell. */
  readonly sampleValues: readonly string[];
}

export interface TextTable {
  readonly separators: Separators;
  readonly directives: AnkiDirectives;
  readonly hasHeader: boolean;
  readonly columns: readonly TableColumn[];
  readonly rows: readonly TextRecord[];
  /** Rows above the header that have several cells, and so might have been meant as cards. */
  readonly preambleRows: readonly TextRecord[];
  /** The cell count of the header. A row with text beyond it has an unquoted separator inside a cell. */
  readonly expectedCellCount?: number;
}

/** The user's corrections to what was detected. */
export interface TextOptions extends Partial<Separators> {
  readonly hasHeader?: boolean;
}
