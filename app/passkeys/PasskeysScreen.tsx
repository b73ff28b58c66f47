import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignInMethods } from '@/hooks/useSignInMethods';

import { PasskeyManager } from './PasskeyManager';

export function PasskeysScreen(): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const methods = useSignInMethods(isOnline);

  if (methods.status === 'loaded') return <PasskeyManager initialPasskeys={methods.data.passkeys} />;
  return (
    <Screen title={t('passkeys.title')}>
      {!isOnline && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.offline.title')}
          message={t('passkeys.offline')}
        />
      )}
      {isOnline && methods.status === 'loading' && <LoadingState />}
      {isOnline && methods.status === 'failed' && (
        <ErrorState message={t('welcome.errors.unreachable')} onRetry={methods.reload} />
      )}
    </Screen>
  );
}
