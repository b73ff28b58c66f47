import { z } from 'zod';

import { type CourseText, describeCourse } from '@/content/courseText';
import { ENGLISH_TARGET_PAIRS, type LanguagePair } from '@/content/languagePairs';
import { readSourceTable, requiredCellSchema } from '@/content/sourceTable';
import { createTranslationCard } from '@/content/translations';

const FILM_LINES = readSourceTable('film/lines', z.object({ id: requiredCellSchema }));

function buildVideoCourse(pair: LanguagePair): CourseText {
  const description = describeCourse('film', pair, { creditKeys: ['credits.film', 'credits.images'] });
  return {
    manifest: {
      ...description,
      series: 'film',
      level: 'A2',
      cardKind: 'video',
      premium: true,
      productId: description.key,
    },
    cards: FILM_LINES.map(({ id }) => ({
      ...createTranslationCard('film', pair, id),
      speech: null,
      videoFile: `${id}.mp4`,
    })),
  };
}

export function buildVideoCourses(): CourseText[] {
  return ENGLISH_TARGET_PAIRS.map(buildVideoCourse);
}
