import { getCatalogCollection } from '@/functions/src/catalog/catalogDocuments';
import { withdrawCourse } from '@/functions/src/catalog/withdrawCourse';
import { deleteQueryResults } from '@/functions/src/common/deleteQueryResults';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { getReportCollection } from '@/functions/src/reports/contentReports';

/**
 * Removes every trace of `userId` from the catalog and the reports. With `keepsPublishedCourses`, the courses
 * that are published stay without an author. A call that was interrupted can be repeated.
 */
export async function removeAuthorContent(
  { firestore }: ServerDependencies,
  userId: string,
  { keepsPublishedCourses }: { readonly keepsPublishedCourses: boolean },
): Promise<void> {
  const reports = getReportCollection(firestore);
  const { docs: courses } = await getCatalogCollection(firestore).where('ownerId', '==', userId).get();
  for (const course of courses) {
    if (keepsPublishedCourses && course.data().published) {
      await course.ref.update({ ownerId: null, authorName: '' });
    } else {
      await withdrawCourse(firestore, course.id);
      await deleteQueryResults(reports.where('target.courseId', '==', course.id));
      await course.ref.delete();
    }
  }
  await deleteQueryResults(reports.where('reporterId', '==', userId));
}
