import { z } from 'zod';

import { type CourseText, describeCourse, formatTemplate } from '@/content/courseText';
import { readSourceTable, requiredCellSchema } from '@/content/sourceTable';
import { CEFR_LEVELS, type Level } from '@/domain/level';

const definitionSchema = z.object({
  id: requiredCellSchema,
  word: requiredCellSchema,
  pos: requiredCellSchema,
  definition: requiredCellSchema,
  example: requiredCellSchema,
  synonyms: requiredCellSchema,
});

function buildDefinitionCourse(level: Level): CourseText {
  const variant = level.toLowerCase();
  const description = describeCourse(
    'definitions',
    { langFrom: 'en', langTo: 'en' },
    { variant, placeholders: { level } },
  );
  return {
    manifest: { ...description, series: 'examples', level, premium: true },
    cards: readSourceTable(`definitions/${variant}`, definitionSchema).map((row) => ({
      key: row.id,
      front: `${row.word} (${row.pos})`,
      back: row.definition,
      example: row.example,
      note: formatTemplate('en', 'definitions.synonyms', { synonyms: row.synonyms }),
      speech: { text: row.word },
    })),
  };
}

export function buildDefinitionCourses(): CourseText[] {
  return CEFR_LEVELS.map(buildDefinitionCourse);
}
