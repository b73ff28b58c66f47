import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInAction } from '@/hooks/useSignInAction';
import { signInWithPasskey } from '@/stores/account/passkeyFlows';

export function PasskeyButton({ onConfirmed }: { readonly onConfirmed: () => void }): ReactElement {
  const { t } = useI18n();
  const services = useServices();
  const { isRunning, error, runAction } = useSignInAction();

  return (
    <>
      <Button
        label={t('signIn.passkey.submit')}
        icon="finger-print"
        variant="secondary"
        isLoading={isRunning}
        onPress={() =>
          runAction(() => signInWithPasskey(services, { isReauthentication: true }).then(onConfirmed))
        }
      />
      {error && <Banner tone="danger" message={error.text} />}
    </>
  );
}
