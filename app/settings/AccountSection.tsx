import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/contexts/I18nContext';

import { ActionRow } from '@/components/ActionRow';
import { useSignOut } from './useSignOut';

export function AccountSection(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { isSyncing, requestSignOut } = useSignOut();

  return (
    <ListGroup>
      <ListRow
        icon="key"
        tone="neutral"
        title={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ActionRow
        testID="sign-out"
        icon="log-out"
        tone="neutral"
        title={t('onboarding.signOut.label')}
        subtitle={isSyncing ? t('sync.syncing') : undefined}
        isRunning={isSyncing}
        onPress={requestSignOut}
      />
      <ListRow
        icon="trash"
        title={t('deleteAccount.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
