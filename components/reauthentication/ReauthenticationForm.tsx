import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { CodeEntry } from '@/components/signInCode/CodeEntry';
import { formatDestination } from '@/components/signInCode/formatDestination';
import { AppText } from '@/components/ui/AppText';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import type { CodeDestination } from '@/domain/account/signInCode';
import type { ReauthenticationReason } from '@/domain/account/signInMethods';
import { useSignInMethods } from '@/hooks/useSignInMethods';
import { reauthenticateWithCode } from '@/stores/account/codeFlows';

import { PasskeyButton } from './PasskeyButton';
import { PasswordConfirmation } from './PasswordConfirmation';
import { SendCodeButton } from './SendCodeButton';

interface ReauthenticationFormProps {
  readonly reason: ReauthenticationReason;
  readonly onConfirmed: () => void;
}

export function ReauthenticationForm({ reason, onConfirmed }: ReauthenticationFormProps): ReactElement {
  const { t } = useI18n();
  const services = useServices();
  const methods = useSignInMethods();
  const [destination, setDestination] = useState<CodeDestination | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const markConfirmed = (): void => setIsConfirmed(true);

  // An effect, so that a check which finishes after this form has closed starts nothing.
  const reportConfirmation = useEffectEvent(onConfirmed);
  useEffect(() => {
    if (isConfirmed) reportConfirmation();
  }, [isConfirmed]);

  if (methods.status === 'loading') return <LoadingState />;
  if (methods.status === 'failed') {
    return <ErrorState message={t('welcome.errors.unreachable')} onRetry={methods.reload} />;
  }
  if (destination) {
    return (
      <>
        <AppText color="textMuted">
          {t('signIn.code.message', { address: formatDestination(destination) })}
        </AppText>
        <CodeEntry
          destination={destination}
          onSubmit={(code) => reauthenticateWithCode(services, destination.channel, code).then(markConfirmed)}
        />
      </>
    );
  }

  const { email, phoneNumber, hasPassword, passkeys } = methods.data;
  const acceptsAnyMethod = reason === 'reauthentication_required';
  return (
    <>
      <AppText color="textMuted">{t(`signIn.reauthentication.${reason}.message`)}</AppText>
      {acceptsAnyMethod && hasPassword && <PasswordConfirmation onConfirmed={markConfirmed} />}
      {acceptsAnyMethod && passkeys.length > 0 && <PasskeyButton onConfirmed={markConfirmed} />}
      {email !== null && (
        <SendCodeButton destination={{ channel: 'email', address: email }} onSent={setDestination} />
      )}
      {acceptsAnyMethod && phoneNumber !== null && (
        <SendCodeButton destination={{ channel: 'phone', address: phoneNumber }} onSent={setDestination} />
      )}
    </>
  );
}
