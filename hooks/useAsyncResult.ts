import { useCallback, useEffect, useState } from 'react';

type Outcome<Data> =
  | { readonly status: 'loading'; readonly data?: undefined }
  | { readonly status: 'loaded'; readonly data: Data }
  | { readonly status: 'failed'; readonly data?: undefined; readonly error: unknown };

export type AsyncResult<Data> = Outcome<Data> & { readonly reload: () => void };

/**
 * Runs `loadData`, which must be memoized, and runs it again when it or `revision` changes. Loaded data
 * stays available during a later run of the same function. The result of a superseded run is discarded.
 */
export function useAsyncResult<Data>(loadData: () => Promise<Data>, revision?: unknown): AsyncResult<Data> {
  const [lastRun, setLastRun] = useState<{ loadData: unknown; outcome: Outcome<Data> } | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function finishRun(outcome: Outcome<Data>): void {
      if (isCurrent) setLastRun({ loadData, outcome });
    }
    loadData().then(
      (data) => finishRun({ status: 'loaded', data }),
      (error: unknown) => finishRun({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, revision, reloadCount]);

  const reload = useCallback(() => {
    setLastRun((run) => (run?.outcome.status === 'failed' ? null : run));
    setReloadCount((count) => count + 1);
  }, []);

  return lastRun?.loadData === loadData ? { ...lastRun.outcome, reload } : { status: 'loading', reload };
}
