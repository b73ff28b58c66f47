import { type ReactElement, useState } from 'react';

import { ReauthenticationSheet } from '@/components/reauthentication/ReauthenticationSheet';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { PasskeySummary } from '@/domain/account/passkeys';
import type { ReauthenticationReason } from '@/domain/account/signInMethods';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignInAction } from '@/hooks/useSignInAction';
import { registerPasskey } from '@/stores/account/passkeyFlows';

import { PasskeyRow } from './PasskeyRow';

interface PasskeyManagerProps {
  readonly initialPasskeys: readonly PasskeySummary[];
}

export function PasskeyManager({ initialPasskeys }: PasskeyManagerProps): ReactElement {
  const { t } = useI18n();
  const { showToast } = useToast();
  const services = useServices();
  const isOnline = useIsOnline();
  const { isRunning, error, runAction, clearError } = useSignInAction();
  const [passkeys, setPasskeys] = useState(initialPasskeys);
  const [reauthenticationReason, setReauthenticationReason] = useState<ReauthenticationReason | null>(null);

  async function addPasskey(): Promise<void> {
    const outcome = await registerPasskey(services);
    if (outcome.status !== 'registered') return setReauthenticationReason(outcome.status);
    setPasskeys((currentPasskeys) => [...currentPasskeys, outcome.passkey]);
    showToast(t('passkeys.added'), { tone: 'success' });
  }

  function removeRow(passkeyId: string): void {
    setPasskeys((currentPasskeys) => currentPasskeys.filter(({ id }) => id !== passkeyId));
    clearError();
  }

  return (
    <Screen
      title={t('passkeys.title')}
      footer={
        <Button
          label={t('passkeys.add')}
          icon="add"
          isLoading={isRunning}
          isDisabled={!isOnline}
          onPress={() => runAction(addPasskey)}
        />
      }
    >
      {!isOnline && <OfflineBanner />}
      {isOnline && error && <Banner tone="danger" message={error.text} />}
      {passkeys.length === 0 ? (
        <EmptyState
          icon="finger-print"
          title={t('passkeys.emptyTitle')}
          message={t('passkeys.description')}
        />
      ) : (
        <>
          <AppText color="textMuted">{t('passkeys.description')}</AppText>
          <ListGroup>
            {passkeys.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={() => removeRow(passkey.id)} />
            ))}
          </ListGroup>
        </>
      )}
      <ReauthenticationSheet
        reason={reauthenticationReason}
        onClose={() => setReauthenticationReason(null)}
        onConfirmed={() => runAction(addPasskey)}
      />
    </Screen>
  );
}
