import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import type { PasskeySummary } from '@/domain/account/passkeys';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignInMethods } from '@/hooks/useSignInMethods';

import { PasskeyManager } from './PasskeyManager';

export function PasskeysScreen(): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  // Once loaded, the list outlasts a lost connection, which would otherwise close an open code entry.
  const [passkeys, setPasskeys] = useState<readonly PasskeySummary[] | null>(null);
  const methods = useSignInMethods(isOnline || passkeys !== null);
  if (passkeys === null && methods.data) setPasskeys(methods.data.passkeys);

  if (passkeys) return <PasskeyManager initialPasskeys={passkeys} />;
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
