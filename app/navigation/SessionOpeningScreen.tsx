import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/contexts/I18nContext';
import { useAppStores } from '@/contexts/StoresContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAuthSession } from '@/hooks/useAuthSession';

/** Shown while the signed-in user's local data opens, and after it has failed to open. */
export function SessionOpeningScreen(): ReactElement {
  const { t } = useI18n();
  const { isDark } = useTheme();
  const { signOut } = useAuthSession();
  const { openError, switchUserSession } = useStore(useAppStores().userSessionStore);

  return (
    <Screen>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {openError === null ? (
        <LoadingState />
      ) : (
        <ErrorState
          title={t('shell.openFailed.title')}
          message={t('shell.openFailed.message')}
          onRetry={switchUserSession}
          secondaryAction={{ label: t('onboarding.signOut.label'), onPress: signOut }}
        />
      )}
    </Screen>
  );
}
