import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';

import { useProfileUpdate } from './useProfileUpdate';

interface AiConsent {
  /** Asks unless the user has already agreed. Resolves to whether data may go to the model's provider. */
  ensureConsent(): Promise<boolean>;
  /** Offers to withdraw the consent, or to give it. */
  reviewConsent(): Promise<void>;
}

export function useAiConsent(): AiConsent {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { clock } = useServices();
  const { userDataStore } = useUserStores();
  const updateProfile = useProfileUpdate();

  function hasConsent(): boolean {
    return Boolean(userDataStore.getState().profile?.aiConsentAt);
  }

  async function requestConsent(): Promise<boolean> {
    const isAccepted = await confirm({
      icon: 'shield-checkmark-outline',
      title: t('ai.consent.title'),
      message: t('ai.consent.message'),
      confirmLabel: t('ai.consent.accept'),
      cancelLabel: t('common.notNow'),
    });
    return isAccepted && updateProfile({ aiConsentAt: clock.getTime() });
  }

  async function withdrawConsent(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'shield-outline',
      title: t('ai.consent.withdrawTitle'),
      message: t('ai.consent.withdrawMessage'),
      confirmLabel: t('ai.consent.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await updateProfile({ aiConsentAt: null });
  }

  return {
    ensureConsent: async () => hasConsent() || requestConsent(),
    reviewConsent: async () => void (await (hasConsent() ? withdrawConsent() : requestConsent())),
  };
}
