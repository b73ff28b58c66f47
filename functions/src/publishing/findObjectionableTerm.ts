import packageTerms from 'naughty-words';

import { getPrimaryLanguage, isUnspacedLanguage } from '@/domain/languages';

import additionalTerms from './additionalTerms.json';
import allowedTerms from './allowedTerms.json';

type TermsByLanguage = Readonly<Record<string, readonly string[] | undefined>>;

const PACKAGE_TERMS: TermsByLanguage = { ...packageTerms, nb: packageTerms.no };
/** For the interface languages that the package lacks, or lists mostly in Latin transliteration. */
const ADDITIONAL_TERMS: TermsByLanguage = additionalTerms;
/** The package includes words with a vulgar second meaning, such as "egg" in Polish, which a course needs. */
const ALLOWED_TERMS: TermsByLanguage = allowedTerms;

/** Invisible characters, stress marks on Cyrillic letters, and Greek accents, which capitals omit. */
const IGNORED_CHARACTER_PATTERN = /\p{Cf}|(?<=[\p{Script=Cyrillic}\p{Script=Greek}])\u0301/gu;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
const patternsByLanguage = new Map<string, RegExp | null>();

/** Returns the lower-case words of `text`, separated by single spaces. */
function normalizeWords(text: string, language: string): string {
  const lowerCaseText = text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .toLocaleLowerCase(language);
  const spacedText = isUnspacedLanguage(language)
    ? Array.from(wordSegmenter.segment(lowerCaseText), ({ segment }) => segment).join(' ')
    : lowerCaseText;
  return spacedText.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
}

function createPattern(language: string): RegExp | null {
  const terms = [...(PACKAGE_TERMS[language] ?? []), ...(ADDITIONAL_TERMS[language] ?? [])]
    .filter((term) => !ALLOWED_TERMS[language]?.includes(term.toLowerCase()))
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
    if (term) return isUnspacedLanguage(language) ? term.replaceAll(' ', '') : term;
  }
  return null;
}
