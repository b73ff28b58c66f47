/** In the order in which the catalog lists the courses of one level. */
export const COURSE_SERIES = [
  'comprehensive',
  'intensive',
  'examples',
  'picture',
  'phrasebook',
  'abroad',
  'film',
  'business',
  'grammar',
  'kids',
] as const;

export type CourseSeries = (typeof COURSE_SERIES)[number];

export function isCourseSeries(series: string | null): series is CourseSeries {
  return COURSE_SERIES.some((knownSeries) => knownSeries === series);
}

export function isKidsCourse(course: { readonly series: string | null; readonly cardKind: string }): boolean {
  return course.series === 'kids' || course.cardKind === 'kids';
}
