import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { CREDENTIALS_SCHEMAS, type Credentials, type CredentialsMode } from '@/domain/credentials';
import { AuthError, type AuthErrorCode } from '@/services/auth';

export type SubmitOutcome =
  | { status: 'reset_link_sent'; email: string }
  | { status: 'failed'; errorCode: AuthErrorCode; reason: string };

export type CredentialsForm = {
  /** Null while the form is closed. The typed values survive a change of mode. */
  mode: CredentialsMode | null;
  control: Control<Credentials>;
  isSubmitting: boolean;
  outcome: SubmitOutcome | null;
  changeMode: (mode: CredentialsMode | null) => void;
  focusPassword: () => void;
  submitForm: () => void;
};

export function useCredentialsForm(): CredentialsForm {
  const { auth } = useServices();
  const { locale } = useI18n();
  const [mode, setMode] = useState<CredentialsMode | null>(null);
  const [outcome, setOutcome] = useState<SubmitOutcome | null>(null);
  const { control, formState, handleSubmit, reset, setFocus } = useForm<Credentials>({
    resolver: zodResolver(CREDENTIALS_SCHEMAS[mode ?? 'signIn']),
    defaultValues: { email: '', password: '' },
  });

  async function sendCredentials({ email, password }: Credentials): Promise<void> {
    setOutcome(null);
    try {
      if (mode === 'register') {
        await auth.registerWithPassword(email, password, locale);
      } else if (mode === 'signIn') {
        await auth.signInWithPassword(email, password);
      } else {
        await auth.sendPasswordReset(email, locale);
        setOutcome({ status: 'reset_link_sent', email });
      }
    } catch (error) {
      const { code, message } = error instanceof AuthError ? error : new AuthError('refused', String(error));
      setOutcome({ status: 'failed', errorCode: code, reason: message });
    }
  }

  return {
    mode,
    control,
    isSubmitting: formState.isSubmitting,
    outcome,
    changeMode: (nextMode) => {
      setMode(nextMode);
      setOutcome(null);
      reset((values) => values);
    },
    focusPassword: () => setFocus('password'),
    submitForm: () => {
      if (!formState.isSubmitting) void handleSubmit(sendCredentials)();
    },
  };
}
