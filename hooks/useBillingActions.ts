import { openURL } from 'expo-linking';
import { useStore } from 'zustand';

import type { IconName } from '@/constants/icons';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import type { StorePlatform } from '@/domain/billing/products';
import type { BillingState } from '@/stores/billing/billingStore';
import type { BillingOutcome } from '@/stores/billing/purchaseFlows';

const SUBSCRIPTION_PAGE_URLS: Record<StorePlatform, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

const ALERT_ICONS: Partial<Record<BillingOutcome, IconName>> = {
  pending: 'time-outline',
  unconfirmed: 'time-outline',
  store_unreachable: 'cloud-offline-outline',
  server_unreachable: 'cloud-offline-outline',
  nothing_to_restore: 'receipt-outline',
};

export interface BillingActions extends Pick<BillingState, 'activeAction'> {
  purchaseProduct(productId: string): void;
  restorePurchases(): void;
  /** `platform` defaults to this device's store. */
  openSubscriptionPage(platform?: StorePlatform): void;
}

/** Runs the billing store's actions and tells the user each outcome. The paywall announces a completed purchase. */
export function useBillingActions(): BillingActions {
  const { t } = useI18n();
  const { showAlert } = useDialog();
  const { showToast } = useToast();
  const { billing, settings } = useServices();
  const { activeAction, purchaseProduct, restorePurchases } = useStore(useUserStores().billingStore);

  async function reportOutcome(outcome: BillingOutcome | null): Promise<void> {
    if (outcome === null || outcome === 'purchased') return;
    if (outcome === 'restored' || outcome === 'cancelled') {
      showToast(t(`access.outcomes.${outcome}`), { tone: outcome === 'restored' ? 'success' : 'info' });
      return;
    }
    await showAlert({
      icon: ALERT_ICONS[outcome] ?? 'alert-circle-outline',
      title: t(`access.outcomes.${outcome}.title`),
      message: t(`access.outcomes.${outcome}.message`, { email: settings.supportEmail }),
    });
  }

  return {
    activeAction,
    purchaseProduct: (productId) => void purchaseProduct(productId).then(reportOutcome),
    restorePurchases: () => void restorePurchases().then(reportOutcome),
    openSubscriptionPage(platform = billing.platform) {
      openURL(SUBSCRIPTION_PAGE_URLS[platform]).catch(() =>
        showToast(t('access.manageFailed'), { tone: 'danger' }),
      );
    },
  };
}
