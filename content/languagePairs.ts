import { listSourceLanguages } from './sourceTable';

export interface LanguagePair {
  readonly langFrom: string;
  readonly langTo: string;
}

export const CONTENT_LANGUAGES: readonly string[] = listSourceLanguages('catalog');

/** The languages after English that have more than a beginners' course. */
export const MAJOR_LANGUAGES: readonly string[] = ['es', 'fr', 'de', 'it'];

/** Every pair of two different languages. */
export function combineLanguages(
  nativeLanguages: readonly string[],
  targetLanguages: readonly string[],
): LanguagePair[] {
  return nativeLanguages.flatMap((langFrom) =>
    targetLanguages.filter((langTo) => langTo !== langFrom).map((langTo) => ({ langFrom, langTo })),
  );
}

export const ENGLISH_TARGET_PAIRS: readonly LanguagePair[] = combineLanguages(CONTENT_LANGUAGES, ['en']);

/** English for every native language, and the major languages for speakers of English. */
export const MAIN_PAIRS: readonly LanguagePair[] = [
  ...ENGLISH_TARGET_PAIRS,
  ...combineLanguages(['en'], MAJOR_LANGUAGES),
];

export function isMainPair({ langFrom, langTo }: LanguagePair): boolean {
  return MAIN_PAIRS.some((pair) => pair.langFrom === langFrom && pair.langTo === langTo);
}
