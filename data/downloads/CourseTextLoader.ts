import type { UserCourse } from '@/domain/course';

import { loadCourseText } from './courseText';
import {
  type DownloadContext,
  findEnrolledCourse,
  isCourseLocked,
  listEnrolledCourses,
} from './downloadContext';
import { getDownloadErrorCode } from './downloadError';
import type { DownloadManager } from './DownloadManager';

/** Keeps the text of every enrolled course on the device, downloaded or not. */
export class CourseTextLoader {
  private readonly context: DownloadContext;
  private readonly downloadManager: DownloadManager;
  private readonly onChange: (loadingCourseIds: ReadonlySet<string>) => void;
  private readonly queuedCourseIds = new Set<string>();
  private readonly failedCourseIds = new Set<string>();

  constructor(
    context: DownloadContext,
    downloadManager: DownloadManager,
    onChange: CourseTextLoader['onChange'],
  ) {
    this.context = context;
    this.downloadManager = downloadManager;
    this.onChange = onChange;
  }

  /** Starts a load for each course that needs one, except those whose last load failed. */
  startLoads(): void {
    for (const course of listEnrolledCourses(this.context)) {
      const isHandled = this.queuedCourseIds.has(course.id) || this.failedCourseIds.has(course.id);
      if (!isHandled && this.needsText(course)) void this.runLoad(course.id);
    }
    this.publishLoadingIds();
  }

  /** Lets the next `startLoads` try `courseId` again. */
  clearFailure(courseId: string): void {
    this.failedCourseIds.delete(courseId);
  }

  private needsText(course: UserCourse): boolean {
    if (isCourseLocked(this.context, course)) return false;
    if (course.storedVersion === null) return true;
    if (course.storedVersion === course.version) return course.storedCardCount < course.cardCount;
    // The text of a downloaded version matches its files, so only the user's update replaces it.
    return course.storedVersion !== this.downloadManager.getDownload(course.id).downloadedVersion;
  }

  private async runLoad(courseId: string): Promise<void> {
    this.queuedCourseIds.add(courseId);
    try {
      await this.downloadManager.restoration;
      await this.context.taskQueue.enqueueTask(courseId, async (signal) => {
        const course = findEnrolledCourse(this.context, courseId);
        if (course && this.needsText(course)) await loadCourseText(this.context, course, signal);
      });
    } catch (error) {
      if (getDownloadErrorCode(error) !== 'interrupted') this.failedCourseIds.add(courseId);
    }
    this.queuedCourseIds.delete(courseId);
    this.publishLoadingIds();
  }

  private publishLoadingIds(): void {
    const loadingCourses = listEnrolledCourses(this.context).filter(
      (course) => this.queuedCourseIds.has(course.id) && this.needsText(course),
    );
    this.onChange(new Set(loadingCourses.map((course) => course.id)));
  }
}
