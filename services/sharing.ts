export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: 'text/csv' | 'application/json';
  /** Produces the content in chunks, so that a large file is never held in memory as one string. */
  writeContent(appendText: (text: string) => void): Promise<void>;
}

export interface Sharing {
  /** Writes `file` as UTF-8 to a temporary location and opens the system's share sheet for it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary file that the last `shareFile` call left on the device. */
  deleteSharedFiles(): Promise<void>;
}
