import type { Database, SqlJsStatic } from 'sql.js';

import type { Sqlite } from '@/services/sqlite';

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** SQLite compiled by Emscripten, for Node and the browser preview. */
export function createSqlJsSqlite(loadSqlJs: () => Promise<SqlJsStatic>): Sqlite {
  return {
    async createTemporaryDatabase() {
      const sqlJs = await loadSqlJs();
      const chunks: Uint8Array[] = [];
      let connection: Database | undefined;

      async function getConnection(): Promise<Database> {
        connection ??= new sqlJs.Database(concatenateChunks(chunks.splice(0)));
        return connection;
      }

      return {
        appendBytes(bytes) {
          chunks.push(bytes.slice());
        },
        async executeSql(sql) {
          (await getConnection()).run(sql);
        },
        async selectRows(sql, parameters = []) {
          const statement = (await getConnection()).prepare(sql, [...parameters]);
          const rows: unknown[] = [];
          while (statement.step()) rows.push(statement.getAsObject());
          statement.free();
          return rows;
        },
        dispose: async () => connection?.close(),
      };
    },
  };
}
