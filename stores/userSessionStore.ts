import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openUserDatabase } from '@/data/openUserDatabase';
import type { Services } from '@/services/services';

import type { AuthStore } from './authStore';
import { createUserStores, type UserStores } from './createUserStores';
import type { NetworkStore } from './networkStore';
import type { PreferencesStore } from './preferencesStore';

interface Dependencies {
  readonly services: Services;
  readonly authStore: AuthStore;
  readonly networkStore: NetworkStore;
  readonly preferencesStore: PreferencesStore;
}

export interface UserSession {
  readonly userId: string;
  readonly stores: UserStores;
  close(): Promise<void>;
}

export interface UserSessionState {
  /** Null while signed out, while the user's data opens, and after `openError`. */
  readonly userSession: UserSession | null;
  readonly openError: unknown;
  /** Closes the previous user's session and opens the current user's. Also the retry after `openError`. */
  switchUserSession(): Promise<void>;
}

export type UserSessionStore = StoreApi<UserSessionState>;

async function openUserSession(dependencies: Dependencies, userId: string): Promise<UserSession> {
  const { services, networkStore } = dependencies;
  const database = await openUserDatabase({ ...services, userId });
  database.setOnline(networkStore.getState().isOnline);
  const unsubscribe = networkStore.subscribe(({ isOnline }) => database.setOnline(isOnline));

  const disposeController = new AbortController();
  return {
    userId,
    stores: createUserStores({ ...dependencies, userId, database, disposeSignal: disposeController.signal }),
    close() {
      unsubscribe();
      disposeController.abort();
      return database.dispose();
    },
  };
}

/** Creates the user's stores at sign-in and disposes of them at sign-out. */
export function createUserSessionStore(
  dependencies: Dependencies,
  disposeSignal: AbortSignal,
): UserSessionStore {
  // Switches run one at a time, so that two databases never write one account's storage.
  const runExclusively = pLimit(1);

  const store = createStore<UserSessionState>((set, get) => ({
    userSession: null,
    openError: null,

    switchUserSession: () =>
      runExclusively(async () => {
        const userId = disposeSignal.aborted ? undefined : dependencies.authStore.getState().user?.id;
        const previousSession = get().userSession;
        if (userId === previousSession?.userId) return;

        set({ userSession: null, openError: null });
        try {
          await previousSession?.close();
          if (userId) set({ userSession: await openUserSession(dependencies, userId) });
        } catch (openError) {
          set({ openError });
        }
      }),
  }));

  const { switchUserSession } = store.getState();
  dependencies.authStore.subscribe(switchUserSession);
  disposeSignal.addEventListener('abort', switchUserSession);
  void switchUserSession();
  return store;
}
