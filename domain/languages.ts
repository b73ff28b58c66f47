// prettier-ignore
export const UI_LANGUAGES = [
  'en', 'pl', 'de', 'es', 'fr', 'it', 'pt', 'nl', 'ru', 'uk', 'cs', 'sv', 'da',
  'nb', 'fi', 'tr', 'el', 'hu', 'ro', 'ja', 'ko', 'zh', 'ar', 'hi', 'id',
] as const;

// prettier-ignore
export const STUDY_LANGUAGES = [
  ...UI_LANGUAGES,
  'af', 'am', 'az', 'be', 'bg', 'bn', 'bs', 'ca', 'cy', 'eo', 'et', 'eu', 'fa', 'fil', 'ga', 'gl',
  'gu', 'he', 'hr', 'hy', 'is', 'ka', 'kk', 'km', 'la', 'lt', 'lv', 'mk', 'mn', 'mr', 'ms', 'ne',
  'pa', 'sk', 'sl', 'sq', 'sr', 'sw', 'ta', 'te', 'th', 'ur', 'uz', 'vi', 'zu',
] as const;

export type UiLanguage = (typeof UI_LANGUAGES)[number];
export type StudyLanguage = (typeof STUDY_LANGUAGES)[number];
export type TextDirection = 'ltr' | 'rtl';

const DEFAULT_UI_LANGUAGE: UiLanguage = 'en';

const RTL_LANGUAGES: ReadonlySet<string> = new Set<StudyLanguage>(['ar', 'fa', 'he', 'ur']);
const UNSPACED_LANGUAGES: ReadonlySet<string> = new Set<StudyLanguage>(['ja', 'km', 'th', 'zh']);

function isUiLanguage(languageTag: string): languageTag is UiLanguage {
  return UI_LANGUAGES.some((language) => language === languageTag);
}

export function isStudyLanguage(languageTag: string): languageTag is StudyLanguage {
  return STUDY_LANGUAGES.some((language) => language === languageTag);
}

/** Returns the primary subtag of a BCP 47 `languageTag`: `pt` for `pt-BR`. */
export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.split('-')[0].toLowerCase();
}

export function getTextDirection(languageTag: string): TextDirection {
  return RTL_LANGUAGES.has(getPrimaryLanguage(languageTag)) ? 'rtl' : 'ltr';
}

/** Whether the language is written without spaces between words. */
export function isUnspacedLanguage(languageTag: string): boolean {
  return UNSPACED_LANGUAGES.has(getPrimaryLanguage(languageTag));
}

/** Returns the first supported entry of `preferredLanguageTags`, which is in order of preference. */
export function selectUiLanguage(preferredLanguageTags: readonly string[]): UiLanguage {
  return preferredLanguageTags.map(getPrimaryLanguage).find(isUiLanguage) ?? DEFAULT_UI_LANGUAGE;
}
