import type { UserDatabase } from '@/data/userDatabase';
import type { Services } from '@/services/services';

import type { NetworkStore } from './networkStore';
import type { PreferencesStore } from './preferencesStore';
import type { UserDataStore } from './userDataStore';

/** What a store of the signed-in user is created from. */
export interface UserStoreDependencies {
  readonly userId: string;
  readonly services: Services;
  readonly database: UserDatabase;
  readonly networkStore: NetworkStore;
  readonly preferencesStore: PreferencesStore;
  readonly userDataStore: UserDataStore;
  /** Aborts at sign-out. A store then ends its subscriptions, timers and requests. */
  readonly disposeSignal: AbortSignal;
}
