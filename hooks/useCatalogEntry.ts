import { useCallback } from 'react';

import type { CatalogEntry } from '@/domain/catalog/catalogEntry';

import { useAsyncResult } from './useAsyncResult';
import { useDownloadsState } from './useDownloadsState';
import { useIsOnline } from './useIsOnline';

export interface CatalogEntryResult {
  /** Undefined while unknown, and null for a course that is not published. */
  readonly entry: CatalogEntry | null | undefined;
  readonly hasLoadFailed: boolean;
  reloadEntry(): void;
}

/** Returns the last known entry at once, and reads the current one whenever the device is online. */
export function useCatalogEntry(courseId: string): CatalogEntryResult {
  const isOnline = useIsOnline();
  const entry = useDownloadsState((state) => state.entries.get(courseId));
  const refreshEntry = useDownloadsState((state) => state.refreshEntry);
  const { status, reload } = useAsyncResult(
    useCallback(async () => {
      if (isOnline) await refreshEntry(courseId);
    }, [courseId, isOnline, refreshEntry]),
  );
  return { entry, hasLoadFailed: status === 'failed', reloadEntry: reload };
}
