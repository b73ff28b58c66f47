import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInAction } from '@/hooks/useSignInAction';

export function PasswordConfirmation({ onConfirmed }: { readonly onConfirmed: () => void }): ReactElement {
  const { t } = useI18n();
  const { auth } = useServices();
  const { isRunning, error, runAction } = useSignInAction();
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password) runAction(() => auth.reauthenticateWithPassword(password).then(onConfirmed));
  }

  return (
    <>
      <TextField
        testID="password-input"
        label={t('welcome.password')}
        error={error?.text}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button
        label={t('common.continue')}
        isLoading={isRunning}
        isDisabled={!password}
        onPress={submitPassword}
      />
    </>
  );
}
