import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsSqlite } from '@/dev/fakes/createSqlJsSqlite';
import type { Sqlite } from '@/services/sqlite';

export const browserSqlite: Sqlite = createSqlJsSqlite(() =>
  initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri }),
);
