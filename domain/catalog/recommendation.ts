import { CEFR_LEVELS, type Level } from '@/domain/level';

import type { CatalogEntry } from './catalogEntry';

/** The series that suit a first course, the most suitable first. */
const FIRST_COURSE_SERIES: readonly (string | null)[] = [
  'comprehensive',
  'intensive',
  'examples',
  'picture',
  'phrasebook',
];

function countLevelsBetween(first: Level, second: Level): number {
  return Math.abs(CEFR_LEVELS.indexOf(first) - CEFR_LEVELS.indexOf(second));
}

/** Prefers the nearest level, then a course that the user can open, then the series. */
export function selectFirstCourse(
  entries: readonly CatalogEntry[],
  level: Level,
  isLocked: (entry: CatalogEntry) => boolean,
): CatalogEntry | null {
  const candidates = entries
    .map((entry) => ({
      entry,
      levelDistance: countLevelsBetween(entry.level ?? level, level),
      lockRank: Number(isLocked(entry)),
      seriesRank: FIRST_COURSE_SERIES.indexOf(entry.series),
    }))
    .filter(({ seriesRank }) => seriesRank >= 0)
    .sort(
      (first, second) =>
        first.levelDistance - second.levelDistance ||
        first.lockRank - second.lockRank ||
        first.seriesRank - second.seriesRank,
    );
  return candidates[0]?.entry ?? null;
}
