import type { UserDatabase } from '@/data/userDatabase';
import { createAccessContext, hasCourseAccess } from '@/domain/access';
import type { UserCourse } from '@/domain/course';
import type { Backend } from '@/services/backend';
import type { Clock } from '@/services/clock';
import type { FileStorage } from '@/services/fileStorage';

import { CoursePageClient } from './CoursePageClient';
import { CourseTaskQueue } from './CourseTaskQueue';

/** What the operations on one account's catalog courses share. */
export interface DownloadContext {
  readonly userId: string;
  readonly database: UserDatabase;
  readonly clock: Clock;
  readonly fileStorage: FileStorage;
  readonly pageClient: CoursePageClient;
  readonly taskQueue: CourseTaskQueue;
}

export function createDownloadContext(
  services: { readonly backend: Backend; readonly clock: Clock; readonly fileStorage: FileStorage },
  database: UserDatabase,
  disposeSignal: AbortSignal,
): DownloadContext {
  return {
    userId: database.getSnapshot().userId,
    database,
    clock: services.clock,
    fileStorage: services.fileStorage,
    pageClient: new CoursePageClient(services),
    taskQueue: new CourseTaskQueue(disposeSignal),
  };
}

export function listEnrolledCourses({ database }: DownloadContext): UserCourse[] {
  return database.getSnapshot().courses.filter((course) => course.kind === 'catalog');
}

export function findEnrolledCourse(context: DownloadContext, courseId: string): UserCourse | undefined {
  return listEnrolledCourses(context).find((course) => course.id === courseId);
}

export function isCourseLocked({ database, clock }: DownloadContext, course: UserCourse): boolean {
  return !hasCourseAccess(course, createAccessContext(database.getSnapshot(), clock.getTime()));
}
