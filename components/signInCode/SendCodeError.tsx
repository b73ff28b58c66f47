import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import type { SignInAction } from '@/hooks/useSignInAction';

interface SendCodeErrorProps {
  readonly error: SignInAction['error'];
  /** Offered at a rate limit, when an earlier code may still be valid. */
  readonly onEnterCode: () => void;
}

export function SendCodeError({ error, onEnterCode }: SendCodeErrorProps): ReactElement | null {
  const { t } = useI18n();
  if (!error) return null;

  const action = { label: t('signIn.code.enterEarlierCode'), onPress: onEnterCode };
  return (
    <Banner tone="danger" message={error.text} action={error.code === 'rate_limited' ? action : undefined} />
  );
}
