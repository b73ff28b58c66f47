import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useAuthSession } from '@/hooks/useAuthSession';
import { useProfile } from '@/hooks/useProfile';

export function AccountCard(): ReactElement {
  const { t, formatDate } = useI18n();
  const { user } = useAuthSession();
  const { createdAt } = useProfile();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="person" size={52} />}
        title={user?.email ?? user?.phoneNumber ?? t('settings.sections.account')}
        // Addresses and phone numbers run from left to right in every interface language.
        titleLang="en"
        subtitle={t('settings.memberSince', { date: formatDate(createdAt) })}
      />
      <View style={styles.syncStatus}>
        <SyncStatusRow />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  syncStatus: { padding: SPACING.xs },
});
