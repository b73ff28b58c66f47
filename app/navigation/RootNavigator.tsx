import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/ui/ErrorState';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useAppStores, UserStoresContext } from '@/contexts/StoresContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useAuthSession } from '@/hooks/useAuthSession';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { UserSessionEffects } from './UserSessionEffects';

export function RootNavigator(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { user } = useAuthSession();
  const { userSession, openError, switchUserSession } = useStore(useAppStores().userSessionStore);

  const isOpening = user !== null && userSession === null && openError === null;
  useEffect(() => {
    if (!isOpening) hideSplashScreen();
  }, [isOpening]);

  if (!user) {
    return (
      <ThemedNavigationContainer>
        <SignedOutNavigator />
      </ThemedNavigationContainer>
    );
  }

  if (userSession?.userId !== user.id) {
    return (
      <View style={styles.backdrop}>
        {openError !== null && (
          <ErrorState
            title={t('shell.openFailed.title')}
            message={t('shell.openFailed.message')}
            onRetry={switchUserSession}
          />
        )}
      </View>
    );
  }

  return (
    <UserStoresContext value={userSession.stores}>
      <ThemedNavigationContainer>
        <SignedInNavigator />
        <UserSessionEffects />
      </ThemedNavigationContainer>
    </UserStoresContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN, backgroundColor: colors.background },
}));
