import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountAddress } from '@/components/AccountAddress';
import { IconListItem } from '@/components/IconListItem';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useI18n } from '@/contexts/I18nContext';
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
  const { isExporting, exportAllData } = useExport();

  return (
    <Card>
      <View>
        <AppText accessibilityRole="header" variant="subheading">
          {t('deleteAccount.summaryTitle')}
        </AppText>
        <AccountAddress variant="caption" color="textMuted" />
      </View>
      {DELETED_ITEMS.map(({ key, icon }) => (
        <IconListItem key={key} icon={icon} iconColor="danger">
          <AppText>{t(`deleteAccount.items.${key}`)}</AppText>
        </IconListItem>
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
