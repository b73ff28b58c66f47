import { type CourseText, describeCourse } from '@/content/courseText';
import {
  combineLanguages,
  CONTENT_LANGUAGES,
  isMainPair,
  type LanguagePair,
  MAIN_PAIRS,
  MAJOR_LANGUAGES,
} from '@/content/languagePairs';
import { LEXICON_ENTRIES, type LexiconEntry } from '@/content/lexicon';
import { createTranslationCard, getTranslation } from '@/content/translations';
import type { Level } from '@/domain/level';

const COURSE_TYPES = {
  beginner: { level: 'A1', series: 'comprehensive' },
  elementary: { level: 'A2', series: 'comprehensive' },
  intensive: { level: 'B1', series: 'intensive' },
} as const;

function hasExamples(lang: string, level: Level): boolean {
  return lang === 'en' || (MAJOR_LANGUAGES.includes(lang) && level !== 'B1');
}

function findExample(lang: string, entry: LexiconEntry): string | undefined {
  return hasExamples(lang, entry.level) ? getTranslation('examples', lang, entry.id).text : undefined;
}

function buildVocabularyCourse(courseType: keyof typeof COURSE_TYPES, pair: LanguagePair): CourseText {
  const { level, series } = COURSE_TYPES[courseType];
  const descriptionKeys = [`${courseType}.description`];
  if (hasExamples(pair.langTo, level)) descriptionKeys.push('examples.description');

  const isFree = courseType === 'beginner' && isMainPair(pair);
  return {
    manifest: { ...describeCourse(courseType, pair, { descriptionKeys }), level, series, premium: !isFree },
    cards: LEXICON_ENTRIES.filter((entry) => entry.level === level).map((entry) => {
      const example = findExample(pair.langTo, entry);
      const translatedExample = example && findExample(pair.langFrom, entry);
      return { ...createTranslationCard('lexicon', pair, entry.id), example, note: translatedExample };
    }),
  };
}

export function buildVocabularyCourses(): CourseText[] {
  const beginnerPairs = combineLanguages(CONTENT_LANGUAGES, CONTENT_LANGUAGES).filter(
    ({ langFrom, langTo }) => langFrom === 'en' || langTo === 'en' || MAJOR_LANGUAGES.includes(langTo),
  );
  return [
    ...beginnerPairs.map((pair) => buildVocabularyCourse('beginner', pair)),
    ...MAIN_PAIRS.map((pair) => buildVocabularyCourse('elementary', pair)),
    ...MAIN_PAIRS.map((pair) => buildVocabularyCourse('intensive', pair)),
  ];
}
