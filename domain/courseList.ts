import type { UserCourse } from './course';
import { createTextMatcher } from './createTextMatcher';
import { foldText } from './foldText';

/** A shorter list of courses has no search field. */
export const MIN_SEARCHABLE_COURSE_COUNT = 8;

/** Returns the courses whose title contains every word of `query`, ignoring case and accents. */
export function searchCourses(courses: readonly UserCourse[], query: string): UserCourse[] {
  const isMatch = createTextMatcher(query);
  return courses.filter((course) => isMatch(foldText(course.title)));
}

/** Returns the own courses: those that teach `preferredLanguage` first, and then the newest first. */
export function rankOwnCourses(courses: readonly UserCourse[], preferredLanguage: string): UserCourse[] {
  return courses
    .filter((course) => course.kind === 'own')
    .sort(
      (first, second) =>
        Number(second.langTo === preferredLanguage) - Number(first.langTo === preferredLanguage) ||
        second.startedAt - first.startedAt,
    );
}
