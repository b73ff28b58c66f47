import { useUserStores } from '@/contexts/StoresContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';

/** Runs, for as long as a user is signed in, the effects that belong to no single screen. */
export function UserSessionEffects(): null {
  const { billingStore, database, playbackStore, userDataStore } = useUserStores();

  useAppStateChange((status) => {
    if (status === 'active') {
      userDataStore.getState().refreshOverview();
      void playbackStore.getState().refreshVoices();
      void billingStore.getState().reconcilePurchases();
      void database.sync();
    } else if (status === 'background') {
      playbackStore.getState().stopSound();
      void database.sync();
    }
  });

  return null;
}
