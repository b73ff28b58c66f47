import { type CourseText, describeCourse } from '@/content/courseText';
import { CONTENT_LANGUAGES, type LanguagePair, MAIN_PAIRS } from '@/content/languagePairs';
import { LEXICON_ENTRIES, type LexiconEntry } from '@/content/lexicon';
import { getImageFileName } from '@/content/mediaFiles';
import {
  appendGender,
  createTranslationCard,
  getTranslation,
  type Translation,
} from '@/content/translations';
import type { CardSource } from '@/domain/catalog/courseSource';
import { removeHints } from '@/domain/catalog/spokenText';

const KIDS_TOPICS = ['animals', 'colours', 'numbers', 'food', 'leisure', 'transport', 'clothes'];
/** Without these, no word fits the image of another card, as "bird" fits the duck and "boat" the ship. */
const OVERLAPPING_ENTRY_IDS = ['bird', 'boot', 'cap', 'shark', 'ship', 'sunglasses', 'taxi'];
const DESCRIPTION_OPTIONS = { creditKeys: ['credits.images'] };

const IMAGE_ENTRIES = LEXICON_ENTRIES.filter((entry) => entry.image);
const KIDS_ENTRIES = ['A1', 'A2']
  .flatMap((level) =>
    KIDS_TOPICS.flatMap((topic) =>
      IMAGE_ENTRIES.filter((entry) => entry.level === level && entry.topic === topic),
    ),
  )
  .filter((entry) => !OVERLAPPING_ENTRY_IDS.includes(entry.id));

/** The image shows the sense, so a word keeps its hint only if two of `entries` share the word. */
function listImageWords(lang: string, entries: readonly LexiconEntry[]): Translation[] {
  const translations = entries.map(({ id }) => getTranslation('lexicon', lang, id));
  const words = translations.map(({ text }) => removeHints(text));
  return words.map((word, index) =>
    words.indexOf(word) === words.lastIndexOf(word)
      ? { ...translations[index], text: word }
      : translations[index],
  );
}

function createImageCard(pair: LanguagePair, entry: LexiconEntry): CardSource {
  return { ...createTranslationCard('lexicon', pair, entry.id), imageFile: getImageFileName(entry) };
}

function buildImageCourse(lang: string): CourseText {
  const pair = { langFrom: lang, langTo: lang };
  const words = listImageWords(lang, IMAGE_ENTRIES).map(appendGender);
  return {
    manifest: {
      ...describeCourse('picture', pair, DESCRIPTION_OPTIONS),
      series: 'picture',
      level: 'A1',
      cardKind: 'image',
      premium: lang !== 'en',
    },
    cards: IMAGE_ENTRIES.map((entry, index) => ({
      ...createImageCard(pair, entry),
      front: words[index],
      back: words[index],
    })),
  };
}

function buildKidsCourse(pair: LanguagePair): CourseText {
  const targetWords = listImageWords(pair.langTo, KIDS_ENTRIES);
  const nativeWords = listImageWords(pair.langFrom, KIDS_ENTRIES);
  return {
    manifest: {
      ...describeCourse('kids', pair, DESCRIPTION_OPTIONS),
      series: 'kids',
      level: 'A1',
      cardKind: 'kids',
      premium: true,
    },
    cards: KIDS_ENTRIES.map((entry, index) => ({
      ...createImageCard(pair, entry),
      front: targetWords[index].text,
      back: nativeWords[index].text,
    })),
  };
}

export function buildImageCourses(): CourseText[] {
  return [...CONTENT_LANGUAGES.map(buildImageCourse), ...MAIN_PAIRS.map(buildKidsCourse)];
}
