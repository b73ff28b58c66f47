import { z } from 'zod';

import { type CourseText, describeCourse } from '@/content/courseText';
import { moveCueToOwnLine } from '@/content/cues';
import { MAJOR_LANGUAGES } from '@/content/languagePairs';
import { readSourceTable, requiredCellSchema } from '@/content/sourceTable';
import type { CardSource } from '@/domain/catalog/courseSource';
import { removeHints, removeNotation } from '@/domain/catalog/spokenText';
import { type Level, levelSchema } from '@/domain/level';

const ENGLISH_LEVELS: readonly Level[] = ['A1', 'A2', 'B1', 'B2'];

const exerciseSchema = z.object({
  id: requiredCellSchema,
  level: levelSchema,
  sentence: requiredCellSchema.includes('___'),
  answer: requiredCellSchema,
  rule: requiredCellSchema,
});

function createExerciseCard({ id, sentence, answer, rule }: z.output<typeof exerciseSchema>): CardSource {
  const solution = removeHints(sentence).replace('___', () => answer);
  return {
    key: id,
    front: moveCueToOwnLine(sentence),
    back: answer,
    example: solution,
    note: rule,
    speech: { text: removeNotation(solution) },
  };
}

function buildEnglishCourse(level: Level): CourseText {
  const options = { variant: level.toLowerCase(), placeholders: { level } };
  return {
    manifest: {
      ...describeCourse('grammar', { langFrom: 'en', langTo: 'en' }, options),
      series: 'grammar',
      level,
      premium: true,
    },
    cards: readSourceTable('grammar/en', exerciseSchema)
      .filter((exercise) => exercise.level === level)
      .map(createExerciseCard),
  };
}

function buildBasicCourse(lang: string): CourseText {
  return {
    manifest: {
      ...describeCourse('basicGrammar', { langFrom: lang, langTo: lang }),
      series: 'grammar',
      // Half of the exercises are A2, and the rules are in the target language.
      level: 'A2',
      premium: true,
    },
    cards: readSourceTable(`grammar/${lang}`, exerciseSchema).map(createExerciseCard),
  };
}

export function buildGrammarCourses(): CourseText[] {
  return [...ENGLISH_LEVELS.map(buildEnglishCourse), ...MAJOR_LANGUAGES.map(buildBasicCourse)];
}
