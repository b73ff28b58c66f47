import listedTerms from 'naughty-words';

import { getPrimaryLanguage } from '@/domain/languages';

import everydayWords from './everydayWords.json';

/** The lists include words with a vulgar second meaning, such as "egg" in Polish, which a course needs. */
const EVERYDAY_WORDS: Readonly<Record<string, readonly string[] | undefined>> = everydayWords;
const LIST_NAMES: Readonly<Record<string, string>> = { nb: 'no' };
const UNSPACED_LANGUAGES: readonly string[] = ['ja', 'th', 'zh'];

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
const patternsByLanguage = new Map<string, RegExp | null>();

/** Returns the lower-case words of `text`, separated by single spaces. */
function normalizeWords(text: string, language: string): string {
  const lowerCaseText = text.normalize('NFKC').toLocaleLowerCase(language);
  const spacedText = UNSPACED_LANGUAGES.includes(language)
    ? Array.from(wordSegmenter.segment(lowerCaseText), ({ segment }) => segment).join(' ')
    : lowerCaseText;
  return spacedText.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
}

function createPattern(language: string): RegExp | null {
  const terms = (listedTerms[LIST_NAMES[language] ?? language] ?? [])
    .filter((term) => !EVERYDAY_WORDS[language]?.includes(term.toLowerCase()))
    .map((term) => normalizeWords(term, language))
    .filter((term) => term !== '');
  return terms.length === 0 ? null : new RegExp(` (${terms.join('|')}) `);
}

/** Returns the first listed word or phrase of `lang` that one of `texts` contains, or null. */
export function findObjectionableTerm(texts: readonly string[], lang: string): string | null {
  const language = getPrimaryLanguage(lang);
  if (!patternsByLanguage.has(language)) patternsByLanguage.set(language, createPattern(language));
  const pattern = patternsByLanguage.get(language);
  if (!pattern) return null;

  for (const text of texts) {
    const term = pattern.exec(` ${normalizeWords(text, language)} `)?.[1];
    if (term) return UNSPACED_LANGUAGES.includes(language) ? term.replaceAll(' ', '') : term;
  }
  return null;
}
