import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import { getPageIndex, MAX_PAGES_PER_REQUEST } from '@/domain/catalog/courseCards';
import type { CourseMetadata, UserCourse } from '@/domain/course';

import type { CoursePages } from './CoursePageClient';
import { type DownloadContext, findEnrolledCourse } from './downloadContext';
import { awaitUnlessAborted } from './downloadError';

/** Makes `pages`, which must hold a whole version, the device's copy of the course in one step. */
export async function installCards(context: DownloadContext, pages: CoursePages): Promise<void> {
  const course = findEnrolledCourse(context, pages.courseId);
  if (course && (course.storedVersion !== pages.version || course.storedCardCount !== pages.cardCount)) {
    await context.database.replaceCatalogCards(pages);
  }
  await context.database.updateEnrollment(pages.courseId, pages);
}

/** Enrolls once the first page has arrived, so that a failure leaves no course without cards. */
export async function enrollWithFirstPage(
  context: DownloadContext,
  course: CourseMetadata,
  signal: AbortSignal,
): Promise<void> {
  const { database, pageClient } = context;
  const firstPage = await awaitUnlessAborted(() => pageClient.fetchPages(course.id, 0, 1), signal);
  await database.enrollInCourse(toCourseMetadata({ ...course, ...firstPage }));
  if (findEnrolledCourse(context, course.id)?.storedVersion === null) {
    await database.appendCatalogCards(firstPage);
  }
}

/** Stores each response as it arrives. Resolves to false if the server has another version than the device. */
async function appendMissingPages(
  context: DownloadContext,
  course: UserCourse,
  signal: AbortSignal,
): Promise<boolean> {
  let { storedVersion } = course;
  let pageIndex = getPageIndex(course.storedCardCount);
  let pages: CoursePages;
  do {
    const pageLimit = pageIndex === 0 ? 1 : MAX_PAGES_PER_REQUEST;
    pages = await awaitUnlessAborted(
      () => context.pageClient.fetchPages(course.id, pageIndex, pageLimit),
      signal,
    );
    storedVersion ??= pages.version;
    if (pages.version !== storedVersion) return false;
    await context.database.appendCatalogCards(pages);
    pageIndex += pageLimit;
  } while (pageIndex < pages.pageCount);

  await context.database.updateEnrollment(course.id, pages);
  return true;
}

/** Brings the device's text of `course` to the server's current version. */
export async function loadCourseText(
  context: DownloadContext,
  course: UserCourse,
  signal: AbortSignal,
): Promise<void> {
  const canAppend = course.storedVersion === null || course.storedVersion === course.version;
  if (canAppend && (await appendMissingPages(context, course, signal))) return;
  await installCards(context, await context.pageClient.fetchAllPages(course.id, signal));
}
