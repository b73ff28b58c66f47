import { z } from 'zod';

import { getUserDirectory } from '@/data/userStorage';
import { listMediaIds } from '@/domain/catalog/media';
import type { DirectoryEntry } from '@/services/fileStorage';

import { type DownloadContext, findEnrolledCourse } from './downloadContext';

// The record is a file beside the media, so that a restored backup never has one without the other.
const RECORD_FILE_NAME = 'record.json';
const MEDIA_DIRECTORY_NAME = 'media';

const downloadRecordSchema = z.object({
  /** The last version whose files were all stored. */
  downloadedVersion: z.int().nullable(),
  /** Null from the start of a download or an update until its end. */
  sizeBytes: z.int().nullable(),
});

export type DownloadRecord = Readonly<z.infer<typeof downloadRecordSchema>>;

function getDownloadsDirectory({ userId }: DownloadContext): string {
  return `${getUserDirectory(userId)}/downloads`;
}

function getCoursePath(context: DownloadContext, courseId: string, ...segments: string[]): string {
  return [getDownloadsDirectory(context), courseId, ...segments].join('/');
}

export function getMediaPath(context: DownloadContext, courseId: string, mediaId: string): string {
  return getCoursePath(context, courseId, MEDIA_DIRECTORY_NAME, mediaId);
}

export function sumFileSizes(files: readonly DirectoryEntry[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

export async function listDownloadedCourseIds(context: DownloadContext): Promise<string[]> {
  const entries = await context.fileStorage.listDirectory(getDownloadsDirectory(context));
  return entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
}

export function listMediaFiles(
  context: DownloadContext,
  courseId: string,
): Promise<readonly DirectoryEntry[]> {
  return context.fileStorage.listDirectory(getCoursePath(context, courseId, MEDIA_DIRECTORY_NAME));
}

/** A missing or invalid record reads as an unfinished download, which a retry completes from its files. */
export async function readDownloadRecord(
  context: DownloadContext,
  courseId: string,
): Promise<DownloadRecord> {
  try {
    const json = await context.fileStorage.readText(getCoursePath(context, courseId, RECORD_FILE_NAME));
    return downloadRecordSchema.parse(JSON.parse(json ?? 'null'));
  } catch (error) {
    console.warn(`Could not read the download record of course ${courseId}`, error);
    return { downloadedVersion: null, sizeBytes: null };
  }
}

export function writeDownloadRecord(
  context: DownloadContext,
  courseId: string,
  record: DownloadRecord,
): Promise<void> {
  return context.fileStorage.writeFile(
    getCoursePath(context, courseId, RECORD_FILE_NAME),
    JSON.stringify(record),
  );
}

/** Deletes the record first, so that a deletion that is interrupted never reads as a complete download. */
export async function deleteDownloadFiles(context: DownloadContext, courseId: string): Promise<void> {
  await context.fileStorage.deleteFile(getCoursePath(context, courseId, RECORD_FILE_NAME));
  await context.fileStorage.deleteDirectory(getCoursePath(context, courseId));
}

/**
 * Records the stored cards as downloaded and deletes the files that none of them uses.
 * Resolves to the size of the cards' text and media.
 */
export async function finalizeDownload(
  context: DownloadContext,
  courseId: string,
  downloadedVersion: number,
): Promise<number> {
  const cards = await context.database.listCardsWithoutItems(courseId);
  const usedMediaIds = new Set(cards.flatMap(listMediaIds));
  let sizeBytes = findEnrolledCourse(context, courseId)?.storedSizeBytes ?? 0;
  for (const file of await listMediaFiles(context, courseId)) {
    if (usedMediaIds.has(file.name)) sizeBytes += file.sizeBytes;
    else await context.fileStorage.deleteFile(getMediaPath(context, courseId, file.name));
  }
  await writeDownloadRecord(context, courseId, { downloadedVersion, sizeBytes });
  return sizeBytes;
}
