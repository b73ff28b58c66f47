/**
 * Matches a cell that a spreadsheet would evaluate, which the export prefixes with an apostrophe.
 * It also matches such a cell behind apostrophes, so that removing one prefix always restores the original.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export function removeFormulaEscape(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
