import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBillingActions } from '@/hooks/useBillingActions';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

/** The ways to get access without a new payment. */
export function AccessOptions(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { settings } = useServices();
  const { activeAction, restorePurchases } = useBillingActions();
  const isOnline = useIsOnline();

  return (
    <ListGroup>
      {settings.isAccessCodeEntryVisible && (
        <ListRow
          icon="ticket-outline"
          title={t('access.enterCode')}
          isDisabled={activeAction !== null}
          onPress={() => navigation.navigate('AccessCode')}
        />
      )}
      <ActionRow
        icon="refresh"
        title={t('access.restore')}
        subtitle={isOnline ? undefined : t('common.offline.title')}
        isRunning={activeAction === 'restore'}
        isDisabled={activeAction !== null || !isOnline}
        onPress={restorePurchases}
      />
    </ListGroup>
  );
}
