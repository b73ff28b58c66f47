import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { CodeEntry } from '@/components/signInCode/CodeEntry';
import { formatDestination } from '@/components/signInCode/formatDestination';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import type { CodeDestination } from '@/domain/account/signInCode';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { signInWithCode } from '@/stores/account/codeFlows';

import { DestinationView } from './DestinationView';
import { useDestinationForm } from './useDestinationForm';

export function CodeSignInScreen({ route, navigation }: ScreenProps<'CodeSignIn'>): ReactElement {
  const { channel, email } = route.params;
  const { t } = useI18n();
  const { showAlert } = useDialog();
  const services = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [destination, setDestination] = useState<CodeDestination | null>(null);
  const form = useDestinationForm({ channel, email, onSent: setDestination });
  const editDestination = (): void => setDestination(null);
  useHardwareBack(editDestination, isFocused && destination !== null);

  if (!destination) return <DestinationView channel={channel} form={form} onBack={navigation.goBack} />;

  const submitCode = async (code: string): Promise<void> => {
    const { isPasswordRevoked } = await signInWithCode(services, destination, code);
    if (!isPasswordRevoked) return;
    await showAlert({
      icon: 'shield-checkmark-outline',
      title: t('signIn.passwordRevoked.title'),
      message: t('signIn.passwordRevoked.message'),
    });
  };

  return (
    <Screen onLeadingPress={editDestination}>
      <PageHeading
        title={t(`signIn.${channel}.codeTitle`)}
        message={t('signIn.code.message', { address: formatDestination(destination) })}
      />
      {!isOnline && <OfflineBanner />}
      <CodeEntry destination={destination} onSubmit={submitCode} />
    </Screen>
  );
}
