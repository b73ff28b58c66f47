import type { Services } from '@/services/services';

import { type AccountDeletionStore, createAccountDeletionStore } from './account/accountDeletionStore';
import { type AuthStore, loadAuthStore } from './authStore';
import { createNetworkStore, type NetworkStore } from './networkStore';
import { loadPreferencesStore, type PreferencesStore } from './preferencesStore';
import { clearRemindersWhileSignedOut } from './remindersStore';
import { createUserSessionStore, type UserSessionStore } from './userSessionStore';

/** The stores that exist whether or not a user is signed in. */
export interface AppStores {
  readonly accountDeletionStore: AccountDeletionStore;
  readonly authStore: AuthStore;
  readonly networkStore: NetworkStore;
  readonly preferencesStore: PreferencesStore;
  readonly userSessionStore: UserSessionStore;
}

export async function loadAppStores(
  services: Services,
  deviceLanguageTags: readonly string[],
  disposeSignal: AbortSignal,
): Promise<AppStores> {
  const networkStore = createNetworkStore(services.network, disposeSignal);
  const [authStore, preferencesStore] = await Promise.all([
    loadAuthStore(services, disposeSignal),
    loadPreferencesStore(services, deviceLanguageTags),
  ]);
  const userSessionStore = createUserSessionStore(
    { services, authStore, networkStore, preferencesStore },
    disposeSignal,
  );
  const accountDeletionStore = createAccountDeletionStore(
    { services, authStore, networkStore, userSessionStore },
    disposeSignal,
  );
  clearRemindersWhileSignedOut(services.notifications, authStore);
  return { accountDeletionStore, authStore, networkStore, preferencesStore, userSessionStore };
}
