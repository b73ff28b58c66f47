import { type ConvertedText, convertHtmlToText } from '../convertHtmlToText';
import { normalizeText } from '../normalizeText';
import { removeFormulaEscape } from './formulaEscape';

/** A closing tag, a line break, an image, an entity or audio. Text such as `a < b` or `<noun>` does not match. */
const MARKUP_PATTERN = /<\/[a-z]+\d?>|<br ?\/?>|<img |&(?:[a-z]{2,8}|#\d+|#x[\da-f]+);|\[sound:/i;

/** `isHtml` is the file's `#html:` directive. If it is false, the text is kept exactly as it is. */
export function convertCell(cell: string, isHtml: boolean | undefined): ConvertedText {
  const value = removeFormulaEscape(cell.trim());
  if (isHtml === false || value === '') return { text: value, hasMedia: false };
  if (isHtml) return convertHtmlToText(value);
  if (MARKUP_PATTERN.test(value)) return convertHtmlToText(value.replaceAll('\n', '<br>'));
  return { text: normalizeText(value), hasMedia: false };
}
