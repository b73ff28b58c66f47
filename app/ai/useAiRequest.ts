import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import type { RefusalReason } from '@/domain/ai/contracts';
import type { AiQuota } from '@/domain/ai/quota';
import { DAILY_AI_REQUEST_LIMITS } from '@/domain/billing/planLimits';
import { getLocalDate } from '@/domain/localDate';
import { useAiConsent } from '@/hooks/useAiConsent';
import type { AiOutcome, AiRequestFailure } from '@/stores/ai/aiRequestStore';

export interface AiRequest {
  readonly isPending: boolean;
  /** Why the latest request got no answer. Other failures are shown as a toast, a dialog or the Paywall. */
  readonly refusalReason: RefusalReason | null;
  /** Checks the connection, the quota and the consent, so that the user does not record in vain. */
  confirmAvailability(): Promise<boolean>;
  /** Calls `sendRequest` once the user has consented. Resolves to null after showing a failure. */
  runRequest<Success extends { readonly status: 'ok' }>(
    sendRequest: () => Promise<AiOutcome<Success>>,
  ): Promise<Success | null>;
}

export function useAiRequest(): AiRequest {
  const navigation = useNavigation();
  const { t, formatDate, formatTime } = useI18n();
  const { showAlert } = useDialog();
  const { showToast } = useToast();
  const { clock } = useServices();
  const { requestStore } = useUserStores().aiStores;
  const { ensureConsent } = useAiConsent();
  const [isPending, setIsPending] = useState(false);
  const [refusalReason, setRefusalReason] = useState<RefusalReason | null>(null);
  // A second tap can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);

  function showQuotaExceeded({ tier, usage }: AiQuota): void {
    if (tier !== 'premium') return navigation.navigate('Paywall', { trigger: 'ai_quota' });
    const timeZone = clock.getTimeZone();
    void showAlert({
      icon: 'time-outline',
      title: t('ai.quota.fairUseTitle'),
      message: t('ai.quota.fairUseMessage', {
        limit: DAILY_AI_REQUEST_LIMITS.premium,
        date: formatDate(getLocalDate(usage.resetsAt, timeZone), 'medium'),
        time: formatTime(usage.resetsAt, timeZone),
      }),
    });
  }

  function showFailure(failure: AiRequestFailure): void {
    if (failure.status === 'refused') setRefusalReason(failure.reason);
    else if (failure.status === 'offline') showToast(t('ai.offline.dropped'));
    else if (navigation.isFocused()) showQuotaExceeded(failure);
  }

  async function confirmAvailability(): Promise<boolean> {
    setRefusalReason(null);
    const failure = await requestStore.getState().checkAvailability();
    if (failure) showFailure(failure);
    return !failure && ensureConsent();
  }

  const runRequest: AiRequest['runRequest'] = async (sendRequest) => {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    try {
      if (!(await ensureConsent())) return null;
      setRefusalReason(null);
      setIsPending(true);
      const outcome = await sendRequest();
      if (outcome.status === 'ok') return outcome;
      showFailure(outcome);
      return null;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  };

  return { isPending, refusalReason, confirmAvailability, runRequest };
}
