import initSqlJs from 'sql.js';

import type { Sqlite } from '@/services/sqlite';

import { createSqlJsSqlite } from './createSqlJsSqlite';

export const nodeSqlite: Sqlite = createSqlJsSqlite(() => initSqlJs());
