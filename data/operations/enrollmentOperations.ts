import { removeCatalogCards, storeCatalogCards } from '@/data/checkpoint/storeCatalogCards';
import type { CatalogCards, UserDatabase } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import { courseMetadataSchema } from '@/domain/course';
import type { Change, ChangeOfType } from '@/domain/sync/changes';
import type { Enrollment } from '@/domain/sync/documents';
import { createFieldPatch } from '@/domain/sync/fieldPatch';

import { type OperationContext, parseInput } from './operationContext';

type EnrollmentOperations = Pick<
  UserDatabase,
  'enrollInCourse' | 'updateEnrollment' | 'leaveCourse' | 'appendCatalogCards' | 'replaceCatalogCards'
>;

const courseVersionSchema = courseMetadataSchema.pick({ id: true, version: true });

export function listEnrollmentChanges(
  enrollment: Enrollment,
  fields: ChangeOfType<'updateEnrollment'>['fields'],
  now: number,
): Change[] {
  const patch = createFieldPatch(enrollment, fields, now);
  return patch ? [{ type: 'updateEnrollment', enrollment, ...patch }] : [];
}

export function createEnrollmentOperations({ state, commitChanges }: OperationContext): EnrollmentOperations {
  const { clock } = state;

  function validateCatalogCards({ courseId, version }: CatalogCards): void {
    parseInput(courseVersionSchema, { id: courseId, version });
    if (state.view.courses.has(courseId)) {
      throw new UserDatabaseError(
        'invalid_input',
        `Expected a catalog course, received own course ${courseId}`,
      );
    }
  }

  return {
    enrollInCourse: (metadata) =>
      state.runExclusive((view) => {
        const now = clock.getTime();
        const fields = { course: parseInput(courseMetadataSchema, metadata), isActive: true };
        const existingEnrollment = view.enrollments.get(metadata.id);
        if (existingEnrollment) return commitChanges(listEnrollmentChanges(existingEnrollment, fields, now));

        const enrollment = {
          ...fields,
          courseId: metadata.id,
          startedAt: now,
          isReversed: false,
          fieldStamps: {},
        };
        return commitChanges([{ type: 'updateEnrollment', enrollment, fields, stamp: now }]);
      }),

    updateEnrollment: (courseId, changes) =>
      state.runExclusive(async (view) => {
        const enrollment = view.enrollments.get(courseId);
        if (!enrollment?.isActive) return;
        const course = parseInput(courseMetadataSchema, { ...enrollment.course, ...changes });
        await commitChanges(listEnrollmentChanges(enrollment, { course }, clock.getTime()));
      }),

    async leaveCourse(courseId) {
      await state.runExclusive((view) => {
        const enrollment = view.enrollments.get(courseId);
        if (!enrollment)
          throw new UserDatabaseError('not_found', `No enrollment has the course id ${courseId}`);
        return commitChanges(listEnrollmentChanges(enrollment, { isActive: false }, clock.getTime()));
      });
      // The user has left either way, so a failure here only leaves unused files.
      await state
        .updateCheckpoint((checkpoint) => removeCatalogCards(state, checkpoint, courseId))
        .catch((error: unknown) => console.warn(`Could not remove the cards of course ${courseId}`, error));
    },

    appendCatalogCards: (page) =>
      state.updateCheckpoint((checkpoint) => {
        validateCatalogCards(page);
        return storeCatalogCards(state, checkpoint, page);
      }),

    replaceCatalogCards: (content) =>
      state.updateCheckpoint((checkpoint) => {
        validateCatalogCards(content);
        return storeCatalogCards(state, removeCatalogCards(state, checkpoint, content.courseId), content);
      }),
  };
}
