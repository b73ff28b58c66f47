import type { TextRecord } from './textRecord';

/** The `#key:value` lines at the start of an Anki text export. Column indexes are 0-based. */
export interface AnkiDirectives {
  /** Undefined if the file does not declare whether its cells are HTML. */
  readonly isHtml?: boolean;
  readonly noteTypeName?: string;
  readonly columnNames?: readonly string[];
  readonly guidColumnIndex?: number;
  /** The GUID, note type, deck and tags columns, which are not fields of the note. */
  readonly metadataColumnIndexes: readonly number[];
}

/** Anki's note type with a front and a back. It displays cloze markup as ordinary text. */
export const BASIC_NOTE_TYPE_NAME = 'Basic';

const METADATA_COLUMN_KEYS = ['guid column', 'notetype column', 'deck column', 'tags column'];

export function parseAnkiDirectives(comments: readonly TextRecord[]): AnkiDirectives {
  const valuesByKey = new Map<string, string[]>();
  for (const { cells } of comments) {
    const [key, ...values] = cells[0].slice(1).split(':');
    // With `#separator:colon` the value is already in the next cell.
    valuesByKey.set(
      key.toLowerCase(),
      [...values, ...cells.slice(1)].map((value) => value.trim()),
    );
  }

  function getColumnIndex(key: string): number | undefined {
    const columnNumber = Number(valuesByKey.get(key)?.[0]);
    return columnNumber >= 1 ? columnNumber - 1 : undefined;
  }

  const htmlValue = valuesByKey.get('html')?.[0]?.toLowerCase();
  return {
    isHtml: htmlValue === undefined ? undefined : htmlValue === 'true',
    noteTypeName: valuesByKey.get('notetype')?.[0],
    columnNames: valuesByKey.get('columns'),
    guidColumnIndex: getColumnIndex('guid column'),
    metadataColumnIndexes: METADATA_COLUMN_KEYS.flatMap((key) => getColumnIndex(key) ?? []),
  };
}
