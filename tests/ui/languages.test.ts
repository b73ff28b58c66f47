import { getTextDirection, selectUiLanguage, STUDY_LANGUAGES, UI_LANGUAGES } from '@/domain/languages';
import { LANGUAGE_NAME_LOADERS } from '@/locales/languageNames';
import { searchLanguages } from '@/locales/searchLanguages';

function findLanguages(search) {
  const options = searchLanguages({
    languages: STUDY_LANGUAGES,
    locale: 'de',
    query: '',
    pinnedLanguages: [],
    ...search,
  });
  return options.map((option) => option.language);
}

test.each(UI_LANGUAGES)('%s has a distinct name for each of the 70 study languages', (locale) => {
  const names = STUDY_LANGUAGES.map((language) => LANGUAGE_NAME_LOADERS[locale]()[language]);
  expect(new Set(names.filter(Boolean)).size).toBe(70);
});

test.each([
  ['ar-EG', 'rtl'],
  ['he', 'rtl'],
  ['fa', 'rtl'],
  ['ja', 'ltr'],
])('the direction of %s is %s', (languageTag, expected) => {
  expect(getTextDirection(languageTag)).toBe(expected);
});

test.each([
  [['th-TH', 'pt-BR', 'de'], 'pt'],
  [['th-TH'], 'en'],
])('device languages %j select the interface language %s', (languageTags, expected) => {
  expect(selectUiLanguage(languageTags)).toBe(expected);
});

test.each(['spanisch', ' Spanish ', 'espanol'])('the query "%s" finds Spanish in German', (query) => {
  expect(findLanguages({ query })).toEqual(['es']);
});

test('pinned languages precede the others, which are sorted by localised name', () => {
  expect(findLanguages({ languages: ['en', 'de', 'ar', 'pl'], pinnedLanguages: ['pl'] })).toEqual([
    'pl',
    'ar',
    'de',
    'en',
  ]);
});
