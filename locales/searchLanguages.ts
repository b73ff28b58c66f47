import { foldText } from '@/domain/foldText';
import type { StudyLanguage, UiLanguage } from '@/domain/languages';

import { ENDONYMS, LANGUAGE_NAME_LOADERS } from './languageNames';

type LanguageOption<Language> = { language: Language; name: string; endonym: string };

type LanguageSearch<Language> = {
  languages: readonly Language[];
  locale: UiLanguage;
  query: string;
  pinnedLanguages: readonly string[];
};

/**
 * Returns the `languages` whose name in `locale`, in English or in itself contains `query`:
 * `pinnedLanguages` first, then the others in alphabetical order.
 */
export function searchLanguages<Language extends StudyLanguage>({
  languages,
  locale,
  query,
  pinnedLanguages,
}: LanguageSearch<Language>): LanguageOption<Language>[] {
  const localNames = LANGUAGE_NAME_LOADERS[locale]();
  const nameTables = [localNames, LANGUAGE_NAME_LOADERS.en(), ENDONYMS];
  const foldedQuery = foldText(query.trim());
  const collator = new Intl.Collator(locale);

  function getRank(language: Language): number {
    return pinnedLanguages.includes(language) ? pinnedLanguages.indexOf(language) : pinnedLanguages.length;
  }

  return languages
    .filter((language) => nameTables.some((names) => foldText(names[language]).includes(foldedQuery)))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || collator.compare(localNames[first], localNames[second]),
    )
    .map((language) => ({ language, name: localNames[language], endonym: ENDONYMS[language] }));
}
