export interface Separators {
  readonly columnSeparator: string;
  readonly rowSeparator: string;
}

const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 100;
/** In order of preference among candidates with equal scores. */
const COLUMN_SEPARATORS = ['\t', ' - ', ' – ', ' — ', ' = ', '::', '|', ';', ',', '=', ':'];
const NAMED_SEPARATORS = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['space', ' '],
  ['pipe', '|'],
  ['colon', ':'],
]);
/** Anki's `#separator:` directive or Excel's `sep=` line. */
const DECLARATION_PATTERN = /^"?(?:#separator:|sep=)( ?[a-z]+|.)/im;

/** Removes quoted cells and comments, whose punctuation says nothing about the separator. */
function getSampleLines(sample: string): string[] {
  return sample
    .replace(/(^|[\t,;|] ?)(?:"[^"]*")+/gm, '$1_')
    .split('\n')
    .filter((line) => line.trim() !== '' && !/^(#[^\t]*|```.*)$/.test(line))
    .slice(0, SAMPLE_ROW_COUNT);
}

function getCoverage(rows: readonly string[], separator: string): number {
  return rows.filter((row) => row.includes(separator)).length / Math.max(1, rows.length);
}

/** A separator followed by a space may be punctuation inside a cell, so it is weaker evidence. */
function getRowEvidence(cells: readonly string[], separator: string): number {
  if (separator.startsWith(' ')) return 0.8;
  return cells.slice(1).some((cell) => !cell.startsWith(' ')) ? 1 : 0.6;
}

/** Scores how many rows `separator` splits. An equal cell count in those rows breaks ties. */
function scoreSeparator(rows: readonly string[], separator: string): number {
  const rowCountsByCellCount = new Map<number, number>();
  let evidence = 0;
  for (const row of rows) {
    const cells = row.split(separator);
    if (cells.length < 2) continue;
    evidence += getRowEvidence(cells, separator);
    rowCountsByCellCount.set(cells.length, (rowCountsByCellCount.get(cells.length) ?? 0) + 1);
  }
  return evidence + 0.1 * Math.max(0, ...rowCountsByCellCount.values());
}

function detectColumnSeparator(rows: readonly string[], sample: string): string {
  const declaration = DECLARATION_PATTERN.exec(sample)?.[1];
  const declaredSeparator =
    declaration && (NAMED_SEPARATORS.get(declaration.trim().toLowerCase()) ?? declaration);
  // A spreadsheet that saves the file again keeps the declaration but may change the separator.
  if (declaredSeparator && getCoverage(rows, declaredSeparator) >= 0.9) return declaredSeparator;
  if (getCoverage(rows, '\t') >= 0.5) return '\t';

  const scores = COLUMN_SEPARATORS.map((separator) => scoreSeparator(rows, separator));
  return COLUMN_SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Quizlet can put all cards on one line, with a semicolon and no space between them. */
function detectRowSeparator(sample: string, columnSeparator: string | undefined): string {
  if (sample.trim().includes('\n')) return '\n';
  const rows = sample.split(/;(?! )/);
  const candidates = columnSeparator === undefined ? COLUMN_SEPARATORS : [columnSeparator];
  const hasSeveralCards = candidates.some(
    (separator) => rows.filter((row) => row.includes(separator)).length > 1,
  );
  return hasSeveralCards ? ';' : '\n';
}

/** Detects the separators that `overrides` does not specify. `text` must have LF line ends. */
export function detectSeparators(text: string, overrides: Partial<Separators>): Separators {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const rowSeparator = overrides.rowSeparator ?? detectRowSeparator(sample, overrides.columnSeparator);
  const rows = rowSeparator === '\n' ? getSampleLines(sample) : sample.split(rowSeparator, SAMPLE_ROW_COUNT);
  return { rowSeparator, columnSeparator: overrides.columnSeparator ?? detectColumnSeparator(rows, sample) };
}
