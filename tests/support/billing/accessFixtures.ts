import { randomUUID } from 'node:crypto';

import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { DAY_MS } from '@/domain/localDate';
import { importTestCourse } from '@/tests/support/catalog';
import { server } from '@/tests/support/server';

/** Takes the options of importTestCourse. */
export function importCourseOnSale(options = {}) {
  return importTestCourse({ premium: true, productId: `course_${randomUUID().slice(0, 8)}`, ...options });
}

/** Replaces the user's intro with a catalog-wide entitlement. */
export function replaceIntro(userId, fields) {
  const entitlement = { id: 'intro', userId, kind: 'intro', courseId: null, startsAt: 0, state: 'active' };
  return server.firestore.doc(`users/${userId}/entitlements/intro`).set({ ...entitlement, ...fields });
}

/** Returns a `prepare` option: the user started `course` during an intro that ended yesterday. */
export function prepareFreeUser(course) {
  return async ({ database, userId }) => {
    await database.enrollInCourse(toCourseMetadata(course));
    await replaceIntro(userId, { endsAt: Date.now() - DAY_MS });
  };
}
