import { useCallback } from 'react';

import { useUserStores } from '@/contexts/StoresContext';
import type { UserDatabase } from '@/data/userDatabase';

import { type AsyncResult, useAsyncResult } from './useAsyncResult';
import { useUserData } from './useUserData';

/** Runs `query`, which must be memoized, and runs it again when the user's data changes. */
export function useDatabaseQuery<Data>(query: (database: UserDatabase) => Promise<Data>): AsyncResult<Data> {
  const { database } = useUserStores();
  const revision = useUserData((state) => state.revision);
  const runQuery = useCallback(() => query(database), [database, query]);
  return useAsyncResult(runQuery, revision);
}
