import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useAuthSession } from '@/hooks/useAuthSession';
import { useExport } from '@/hooks/useExport';

const DELETED_ITEMS = [
  { key: 'profile', icon: 'person-outline' },
  { key: 'courses', icon: 'albums-outline' },
  { key: 'progress', icon: 'flame-outline' },
  { key: 'chats', icon: 'chatbubbles-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
] as const;

export function DeletionSummary(): ReactElement {
  const { t } = useI18n();
  const { user } = useAuthSession();
  const { isExporting, exportAllData } = useExport();

  return (
    <Card>
      <View style={styles.heading}>
        <AppText accessibilityRole="header" variant="subheading">
          {t('deleteAccount.summaryTitle')}
        </AppText>
        <AppText variant="caption" color="textMuted" lang="en" style={styles.address}>
          {user?.email ?? user?.phoneNumber}
        </AppText>
      </View>
      {DELETED_ITEMS.map(({ key, icon }) => (
        <View key={key} style={styles.item}>
          <Icon name={icon} size={20} color="danger" />
          <AppText style={styles.itemText}>{t(`deleteAccount.items.${key}`)}</AppText>
        </View>
      ))}
      <Button
        label={t('deleteAccount.export')}
        icon="download-outline"
        variant="secondary"
        size="compact"
        isLoading={isExporting}
        onPress={() => void exportAllData()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  address: { maxWidth: '100%' },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  itemText: { flex: 1 },
});
