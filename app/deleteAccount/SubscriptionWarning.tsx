import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/contexts/I18nContext';
import { isManagedByStore } from '@/domain/billing/accessStatus';
import { useAccessStatus } from '@/hooks/useAccessStatus';
import { useBillingActions } from '@/hooks/useBillingActions';

/** Shown to everyone, because the store may hold a subscription that the account has not recorded. */
export function SubscriptionWarning(): ReactElement {
  const { t } = useI18n();
  const { state, platform } = useAccessStatus();
  const { openSubscriptionPage } = useBillingActions();

  if (!isManagedByStore(state) || state === 'cancelled') {
    return <Banner icon="card-outline" message={t('deleteAccount.subscription.notice')} />;
  }
  return (
    <Banner
      tone="warning"
      title={t('deleteAccount.subscription.title')}
      message={t('deleteAccount.subscription.message')}
      action={{
        label: t('deleteAccount.subscription.manage'),
        onPress: () => openSubscriptionPage(platform),
      }}
    />
  );
}
