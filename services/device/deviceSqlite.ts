import { File, FileMode } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sqlite } from '@/services/sqlite';

import { createEmptyCacheDirectory } from './createEmptyCacheDirectory';

/** Supports one temporary database at a time: creating one deletes the file of the previous one. */
export const deviceSqlite: Sqlite = {
  async createTemporaryDatabase() {
    const directory = createEmptyCacheDirectory('temporary-database');
    const file = new File(directory, 'database.sqlite');
    file.create();
    let connection: SQLiteDatabase | undefined;

    async function getConnection(): Promise<SQLiteDatabase> {
      connection ??= await openDatabaseAsync(file.name, { useNewConnection: true }, directory.uri);
      return connection;
    }

    return {
      appendBytes(bytes) {
        const handle = file.open(FileMode.Append);
        try {
          handle.writeBytes(bytes);
        } finally {
          handle.close();
        }
      },
      executeSql: async (sql) => (await getConnection()).execAsync(sql),
      selectRows: async (sql, parameters = []) => (await getConnection()).getAllAsync(sql, [...parameters]),
      async dispose() {
        await connection?.closeAsync();
        if (directory.exists) directory.delete();
      },
    };
  },
};
