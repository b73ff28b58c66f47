import type { UserCourse } from '@/domain/course';
import { searchCourses } from '@/domain/courseList';

const COURSE_SECTIONS = ['enrolled', 'own', 'downloaded'] as const;

export type CourseSection = (typeof COURSE_SECTIONS)[number];

export type CourseListItem = { readonly key: string; readonly section: CourseSection } & (
  | { readonly type: 'header'; readonly courseCount: number; readonly isExpanded: boolean }
  | { readonly type: 'course'; readonly course: UserCourse }
  | { readonly type: 'empty' }
);

interface CourseListOptions {
  /** Oldest first. */
  readonly courses: readonly UserCourse[];
  readonly downloadedCourseIds: ReadonlySet<string>;
  readonly collapsedSections: readonly CourseSection[];
  readonly query: string;
}

/** Flattens the sections, newest course first. A search shows every match and no section without one. */
export function buildCourseListItems({
  courses,
  downloadedCourseIds,
  collapsedSections,
  query,
}: CourseListOptions): CourseListItem[] {
  const isSearching = query.trim() !== '';
  const matches = (isSearching ? searchCourses(courses, query) : [...courses]).reverse();
  const coursesBySection: Record<CourseSection, UserCourse[]> = {
    enrolled: matches.filter((course) => course.kind === 'catalog'),
    own: matches.filter((course) => course.kind === 'own'),
    downloaded: matches.filter((course) => downloadedCourseIds.has(course.id)),
  };

  return COURSE_SECTIONS.flatMap((section): CourseListItem[] => {
    const courseCount = coursesBySection[section].length;
    const isExpanded = isSearching || !collapsedSections.includes(section);
    const header: CourseListItem = { type: 'header', key: section, section, courseCount, isExpanded };
    if (courseCount === 0)
      return isSearching ? [] : [header, { type: 'empty', key: `${section}/empty`, section }];
    if (!isExpanded) return [header];
    return [
      header,
      ...coursesBySection[section].map((course): CourseListItem => ({
        type: 'course',
        key: `${section}:${course.id}`,
        section,
        course,
      })),
    ];
  });
}
