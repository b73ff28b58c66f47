/** A temporary database file. All bytes are appended before the first statement runs. */
export interface TemporaryDatabase {
  appendBytes(bytes: Uint8Array): void;
  executeSql(sql: string): Promise<void>;
  /** Resolves to one object per row, keyed by column name. A blob is a Uint8Array. */
  selectRows(sql: string, parameters?: readonly (string | number)[]): Promise<unknown[]>;
  /** Closes the connection and deletes the file. */
  dispose(): Promise<void>;
}

export interface Sqlite {
  createTemporaryDatabase(): Promise<TemporaryDatabase>;
}
