import { z } from 'zod';

import { type CourseText, describeCourse } from '@/content/courseText';
import {
  combineLanguages,
  CONTENT_LANGUAGES,
  ENGLISH_TARGET_PAIRS,
  isMainPair,
  type LanguagePair,
  MAIN_PAIRS,
} from '@/content/languagePairs';
import { readSourceTable, requiredCellSchema } from '@/content/sourceTable';
import { createTranslationCard } from '@/content/translations';
import type { CardSource } from '@/domain/catalog/courseSource';

const PHRASES = readSourceTable(
  'phrases/entries',
  z.object({ id: requiredCellSchema, group: z.enum(['travel', 'abroad']) }),
);
const BUSINESS_ENTRIES = readSourceTable('business/entries', z.object({ id: requiredCellSchema }));

function createPhraseCards(pair: LanguagePair, group: 'travel' | 'abroad'): CardSource[] {
  return PHRASES.filter((phrase) => phrase.group === group).map(({ id }) =>
    createTranslationCard('phrases', pair, id),
  );
}

function buildTravelCourse(pair: LanguagePair): CourseText {
  return {
    manifest: {
      ...describeCourse('travel', pair),
      series: 'phrasebook',
      level: 'A1',
      premium: !isMainPair(pair),
    },
    cards: createPhraseCards(pair, 'travel'),
  };
}

function buildAbroadCourse(pair: LanguagePair): CourseText {
  return {
    manifest: { ...describeCourse('abroad', pair), series: 'abroad', level: 'A2', premium: true },
    cards: createPhraseCards(pair, 'abroad'),
  };
}

function buildBusinessCourse(pair: LanguagePair): CourseText {
  const description = describeCourse('business', pair);
  return {
    manifest: { ...description, series: 'business', level: 'B2', premium: true, productId: description.key },
    cards: BUSINESS_ENTRIES.map(({ id }) => createTranslationCard('business', pair, id)),
  };
}

export function buildPhraseCourses(): CourseText[] {
  return [
    ...[...ENGLISH_TARGET_PAIRS, ...combineLanguages(['en'], CONTENT_LANGUAGES)].map(buildTravelCourse),
    ...MAIN_PAIRS.map(buildAbroadCourse),
    ...ENGLISH_TARGET_PAIRS.map(buildBusinessCourse),
  ];
}
