import pLimit from 'p-limit';

import { getStorageErrorCode } from '@/data/userDatabaseError';
import type { Card } from '@/domain/card';
import { listMediaIds } from '@/domain/catalog/media';

import type { CoursePages } from './CoursePageClient';
import type { DownloadContext } from './downloadContext';
import { assertNotAborted, awaitUnlessAborted, DownloadError } from './downloadError';
import { getMediaPath, listMediaFiles, sumFileSizes } from './downloadFiles';

export const MAX_PARALLEL_DOWNLOADS = 8;
/** Stays free after a download, so that grades can still be saved. */
export const RESERVED_FREE_BYTES = 20_000_000;
const MAX_ATTEMPTS_PER_FILE = 3;

export interface DownloadProgress {
  /** The share of the course's files that are stored, from 0 to 1. */
  readonly progress: number;
  readonly sizeBytes: number;
}

/** Resolves to the file's size. */
async function downloadFile(
  context: DownloadContext,
  card: Card,
  mediaId: string,
  signal: AbortSignal,
): Promise<number> {
  const url = await awaitUnlessAborted(() => context.pageClient.getMediaUrl(card, mediaId), signal);
  if (!url) throw new DownloadError('interrupted', `A newer version no longer has mediaId ${mediaId}`);

  for (let attemptCount = 1; ; attemptCount++) {
    assertNotAborted(signal);
    try {
      return await context.fileStorage.downloadFile(
        url,
        getMediaPath(context, card.courseId, mediaId),
        signal,
      );
    } catch (error) {
      if (getStorageErrorCode(error) === 'storage_full') throw error;
      if (attemptCount === MAX_ATTEMPTS_PER_FILE) {
        throw new DownloadError('network', `Could not download mediaId ${mediaId}`, { cause: error });
      }
    }
  }
}

async function assertFreeSpace({ fileStorage }: DownloadContext, downloadBytes: number): Promise<void> {
  const requiredBytes = Math.max(0, downloadBytes) + RESERVED_FREE_BYTES;
  const freeBytes = await fileStorage.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new DownloadError('storage_full', `Expected ${requiredBytes} free bytes, found ${freeBytes}`);
  }
}

/** Stores the files of `pages` that the device lacks. It settles only when no transfer is in progress. */
export async function downloadMedia(
  context: DownloadContext,
  pages: CoursePages,
  signal: AbortSignal,
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  const cardsByMediaId = new Map(
    pages.cards.flatMap((card) => listMediaIds(card).map((mediaId) => [mediaId, card] as const)),
  );
  const storedFiles = (await listMediaFiles(context, pages.courseId)).filter(({ name }) =>
    cardsByMediaId.has(name),
  );
  const storedMediaIds = new Set(storedFiles.map(({ name }) => name));
  let sizeBytes = sumFileSizes(storedFiles);
  await assertFreeSpace(context, pages.sizeBytes - sizeBytes);

  const errors: unknown[] = [];
  async function storeFile(mediaId: string, card: Card): Promise<void> {
    if (storedMediaIds.has(mediaId) || errors.length > 0) return;
    try {
      const fileSizeBytes = await downloadFile(context, card, mediaId, signal);
      sizeBytes += fileSizeBytes;
      storedMediaIds.add(mediaId);
      onProgress({ progress: storedMediaIds.size / cardsByMediaId.size, sizeBytes });
    } catch (error) {
      errors.push(error);
    }
  }

  const limitConcurrency = pLimit(MAX_PARALLEL_DOWNLOADS);
  await Promise.all([...cardsByMediaId].map(([mediaId, card]) => limitConcurrency(storeFile, mediaId, card)));
  if (errors.length > 0) throw errors[0];
  assertNotAborted(signal);
}
