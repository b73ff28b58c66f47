import type { ReactElement } from 'react';

import { SendCodeError } from '@/components/signInCode/SendCodeError';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import type { CodeDestination } from '@/domain/account/signInCode';
import { useSignInAction } from '@/hooks/useSignInAction';
import { requestCode } from '@/stores/account/codeFlows';

interface SendCodeButtonProps {
  readonly destination: CodeDestination;
  readonly onSent: (destination: CodeDestination) => void;
}

export function SendCodeButton({ destination, onSent }: SendCodeButtonProps): ReactElement {
  const { t, locale } = useI18n();
  const services = useServices();
  const { isRunning, error, runAction } = useSignInAction();
  const reportSent = (): void => onSent(destination);

  return (
    <>
      <Button
        label={t(`signIn.${destination.channel}.sendToMe`)}
        icon={destination.channel === 'email' ? 'mail-outline' : 'chatbox-outline'}
        variant="secondary"
        isLoading={isRunning}
        onPress={() => runAction(() => requestCode(services, destination, locale).then(reportSent))}
      />
      <SendCodeError error={error} onEnterCode={reportSent} />
    </>
  );
}
