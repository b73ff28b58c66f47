import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppStores, UserStoresContext } from '@/contexts/StoresContext';
import { useAuthSession } from '@/hooks/useAuthSession';

import { SessionOpeningScreen } from './SessionOpeningScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { UserSessionEffects } from './UserSessionEffects';

export function RootNavigator(): ReactElement {
  const { user } = useAuthSession();
  const { userSession, openError } = useStore(useAppStores().userSessionStore);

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

  if (userSession?.userId !== user.id) return <SessionOpeningScreen />;

  return (
    <UserStoresContext value={userSession.stores}>
      <ThemedNavigationContainer>
        <SignedInNavigator />
        <UserSessionEffects />
      </ThemedNavigationContainer>
    </UserStoresContext>
  );
}
