import type { UserDatabase } from '@/data/userDatabase';
import type { Change, ChangeOfType } from '@/domain/sync/changes';
import type { OwnCourse } from '@/domain/sync/documents';
import { createFieldPatch } from '@/domain/sync/fieldPatch';

import { listEnrollmentChanges } from './enrollmentOperations';
import { type OperationContext, requireOwnCourse } from './operationContext';

type CourseOperations = Pick<
  UserDatabase,
  'createCourse' | 'updateCourse' | 'deleteCourse' | 'setCourseReversed'
>;

function listCourseChanges(
  course: OwnCourse,
  fields: ChangeOfType<'updateCourse'>['fields'],
  now: number,
): Change[] {
  const patch = createFieldPatch(course, fields, now);
  return patch ? [{ type: 'updateCourse', courseId: course.id, ...patch }] : [];
}

export function createCourseOperations({ state, commitChanges }: OperationContext): CourseOperations {
  const { clock } = state;

  return {
    createCourse: (fields) =>
      state.runExclusive(async () => {
        const courseId = state.createId();
        await commitChanges([{ type: 'createCourse', courseId, fields, createdAt: clock.getTime() }]);
        return courseId;
      }),

    updateCourse: (courseId, changes) =>
      state.runExclusive((view) =>
        commitChanges(listCourseChanges(requireOwnCourse(view, courseId), changes, clock.getTime())),
      ),

    deleteCourse: (courseId) =>
      state.runExclusive(async (view) => {
        if (view.courses.get(courseId)?.isDeleted) return;
        requireOwnCourse(view, courseId);
        await commitChanges([{ type: 'deleteCourse', courseId }]);
      }),

    setCourseReversed: (courseId, isReversed) =>
      state.runExclusive((view) => {
        const enrollment = view.enrollments.get(courseId);
        return commitChanges(
          enrollment
            ? listEnrollmentChanges(enrollment, { isReversed }, clock.getTime())
            : listCourseChanges(requireOwnCourse(view, courseId), { isReversed }, clock.getTime()),
        );
      }),
  };
}
