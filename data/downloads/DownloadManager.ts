import { toCourseMetadata } from '@/domain/catalog/catalogEntry';
import type { CourseMetadata } from '@/domain/course';

import { installCards } from './courseText';
import { type DownloadContext, findEnrolledCourse } from './downloadContext';
import { assertNotAborted, type DownloadErrorCode, getDownloadErrorCode } from './downloadError';
import {
  deleteDownloadFiles,
  finalizeDownload,
  listDownloadedCourseIds,
  listMediaFiles,
  readDownloadRecord,
  sumFileSizes,
  writeDownloadRecord,
} from './downloadFiles';
import { downloadMedia, type DownloadProgress } from './downloadMedia';

export type DownloadState = 'none' | 'downloading' | 'ready' | 'failed';

export interface Download extends DownloadProgress {
  readonly state: DownloadState;
  /** The version that works offline. It stays usable while an update runs and after one fails. */
  readonly downloadedVersion: number | null;
  /** Null unless `state` is `failed`. */
  readonly errorCode: DownloadErrorCode | null;
}

export const NO_DOWNLOAD: Download = {
  state: 'none',
  downloadedVersion: null,
  errorCode: null,
  progress: 0,
  sizeBytes: 0,
};

/** Smaller changes of progress are not reported, so that thousands of files cause at most 100 renders. */
const PROGRESS_STEP = 0.01;

/** Owns the download state of each course. */
export class DownloadManager {
  /** Resolves once the stored downloads have been read. It never rejects. */
  readonly restoration: Promise<void>;

  private readonly context: DownloadContext;
  private readonly onChange: (downloads: ReadonlyMap<string, Download>) => void;
  private readonly downloads = new Map<string, Download>();

  constructor(context: DownloadContext, onChange: DownloadManager['onChange']) {
    this.context = context;
    this.onChange = onChange;
    this.restoration = this.restoreDownloads().catch((error: unknown) =>
      console.warn('Could not list the stored downloads', error),
    );
  }

  getDownload(courseId: string): Download {
    return this.downloads.get(courseId) ?? NO_DOWNLOAD;
  }

  /** Enrolls in `course` and downloads, retries or updates it. A failure becomes the state `failed`. */
  async downloadCourse(course: CourseMetadata): Promise<void> {
    await this.restoration;
    if (this.getDownload(course.id).state === 'downloading') return;

    this.updateDownload(course.id, { state: 'downloading', errorCode: null, progress: 0 });
    await this.context.taskQueue.enqueueTask(course.id, async (signal) => {
      try {
        await this.runDownload(course, signal);
      } catch (error) {
        // The task that aborted this one sets the next state.
        if (!signal.aborted) this.markFailed(course.id, getDownloadErrorCode(error));
      }
    });
  }

  /** Returns to the downloaded version, or to no download if there is none. */
  cancelDownload(courseId: string): Promise<void> {
    return this.preemptDownload(courseId, async () => {
      const { downloadedVersion } = this.getDownload(courseId);
      const storedVersion = findEnrolledCourse(this.context, courseId)?.storedVersion;
      if (downloadedVersion !== null && downloadedVersion === storedVersion) {
        await this.markReady(courseId, downloadedVersion);
      } else {
        await this.removeDownload(courseId);
      }
    });
  }

  /** Deletes the media. The enrollment, its text and its progress stay. */
  deleteDownload(courseId: string): Promise<void> {
    return this.preemptDownload(courseId, () => this.removeDownload(courseId));
  }

  leaveCourse(courseId: string): Promise<void> {
    return this.preemptDownload(courseId, async () => {
      // The files go first, because recording the change needs free space.
      await this.removeDownload(courseId);
      await this.context.database.leaveCourse(courseId);
    });
  }

  /** Deletes the downloads of courses that the user left on another device. Call only after a complete sync. */
  async deleteOrphanedDownloads(): Promise<void> {
    await this.restoration;
    for (const [courseId, { state }] of this.downloads) {
      if (state !== 'downloading' && !findEnrolledCourse(this.context, courseId))
        await this.deleteDownload(courseId);
    }
  }

  private async runDownload(course: CourseMetadata, signal: AbortSignal): Promise<void> {
    const { context } = this;
    const { downloadedVersion } = this.getDownload(course.id);
    assertNotAborted(signal);
    // A deletion that was waiting before this task has reset the state.
    this.updateDownload(course.id, { state: 'downloading' });
    if (!findEnrolledCourse(context, course.id))
      await context.database.enrollInCourse(toCourseMetadata(course));
    await writeDownloadRecord(context, course.id, { downloadedVersion, sizeBytes: null });

    const pages = await context.pageClient.fetchAllPages(course.id, signal);
    // With no downloaded version to protect, the text is stored first, so that study can start at once.
    if (downloadedVersion === null) await installCards(context, pages);
    await downloadMedia(context, pages, signal, (progress) => {
      const progressChange = progress.progress - this.getDownload(course.id).progress;
      if (progressChange >= PROGRESS_STEP) this.updateDownload(course.id, progress);
    });
    await installCards(context, pages);
    await this.markReady(course.id, pages.version);
  }

  private async preemptDownload(courseId: string, task: () => Promise<void>): Promise<void> {
    await this.restoration;
    try {
      await this.context.taskQueue.preemptTasks(courseId, task);
    } catch (error) {
      if (this.getDownload(courseId).state === 'downloading') this.markFailed(courseId, 'interrupted');
      throw error;
    }
  }

  private async restoreDownloads(): Promise<void> {
    for (const courseId of await listDownloadedCourseIds(this.context)) {
      const { downloadedVersion, sizeBytes } = await readDownloadRecord(this.context, courseId);
      const isComplete = sizeBytes !== null;
      this.updateDownload(courseId, {
        state: isComplete ? 'ready' : 'failed',
        errorCode: isComplete ? null : 'interrupted',
        downloadedVersion,
        sizeBytes: sizeBytes ?? sumFileSizes(await listMediaFiles(this.context, courseId)),
      });
    }
  }

  private async markReady(courseId: string, downloadedVersion: number): Promise<void> {
    const sizeBytes = await finalizeDownload(this.context, courseId, downloadedVersion);
    this.updateDownload(courseId, { state: 'ready', errorCode: null, downloadedVersion, sizeBytes });
  }

  private markFailed(courseId: string, errorCode: DownloadErrorCode): void {
    this.updateDownload(courseId, { state: 'failed', errorCode });
  }

  private async removeDownload(courseId: string): Promise<void> {
    await deleteDownloadFiles(this.context, courseId);
    this.downloads.delete(courseId);
    this.onChange(new Map(this.downloads));
  }

  private updateDownload(courseId: string, changes: Partial<Download>): void {
    this.downloads.set(courseId, { ...this.getDownload(courseId), ...changes });
    this.onChange(new Map(this.downloads));
  }
}
