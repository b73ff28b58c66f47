import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import type { SyncStatus } from '@/data/userDatabase';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isStorageErrorCode, useStorageErrorNotice } from '@/hooks/useStorageErrorNotice';
import { useUserData } from '@/hooks/useUserData';
import type { TranslationKey } from '@/locales';

import { RestoreProgress } from './RestoreProgress';

type SyncSummary = { icon: IconName; color: ColorName; textKey?: TranslationKey };

function getSyncSummary({ errorCode, isSyncing, queuedCount }: SyncStatus): SyncSummary {
  if (isSyncing && errorCode !== 'offline') return { icon: 'sync', color: 'accent', textKey: 'sync.syncing' };
  if (errorCode !== null && !isStorageErrorCode(errorCode)) {
    return { icon: 'cloud-offline-outline', color: 'warning', textKey: `sync.connectionErrors.${errorCode}` };
  }
  if (queuedCount > 0) return { icon: 'cloud-upload-outline', color: 'textMuted' };
  return { icon: 'cloud-done-outline', color: 'success', textKey: 'sync.synced' };
}

/** One line with the sync state, which starts a sync when pressed. A problem expands it into a banner. */
export function SyncStatusRow(): ReactElement {
  const { t } = useI18n();
  const { database } = useUserStores();
  const isOnline = useIsOnline();
  const syncStatus = useUserData((state) => state.syncStatus);
  const storageErrorNotice = useStorageErrorNotice();
  const { queuedCount, rejectedCount, restoreProgress, isSyncing } = syncStatus;

  if (restoreProgress) return <RestoreProgress {...restoreProgress} />;
  if (storageErrorNotice && !isSyncing) return <Banner tone="danger" {...storageErrorNotice} />;

  const { icon, color, textKey } = getSyncSummary(
    isOnline ? syncStatus : { ...syncStatus, errorCode: 'offline' },
  );
  return (
    <View>
      {rejectedCount > 0 && <Banner tone="warning" message={t('sync.rejected', { count: rejectedCount })} />}
      <Touchable
        testID="sync-status"
        accessibilityHint={t('sync.syncNow')}
        disabled={!isOnline || isSyncing}
        onPress={database.sync}
        style={styles.row}
      >
        <Icon name={icon} size={18} color={color} />
        <View style={styles.labels}>
          {textKey && (
            <AppText variant="caption" color="textMuted">
              {t(textKey)}
            </AppText>
          )}
          {queuedCount > 0 && (
            <AppText variant="caption" color="textMuted">
              {t('sync.queued', { count: queuedCount })}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  labels: { flexShrink: 1 },
});
