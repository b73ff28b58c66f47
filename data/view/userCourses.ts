import type { UserCourse } from '@/domain/course';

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

export function listUserCourses(view: UserView, userId: string): UserCourse[] {
  return [...new Set([...view.courses.keys(), ...view.enrollments.keys()])]
    .flatMap((courseId) => findUserCourse(view, userId, courseId) ?? [])
    .sort((first, second) => first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1));
}
