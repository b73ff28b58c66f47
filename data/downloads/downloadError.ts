import { getStorageErrorCode, UserDatabaseError } from '@/data/userDatabaseError';
import { BackendError } from '@/services/backend';

export type DownloadErrorCode =
  | 'network'
  | 'storage_full'
  | 'storage_failed'
  | 'locked'
  /** The course is no longer published. */
  | 'withdrawn'
  /** The task was aborted, or the app ended during it. */
  | 'interrupted';

export class DownloadError extends Error {
  readonly code: DownloadErrorCode;

  constructor(code: DownloadErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DownloadError';
    this.code = code;
  }
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new DownloadError('interrupted', 'The task was aborted');
}

/** Classifies a failure to fetch or store a course's cards or media. */
export function getDownloadErrorCode(error: unknown): DownloadErrorCode {
  if (error instanceof DownloadError) return error.code;
  if (error instanceof UserDatabaseError && error.code === 'storage_full') return error.code;
  if (!(error instanceof BackendError)) return getStorageErrorCode(error);
  if (error.code === 'permission-denied') return 'locked';
  return error.code === 'not-found' ? 'withdrawn' : 'network';
}
