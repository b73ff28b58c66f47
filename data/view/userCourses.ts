import type { UserSnapshot } from '@/data/userDatabase';
import type { UserCourse } from '@/domain/course';
import type { Change } from '@/domain/sync/changes';

import type { UserView } from './UserView';

/** Returns undefined unless `courseId` is an existing own course or an active enrollment. */
function findUserCourse(view: UserView, userId: string, courseId: string): UserCourse | undefined {
  const course = view.courses.get(courseId);
  if (course?.isDeleted === false) {
    const { id, title, description, langFrom, langTo, isReversed, createdAt } = course;
    const { cardCount, sizeBytes } = view.getCourseView(id);
    return {
      kind: 'own',
      id,
      title,
      description,
      langFrom,
      langTo,
      level: null,
      series: null,
      cardKind: 'text',
      premium: false,
      ownerId: userId,
      version: 0,
      cardCount,
      isReversed,
      startedAt: createdAt,
      storedVersion: null,
      storedCardCount: cardCount,
      storedSizeBytes: sizeBytes,
    };
  }

  const enrollment = view.enrollments.get(courseId);
  if (!enrollment?.isActive) return undefined;
  return {
    kind: 'catalog',
    ...enrollment.course,
    description: '',
    isReversed: enrollment.isReversed,
    startedAt: enrollment.startedAt,
    storedVersion: view.checkpoint.storedCourses.get(courseId)?.version ?? null,
    storedCardCount: view.getCourseView(courseId).cardCount,
    storedSizeBytes: view.getCourseView(courseId).sizeBytes,
  };
}

function compareCourses(first: UserCourse, second: UserCourse): number {
  return first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1);
}

function findUserCourses(view: UserView, userId: string, courseIds: ReadonlySet<string>): UserCourse[] {
  return [...courseIds].flatMap((courseId) => findUserCourse(view, userId, courseId) ?? []);
}

export function listUserCourses(view: UserView, userId: string): UserCourse[] {
  const courseIds = new Set([...view.courses.keys(), ...view.enrollments.keys()]);
  return findUserCourses(view, userId, courseIds).sort(compareCourses);
}

/** Equals `listUserCourses` if `courses` did before `changes` were applied, but visits only the changed courses. */
export function updateUserCourses(
  view: UserView,
  { userId, courses }: UserSnapshot,
  changes: readonly Change[],
): readonly UserCourse[] {
  const changedCourseIds = new Set<string>();
  for (const change of changes) {
    if (change.type === 'updateEnrollment') changedCourseIds.add(change.enrollment.courseId);
    else if ('courseId' in change) changedCourseIds.add(change.courseId);
  }
  if (changedCourseIds.size === 0) return courses;
  return courses
    .filter((course) => !changedCourseIds.has(course.id))
    .concat(findUserCourses(view, userId, changedCourseIds))
    .sort(compareCourses);
}
