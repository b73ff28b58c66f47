import { type ReactElement, useState } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { UserDatabase } from '@/data/userDatabase';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type QueryResultProps<Data> = {
  /** Must be memoized. */
  query: (database: UserDatabase) => Promise<Data>;
  children: (data: Data) => ReactElement;
};

/** Keeps the previous result on screen while a changed `query` runs, so that the scroll position holds. */
export function QueryResult<Data extends object>({ query, children }: QueryResultProps<Data>): ReactElement {
  const result = useDatabaseQuery(query);
  const [lastData, setLastData] = useState(result.data);
  if (result.status === 'loaded' && result.data !== lastData) setLastData(result.data);

  if (result.status === 'failed') return <ErrorState onRetry={result.reload} />;
  return lastData ? children(lastData) : <LoadingState />;
}
