import { type CourseText, describeCourse } from '@/content/courseText';
import { CONTENT_LANGUAGES, type LanguagePair, MAIN_PAIRS } from '@/content/languagePairs';
import { LEXICON_ENTRIES, type LexiconEntry } from '@/content/lexicon';
import { getImageFileName } from '@/content/mediaFiles';
import { createTranslationCard } from '@/content/translations';
import type { CardSource } from '@/domain/catalog/courseSource';

const KIDS_TOPICS = ['animals', 'colours', 'food', 'numbers', 'transport', 'clothes'];
const DESCRIPTION_OPTIONS = { creditKeys: ['credits.images'] };

const IMAGE_ENTRIES = LEXICON_ENTRIES.filter((entry) => entry.image);
const KIDS_ENTRIES = KIDS_TOPICS.flatMap((topic) =>
  IMAGE_ENTRIES.filter((entry) => entry.topic === topic && entry.level !== 'B1'),
);

function createImageCard(pair: LanguagePair, entry: LexiconEntry): CardSource {
  return { ...createTranslationCard('lexicon', pair, entry.id), imageFile: getImageFileName(entry) };
}

function buildImageCourse(lang: string): CourseText {
  const pair = { langFrom: lang, langTo: lang };
  return {
    manifest: {
      ...describeCourse('picture', pair, DESCRIPTION_OPTIONS),
      series: 'picture',
      level: 'A1',
      cardKind: 'image',
      premium: lang !== 'en',
    },
    cards: IMAGE_ENTRIES.map((entry) => createImageCard(pair, entry)),
  };
}

function buildKidsCourse(pair: LanguagePair): CourseText {
  return {
    manifest: {
      ...describeCourse('kids', pair, DESCRIPTION_OPTIONS),
      series: 'kids',
      level: 'A1',
      cardKind: 'kids',
      premium: true,
    },
    cards: KIDS_ENTRIES.map((entry) => createImageCard(pair, entry)),
  };
}

export function buildImageCourses(): CourseText[] {
  return [...CONTENT_LANGUAGES.map(buildImageCourse), ...MAIN_PAIRS.map(buildKidsCourse)];
}
