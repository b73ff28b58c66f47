import { getPrimaryLanguage } from '@/domain/languages';

/** Speech models list Filipino as Tagalog and Bokmål as Norwegian. */
const LANGUAGE_CODES: Readonly<Record<string, string>> = { fil: 'tl', nb: 'no' };

/** Converts a BCP 47 tag to the ISO 639-1 code that the audio endpoints take. */
export function getProtocolLanguage(lang: string): string {
  const language = getPrimaryLanguage(lang);
  return LANGUAGE_CODES[language] ?? language;
}
