import {
  findReadingColumns,
  hasValues,
  isChineseOrJapaneseColumn,
  isExampleColumn,
  isMetadataColumn,
  isMostlyFilled,
} from './columnContent';
import { type ColumnNameMatch, matchColumnName } from './columnNames';
import { COLUMN_ROLES, type ColumnRole, type TableColumn, type TextTable } from './textTable';

interface Column extends TableColumn {
  readonly nameMatch?: ColumnNameMatch;
}

/** If one column has several roles, the first in COLUMN_ROLES applies. */
type Assignment = Partial<Record<ColumnRole, Column>>;

function assignByName(columns: readonly Column[]): Assignment {
  function findColumns(role: ColumnNameMatch['role'] | undefined): Column[] {
    return columns.filter(({ nameMatch }) => nameMatch?.role === role);
  }
  function findBestColumn(role: ColumnRole): Column | undefined {
    return findColumns(role).sort(
      (first, second) => (first.nameMatch?.rank ?? 0) - (second.nameMatch?.rank ?? 0),
    )[0];
  }

  const sideCandidates = [
    ...findColumns('language'),
    ...findColumns(undefined).filter((column) => !isMetadataColumn(column)),
    ...columns.filter(({ nameMatch }) => nameMatch?.role !== 'ignored'),
  ].filter(hasValues);
  const namedBack = findBestColumn('back');
  const front = findBestColumn('front') ?? sideCandidates.find((column) => column !== namedBack);
  return {
    front,
    back: namedBack ?? sideCandidates.find((column) => column !== front),
    example: findBestColumn('example'),
    reading: findBestColumn('reading'),
    note: findBestColumn('note'),
  };
}

/** A list that runs from the meaning through the reading to the characters has its term in the last column. */
function orderFromTerm(columns: readonly Column[]): readonly Column[] {
  const lastColumn = columns[columns.length - 1];
  const isReversed =
    !isChineseOrJapaneseColumn(columns[0]) &&
    isChineseOrJapaneseColumn(lastColumn) &&
    findReadingColumns(columns.slice(1), columns[0]).length === 0 &&
    findReadingColumns(columns.slice(1), lastColumn).length > 0;
  return isReversed ? [...columns].reverse() : columns;
}

function assignByContent(columns: readonly Column[]): Assignment {
  const filledColumns = columns.filter(hasValues);
  if (filledColumns.length < 2) return { front: filledColumns[0] };
  const textColumns = filledColumns.filter((column) => !isMetadataColumn(column));
  const denseColumns = textColumns.filter(isMostlyFilled);
  const [front, ...otherColumns] = orderFromTerm(denseColumns.length >= 2 ? denseColumns : filledColumns);

  const readings = findReadingColumns(textColumns, front);
  // Traditional characters beside simplified ones, or a reading, repeat the term and do not translate it.
  function isOtherSpelling(column: Column): boolean {
    return (
      readings.includes(column) || (isChineseOrJapaneseColumn(front) && isChineseOrJapaneseColumn(column))
    );
  }
  const back =
    otherColumns.find((column) => !isOtherSpelling(column)) ??
    otherColumns.find((column) => !readings.includes(column)) ??
    otherColumns[0];

  const remainingColumns = textColumns.filter((column) => column !== front && column !== back);
  const example = remainingColumns.find((column) => isExampleColumn(column, front));
  const note = remainingColumns.find((column) => column !== example && !isOtherSpelling(column));
  return { front, back, example, reading: readings[0], note };
}

/** Proposes one role per column, from the column names if any is known and otherwise from the content. */
export function proposeColumnRoles(table: TextTable): ColumnRole[] {
  const columns = table.columns.map((column) => ({ ...column, nameMatch: matchColumnName(column.name) }));
  const fieldColumns = columns.filter((_, index) => !table.directives.metadataColumnIndexes.includes(index));
  const hasKnownName = fieldColumns.some((column) => column.nameMatch);
  const assignment = hasKnownName ? assignByName(fieldColumns) : assignByContent(fieldColumns);
  return columns.map((column) => COLUMN_ROLES.find((role) => assignment[role] === column) ?? 'ignored');
}
