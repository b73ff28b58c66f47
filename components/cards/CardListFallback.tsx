import type { ReactElement } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import type { AsyncResult } from '@/hooks/useAsyncResult';
import { describeDatabaseError } from '@/hooks/useDatabaseAction';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';

/** The content of a card list without rows: its loading or error state, and `children` once it has loaded. */
export function CardListFallback({
  result,
  children,
}: {
  result: AsyncResult<unknown>;
  children: ReactElement;
}): ReactElement {
  const { t } = useI18n();
  if (result.status === 'loaded') return children;
  if (result.status === 'loading') return <LoadingState />;
  return (
    <ErrorState
      title={t('courseEditor.loadFailed')}
      message={describeDatabaseError(result.error, t)}
      onRetry={result.reload}
    />
  );
}
