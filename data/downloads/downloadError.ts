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

function createAbortError(): DownloadError {
  return new DownloadError('interrupted', 'The task was aborted');
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createAbortError();
}

/** Rejects as soon as `signal` aborts. It is for requests that cannot be aborted and have no effect to undo. */
export function awaitUnlessAborted<Result>(
  request: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    assertNotAborted(signal);
    const handleAbort = (): void => reject(createAbortError());
    signal.addEventListener('abort', handleAbort);
    void request()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Classifies a failure to fetch or store a course's cards or media. */
export function getDownloadErrorCode(error: unknown): DownloadErrorCode {
  if (error instanceof DownloadError) return error.code;
  if (error instanceof UserDatabaseError && error.code === 'storage_full') return error.code;
  if (!(error instanceof BackendError)) return getStorageErrorCode(error);
  if (error.code === 'permission-denied') return 'locked';
  return error.code === 'not-found' ? 'withdrawn' : 'network';
}
