import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LegalNotice } from '@/components/legal/LegalNotice';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { MIN_PASSWORD_LENGTH, type CredentialsMode } from '@/domain/credentials';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { OtherSignInMethods } from './OtherSignInMethods';
import { SubmitOutcomeBanner } from './SubmitOutcomeBanner';
import type { CredentialsForm } from './useCredentialsForm';

type CredentialsViewProps = { mode: CredentialsMode; form: CredentialsForm };

export function CredentialsView({ mode, form }: CredentialsViewProps): ReactElement {
  const { t } = useI18n();
  const closeForm = (): void => form.changeMode(mode === 'resetPassword' ? 'signIn' : null);
  useHardwareBack(closeForm, useIsFocused());

  const hasPassword = mode !== 'resetPassword';
  const passwordLengthText = t('welcome.passwordLength', { count: MIN_PASSWORD_LENGTH });

  return (
    <Screen onLeadingPress={closeForm}>
      <PageHeading title={t(`welcome.${mode}.title`)} message={t(`welcome.${mode}.message`)} />
      <FormTextField
        testID="email-input"
        control={form.control}
        name="email"
        label={t('welcome.email')}
        errorMessages={{ invalid_email: t('welcome.errors.invalid_email') }}
        lang="en"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType={hasPassword ? 'next' : 'send'}
        submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasPassword ? form.focusPassword : form.submitForm}
      />
      {hasPassword && (
        <FormTextField
          testID="password-input"
          control={form.control}
          name="password"
          label={t('welcome.password')}
          hint={mode === 'register' ? passwordLengthText : undefined}
          errorMessages={{ required: t('welcome.passwordRequired'), too_short: passwordLengthText }}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={mode === 'register' ? 'new-password' : 'current-password'}
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      )}
      <SubmitOutcomeBanner form={form} />
      <Button label={t(`welcome.${mode}.submit`)} isLoading={form.isSubmitting} onPress={form.submitForm} />
      {mode === 'signIn' && (
        <Button
          label={t('welcome.forgotPassword')}
          variant="ghost"
          size="compact"
          onPress={() => form.changeMode('resetPassword')}
        />
      )}
      {hasPassword && (
        <>
          <OtherSignInMethods control={form.control} hasPasskeyOption={mode === 'signIn'} />
          <LegalNotice />
        </>
      )}
    </Screen>
  );
}
