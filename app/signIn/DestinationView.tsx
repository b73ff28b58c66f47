import type { ReactElement } from 'react';

import { LegalNotice } from '@/components/legal/LegalNotice';
import { SendCodeError } from '@/components/signInCode/SendCodeError';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import type { CodeChannel } from '@/domain/account/signInCode';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { DestinationForm } from './useDestinationForm';

interface DestinationViewProps {
  readonly channel: CodeChannel;
  readonly form: DestinationForm;
  readonly onBack: () => void;
}

export function DestinationView({ channel, form, onBack }: DestinationViewProps): ReactElement {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const inputType = channel === 'email' ? 'email' : 'tel';

  return (
    <Screen onLeadingPress={onBack}>
      <PageHeading title={t(`signIn.${channel}.title`)} message={t(`signIn.${channel}.message`)} />
      {!isOnline && <OfflineBanner />}
      <FormTextField
        testID="destination-input"
        control={form.control}
        name="address"
        label={t(`signIn.${channel}.label`)}
        hint={channel === 'phone' ? t('signIn.phone.hint') : undefined}
        errorMessages={{
          invalid_email: t('welcome.errors.invalid_email'),
          invalid_phone_number: t('signIn.phone.invalid'),
        }}
        onChangeText={form.clearError}
        onSubmitEditing={form.sendCode}
        lang="en"
        inputMode={inputType}
        autoComplete={inputType}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
      />
      <SendCodeError error={form.error} onEnterCode={form.skipSending} />
      <Button label={t('signIn.code.send')} isLoading={form.isRunning} onPress={form.sendCode} />
      <LegalNotice />
    </Screen>
  );
}
