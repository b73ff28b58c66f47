import { useRef, useState } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import type { Translate } from '@/locales/createTranslate';
import { type SignInError, type SignInErrorCode, toSignInError } from '@/stores/account/SignInError';

export interface SignInAction {
  readonly isRunning: boolean;
  /** Why the last run failed. Dismissing the system's passkey prompt is not a failure. */
  readonly error: { readonly code: SignInErrorCode; readonly text: string } | null;
  /** Does nothing while another run is in progress. */
  runAction(action: () => Promise<unknown>): void;
  clearError(): void;
}

function describeRetryDelay(t: Translate, retryAfterMs: number): string {
  return retryAfterMs > HOUR_MS
    ? t('signIn.retryInHours', { count: Math.ceil(retryAfterMs / HOUR_MS) })
    : t('signIn.retryInMinutes', { count: Math.ceil(retryAfterMs / MINUTE_MS) });
}

function describeError(t: Translate, { code, message, retryAfterMs }: SignInError): string | null {
  switch (code) {
    case 'passkey_cancelled':
      return null;
    case 'rate_limited':
      return retryAfterMs ? describeRetryDelay(t, retryAfterMs) : t('welcome.errors.rate_limited');
    case 'unreachable':
    case 'invalid_email':
    case 'email_in_use':
    case 'weak_password':
    case 'user_disabled':
    case 'refused':
      return t(`welcome.errors.${code}`, { reason: message });
    default:
      return t(`signIn.errors.${code}`);
  }
}

/** Runs the steps of a sign-in or of a change to the sign-in methods, one at a time. */
export function useSignInAction(): SignInAction {
  const { t } = useI18n();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<SignInError | null>(null);
  const isRunningRef = useRef(false);
  const errorText = error && describeError(t, error);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  return {
    isRunning,
    error: error && errorText ? { code: error.code, text: errorText } : null,
    runAction(action) {
      if (isRunningRef.current) return;
      updateIsRunning(true);
      setError(null);
      action()
        .catch((cause: unknown) => setError(toSignInError(cause)))
        .finally(() => updateIsRunning(false));
    },
    clearError: () => setError(null),
  };
}
