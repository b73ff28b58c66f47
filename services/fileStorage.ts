export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
  /** 0 for a directory. */
  readonly sizeBytes: number;
}

/**
 * Files under the document directory. Paths are relative and separated by "/", because the iOS container
 * path changes on update. Writes create missing parent directories and never leave a partial file.
 */
export interface FileStorage {
  /** Resolves to null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Resolves to the size in bytes. Rejects on a status other than 2xx. */
  downloadFile(url: string, path: string, signal?: AbortSignal): Promise<number>;
  /** Resolves to an empty list if the directory does not exist. */
  listDirectory(path: string): Promise<readonly DirectoryEntry[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Resolves to a URI for players, images and sharing, or to null if the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  getFreeBytes(): Promise<number>;
}
