import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountAddress } from '@/components/AccountAddress';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfile } from '@/hooks/useProfile';

export function AccountCard(): ReactElement {
  const { t, formatDate } = useI18n();
  const isLargeText = useIsLargeText();
  const { createdAt } = useProfile();

  return (
    <ListGroup>
      <View accessible style={styles.identity}>
        {!isLargeText && <IconTile icon="person" size={52} />}
        <View style={styles.labels}>
          <AccountAddress variant="bodyStrong" />
          <AppText variant="caption" color="textMuted">
            {t('settings.memberSince', { date: formatDate(createdAt) })}
          </AppText>
        </View>
      </View>
      <View style={styles.syncStatus}>
        <SyncStatusRow />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  labels: { flex: 1 },
  syncStatus: { padding: SPACING.xs },
});
