import { detect } from 'tinyld';

import { foldText } from '@/domain/foldText';
import { segmentWords } from '@/functions/src/ai/wordSpans';

/** Models count words loosely, and the segmenter counts particles and endings in Japanese. */
const LENGTH_TOLERANCE = 1.5;

export interface CheckResult {
  readonly name: string;
  readonly isPassed: boolean;
  readonly detail: string;
}

/** Short text is detected reliably only among few languages, so the alternatives are English and `otherLang`. */
export function checkLanguage(
  name: string,
  text: string,
  expectedLang: string,
  otherLang: string,
): CheckResult {
  const detectedLang = detect(text, { only: [expectedLang, otherLang, 'en'] });
  return {
    name,
    isPassed: detectedLang === expectedLang,
    detail: `expected "${expectedLang}", detected "${detectedLang}"`,
  };
}

export function checkLength(text: string, lang: string, maxWordCount: number): CheckResult {
  const wordCount = segmentWords(text, lang).length;
  const limit = Math.floor(maxWordCount * LENGTH_TOLERANCE);
  return {
    name: 'length',
    isPassed: wordCount > 0 && wordCount <= limit,
    detail: `${wordCount} words, limit ${limit}`,
  };
}

export function checkWordUse(text: string, words: readonly string[]): CheckResult {
  const usedCount = words.filter((word) => foldText(text).includes(foldText(word))).length;
  return { name: 'given words', isPassed: usedCount > 0, detail: `uses ${usedCount} of ${words.length}` };
}

export function checkMinimum(name: string, value: number, minimum: number): CheckResult {
  return { name, isPassed: value >= minimum, detail: `${value}, minimum ${minimum}` };
}
