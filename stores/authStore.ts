import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readOptionalValue, writeOptionalValue } from '@/data/storedValue';
import type { AuthUser } from '@/services/auth';
import type { Services } from '@/services/services';

const STORAGE_KEY = 'device/v1/authUser';

const authUserSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phoneNumber: z.string().nullable(),
});

export interface AuthState {
  readonly user: AuthUser | null;
  /** True if the last auth session ended without the user signing out. */
  readonly isAuthSessionExpired: boolean;
  /** Unsynced changes stay on the device for the account's next sign-in. */
  signOut(): Promise<void>;
}

export type AuthStore = StoreApi<AuthState>;

export async function loadAuthStore(
  { auth, keyValueStorage }: Pick<Services, 'auth' | 'keyValueStorage'>,
  disposeSignal: AbortSignal,
): Promise<AuthStore> {
  // The Auth SDK reports its user only after a network request, which can take a minute on a poor
  // connection. The app opens with the stored user instead, and the SDK confirms or corrects it.
  const storedUser = await readOptionalValue(keyValueStorage, STORAGE_KEY, authUserSchema);

  const store = createStore<AuthState>((set) => ({
    user: storedUser,
    isAuthSessionExpired: false,

    async signOut() {
      set({ user: null, isAuthSessionExpired: false });
      await auth.signOut();
    },
  }));

  const unsubscribe = auth.subscribe((user) => {
    store.setState((state) => ({ user, isAuthSessionExpired: user === null && state.user !== null }));
    void writeOptionalValue(keyValueStorage, STORAGE_KEY, user);
  });
  disposeSignal.addEventListener('abort', unsubscribe);
  return store;
}
