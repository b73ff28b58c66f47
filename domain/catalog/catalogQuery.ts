import type { Level } from '@/domain/level';

import type { CatalogEntry, CourseOrigin } from './catalogEntry';
import { createSearchTokens, selectSearchToken } from './searchTokens';
import { COURSE_SERIES, type CourseSeries } from './series';

export const CATALOG_PAGE_SIZE = 30;
export const CATALOG_SORT_FIELD = 'sortKey';

/** The `audienceLang` of a course that needs no native language. */
const ANY_AUDIENCE = '*';

/** Null, false and the empty string do not restrict the results. */
export interface CatalogFilters {
  readonly searchText: string;
  readonly langTo: string | null;
  /** Also matches the courses that need no native language. */
  readonly langFrom: string | null;
  readonly series: CourseSeries | null;
  readonly level: Level | null;
  readonly premium: boolean | null;
  readonly source: CourseOrigin | null;
  readonly isKidsOnly: boolean;
}

export const EMPTY_CATALOG_FILTERS: CatalogFilters = {
  searchText: '',
  langTo: null,
  langFrom: null,
  series: null,
  level: null,
  premium: null,
  source: null,
  isKidsOnly: false,
};

/** The fields that a catalog document stores only for queries. */
export interface CatalogQueryFields {
  readonly audienceLang: string;
  readonly searchTokens: readonly string[];
  /** Unique, so that it also serves as the page cursor. */
  readonly sortKey: string;
}

interface CatalogCondition {
  readonly field: keyof CatalogEntry | keyof CatalogQueryFields | 'published';
  readonly operator: '==' | 'in' | 'array-contains';
  readonly value: unknown;
}

/** Publisher courses come first, by level and series. User courses follow, the newest first. */
function createSortKey({ id, source, level, series, title }: CatalogEntry, createdAt: number): string {
  if (source === 'user') return `1 ${Number.MAX_SAFE_INTEGER - createdAt} ${id}`;
  const seriesIndex = COURSE_SERIES.findIndex((knownSeries) => knownSeries === series);
  return `0 ${level} ${String(seriesIndex).padStart(2, '0')} ${title} ${id}`;
}

export function createQueryFields(entry: CatalogEntry, createdAt: number): CatalogQueryFields {
  return {
    audienceLang: entry.langFrom === entry.langTo ? ANY_AUDIENCE : entry.langFrom,
    searchTokens: createSearchTokens(entry.title),
    sortKey: createSortKey(entry, createdAt),
  };
}

/** Firestore merges one (field, sortKey) index for each condition, so any combination of them is indexed. */
export function buildCatalogConditions(filters: CatalogFilters): CatalogCondition[] {
  const conditions: CatalogCondition[] = [
    { field: 'published', operator: '==', value: true },
    { field: 'searchTokens', operator: 'array-contains', value: selectSearchToken(filters.searchText) },
    { field: 'langTo', operator: '==', value: filters.langTo },
    { field: 'audienceLang', operator: 'in', value: filters.langFrom && [filters.langFrom, ANY_AUDIENCE] },
    { field: 'series', operator: '==', value: filters.series },
    { field: 'level', operator: '==', value: filters.level },
    { field: 'premium', operator: '==', value: filters.premium },
    { field: 'source', operator: '==', value: filters.source },
    { field: 'kids', operator: '==', value: filters.isKidsOnly ? true : null },
  ];
  return conditions.filter(({ value }) => value !== null);
}
