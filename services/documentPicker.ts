export interface RandomAccessSource {
  readonly sizeBytes: number;
  /** Resolves to fewer than `length` bytes only at the end of the source. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface DocumentContent extends RandomAccessSource {
  /** Decodes the whole document as UTF-8. Invalid bytes reject on iOS, and become U+FFFD elsewhere. */
  readText(): Promise<string>;
}

export interface PickedDocument extends DocumentContent {
  readonly fileName: string;
  /** Releases the file handle and any temporary copy. The user's file is not changed. */
  close(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
