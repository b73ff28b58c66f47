export type StorageErrorCode = 'storage_full' | 'storage_failed' | 'corrupt_data';

export type UserDatabaseErrorCode =
  | StorageErrorCode
  | 'invalid_input'
  /** The course or card does not exist, for instance because another device deleted it. */
  | 'not_found'
  | 'course_locked'
  | 'card_limit_exceeded'
  | 'disposed';

export class UserDatabaseError extends Error {
  readonly code: UserDatabaseErrorCode;

  constructor(code: UserDatabaseErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserDatabaseError';
    this.code = code;
  }
}

// The native modules report a full disk only in the message: SQLite's, POSIX's, or Cocoa's (error 640).
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|No space left|out of space|enough space|Code=640/i;

/** Classifies a rejection of KeyValueStorage or FileStorage. */
export function getStorageErrorCode(error: unknown): 'storage_full' | 'storage_failed' {
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'storage_failed';
}

export function isCorruptDataError(error: unknown): boolean {
  return error instanceof UserDatabaseError && error.code === 'corrupt_data';
}
