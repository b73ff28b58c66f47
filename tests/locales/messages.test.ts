import { readFileSync } from 'node:fs';

import * as pluralRules from 'make-plural/cardinals';

import { UI_LANGUAGES } from '@/domain/languages';

const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];
const SAMPLE_COUNTS = [...Array(201).keys(), 1.5];
const PLACEHOLDER_PATTERN = /%\{\w+\}/g;
const PROPER_NAME_PATTERN =
  /Wordtide|Premium|Anki|Quizlet|App Store|Google Play|Fluent Emoji|Microsoft|Ionicons|Inter\b|[A-Z]{2,}\d?|\S+@\S+|\.\w+/g;
const NON_LATIN_LANGUAGES = ['ar', 'el', 'hi', 'ja', 'ko', 'ru', 'uk', 'zh'];

function isPlural(value) {
  return typeof value === 'object' && Object.keys(value).every((key) => PLURAL_CATEGORIES.includes(key));
}

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' || isPlural(value)
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** The interface text and the sign-in messages of one language, as [key, text or plural forms] pairs. */
function readMessages(lang) {
  return ['locales', 'functions/src/signIn/messages'].flatMap((directory) =>
    flattenMessages(JSON.parse(readFileSync(`${directory}/${lang}.json`, 'utf8'))),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join();
}

function countWords(text) {
  return (
    text
      .replace(PLACEHOLDER_PATTERN, '')
      .replace(PROPER_NAME_PATTERN, '')
      .match(/[a-z]{3,}/gi)?.length ?? 0
  );
}

const englishMessages = new Map(readMessages('en'));

function getEnglishText(key) {
  const message = englishMessages.get(key);
  return message.other ?? message;
}

describe.each(UI_LANGUAGES)('language %s', (lang) => {
  const listCounts = (category) => SAMPLE_COUNTS.filter((count) => pluralRules[lang](count) === category);
  const findKeys = (isFaulty) =>
    readMessages(lang)
      .filter(([key, message]) => isFaulty(message, key))
      .map(([key]) => key);

  test('has the keys of English', () => {
    expect(findKeys(() => true).sort()).toEqual([...englishMessages.keys()].sort());
  });

  test('has a form for each plural category', () => {
    const categories = PLURAL_CATEGORIES.filter((category) => listCounts(category).length > 0);
    const lacksForm = (message, key) =>
      isPlural(englishMessages.get(key)) && categories.some((category) => !message[category]);

    expect(findKeys(lacksForm)).toEqual([]);
  });

  test('has the placeholders of English', () => {
    const hasOtherPlaceholders = (message, key) =>
      !isPlural(message) && listPlaceholders(message) !== listPlaceholders(getEnglishText(key));

    expect(findKeys(hasOtherPlaceholders)).toEqual([]);
  });

  // A category of one number, such as Arabic's dual, may spell it out. Russian's "one" also covers 21.
  test('has the placeholders of English in each plural form', () => {
    const hasOtherPlaceholders = (message, key) =>
      isPlural(message) &&
      Object.entries(message).some(([category, text]) => {
        const impliedCount = listCounts(category).length === 1 ? '%{count}' : '';
        return listPlaceholders(text + impliedCount) !== listPlaceholders(getEnglishText(key) + impliedCount);
      });

    expect(findKeys(hasOtherPlaceholders)).toEqual([]);
  });
});

// Languages in the Latin script share single words with English, such as "Offline".
test.each(UI_LANGUAGES.filter((lang) => lang !== 'en'))('language %s has no text left in English', (lang) => {
  const maxSharedWordCount = NON_LATIN_LANGUAGES.includes(lang) ? 0 : 1;

  const untranslatedMessages = readMessages(lang).filter(([key, message]) => {
    const text = message.other ?? message;
    return text === getEnglishText(key) && countWords(text) > maxSharedWordCount;
  });

  expect(untranslatedMessages).toEqual([]);
});
