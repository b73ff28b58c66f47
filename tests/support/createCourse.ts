import { COURSE_FIELDS } from './syncFixtures';

/** Creates an own course from `[front, back, otherFields?]` rows and resolves to its id. */
export async function createCourse(database, rows, fields = {}) {
  const courseId = await database.createCourse({ ...COURSE_FIELDS, ...fields });
  await database.importCards(
    courseId,
    rows.map(([front, back, otherFields]) => ({ sourceKey: front, front, back, ...otherFields })),
  );
  return courseId;
}
