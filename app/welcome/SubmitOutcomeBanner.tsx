import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ButtonAction } from '@/components/ui/Button';
import { useI18n } from '@/contexts/I18nContext';
import type { AuthErrorCode } from '@/services/auth';

import type { CredentialsForm } from './useCredentialsForm';

export function SubmitOutcomeBanner({ form }: { form: CredentialsForm }): ReactElement | null {
  const { t } = useI18n();
  const { outcome } = form;
  if (!outcome) return null;
  if (outcome.status === 'reset_link_sent') {
    return <Banner tone="success" message={t('welcome.resetPassword.sent', { email: outcome.email })} />;
  }

  const recoveryActions: Partial<Record<AuthErrorCode, ButtonAction>> = {
    unreachable: { label: t('common.retry'), onPress: form.submitForm },
    email_in_use: { label: t('welcome.signInInstead'), onPress: () => form.changeMode('signIn') },
  };
  return (
    <Banner
      tone="danger"
      message={t(`welcome.errors.${outcome.errorCode}`, { reason: outcome.reason })}
      action={recoveryActions[outcome.errorCode]}
    />
  );
}
