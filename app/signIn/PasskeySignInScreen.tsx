import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignInAction } from '@/hooks/useSignInAction';
import { signInWithPasskey } from '@/stores/account/passkeyFlows';

export function PasskeySignInScreen({ navigation }: ScreenProps<'PasskeySignIn'>): ReactElement {
  const { t } = useI18n();
  const services = useServices();
  const isOnline = useIsOnline();
  const { isRunning, error, runAction } = useSignInAction();
  const startSignIn = (): void => runAction(() => signInWithPasskey(services, { isReauthentication: false }));

  const startFirstAttempt = useEffectEvent(startSignIn);
  useEffect(() => startFirstAttempt(), []);

  return (
    <Screen
      onLeadingPress={navigation.goBack}
      footer={
        <>
          <Button
            label={t('signIn.passkey.submit')}
            icon="finger-print"
            isLoading={isRunning}
            onPress={startSignIn}
          />
          <Button label={t('signIn.passkey.useOtherMethod')} variant="ghost" onPress={navigation.goBack} />
        </>
      }
    >
      {!isOnline && <OfflineBanner />}
      {isOnline && error && <Banner tone="danger" message={error.text} />}
      <EmptyState
        icon="finger-print"
        title={t('signIn.passkey.title')}
        message={t('signIn.passkey.message')}
      />
    </Screen>
  );
}
