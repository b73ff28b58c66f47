import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Logo } from '@/components/Logo';
import { RestoreProgress } from '@/components/sync/RestoreProgress';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAuthSession } from '@/hooks/useAuthSession';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStorageErrorNotice } from '@/hooks/useStorageErrorNotice';
import { useUserData } from '@/hooks/useUserData';

/** Shown until the device's first pull delivers the profile. */
export function RestoreScreen(): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { signOut } = useAuthSession();
  const { database } = useUserStores();
  const { errorCode, isSyncing, restoreProgress } = useUserData((state) => state.syncStatus);
  const isOnline = useIsOnline();
  const storageErrorNotice = useStorageErrorNotice();
  const footer = <Button label={t('onboarding.signOut.label')} variant="ghost" onPress={signOut} />;

  if (!isOnline || (errorCode !== null && !isSyncing)) {
    return (
      <Screen footer={footer}>
        {storageErrorNotice ? (
          <EmptyState icon="alert-circle-outline" tone="danger" {...storageErrorNotice} />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={t('onboarding.restore.failedTitle')}
            message={t(
              errorCode === 'unauthenticated'
                ? 'sync.connectionErrors.unauthenticated'
                : 'onboarding.restore.connectionNeeded',
            )}
            action={{ label: t('common.retry'), onPress: database.sync }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <Logo size={88} />
      <AppText accessibilityRole="header" variant="heading" align="center">
        {t('onboarding.restore.title')}
      </AppText>
      <AppText color="textMuted" align="center">
        {t('onboarding.restore.message')}
      </AppText>
      {restoreProgress ? (
        <RestoreProgress {...restoreProgress} />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} accessibilityLabel={t('common.loading')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
