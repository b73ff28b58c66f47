// Writes locales/languageNames/*.json from Node's CLDR data, because Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { STUDY_LANGUAGES, UI_LANGUAGES, type StudyLanguage } from '@/domain/languages';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'locales', 'languageNames');

/** Returns the name of `language` in `locale`, capitalised for use as a label. */
function getDisplayName(language: StudyLanguage, locale: string): string {
  const name = new Intl.DisplayNames(locale, { type: 'language', fallback: 'none' }).of(language);
  if (name === undefined) {
    throw new Error(`CLDR has no name for language "${language}" in locale "${locale}".`);
  }
  return name.replace(/^\p{Changes_When_Titlecased}/u, (letter) => letter.toLocaleUpperCase(locale));
}

function getEndonym(language: StudyLanguage): string {
  // Node ships no locale data for Latin.
  return language === 'la' ? 'Latina' : getDisplayName(language, language);
}

function writeNames(fileName: string, getName: (language: StudyLanguage) => string): void {
  const names = Object.fromEntries(STUDY_LANGUAGES.map((language) => [language, getName(language)]));
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(names, null, 2)}\n`);
}

for (const locale of UI_LANGUAGES) {
  writeNames(`${locale}.json`, (language) => getDisplayName(language, locale));
}
writeNames('endonyms.json', getEndonym);
