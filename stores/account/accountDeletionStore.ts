import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteUserStorage, listStoredUserIds } from '@/data/userStorage';
import { deleteAccountContract, getAccountStatusContract } from '@/domain/account/deletion';
import type { RequestOf } from '@/domain/callable';
import { BackendError } from '@/services/backend';
import type { Services } from '@/services/services';
import type { AuthStore } from '@/stores/authStore';
import type { NetworkStore } from '@/stores/networkStore';
import type { UserSessionStore } from '@/stores/userSessionStore';

interface Dependencies {
  readonly services: Pick<Services, 'backend' | 'fileStorage' | 'keyValueStorage' | 'sharing'>;
  readonly authStore: AuthStore;
  readonly networkStore: NetworkStore;
  readonly userSessionStore: UserSessionStore;
}

export interface AccountDeletionState {
  /** True until the next sign-in if the last auth session ended because its account was deleted. */
  readonly isAccountDeleted: boolean;
  /** Deletes the signed-in account `userId`, signs out and removes its data. Rejects with a BackendError. */
  deleteAccount(
    userId: string,
    request: RequestOf<typeof deleteAccountContract>,
  ): Promise<'deleted' | 'reauthentication_required'>;
}

export type AccountDeletionStore = StoreApi<AccountDeletionState>;

/**
 * Also removes the data of any signed-out account that the server reports as deleted. That covers a deletion
 * on another device, a lost response, and an app that was closed before it finished.
 */
export function createAccountDeletionStore(
  { services, authStore, networkStore, userSessionStore }: Dependencies,
  disposeSignal: AbortSignal,
): AccountDeletionStore {
  const runExclusively = pLimit(1);
  let lastUserId = authStore.getState().user?.id;

  function isSignedIn(userId: string): boolean {
    return authStore.getState().user?.id === userId;
  }

  /** The next check repeats whatever failed. */
  function reportCleanupError(error: unknown): void {
    if (!(error instanceof BackendError))
      console.warn('Could not remove the data of a deleted account', error);
  }

  async function removeFromDevice(userId: string): Promise<void> {
    if (userId === lastUserId) store.setState({ isAccountDeleted: true });
    if (isSignedIn(userId)) await authStore.getState().signOut();
    // Resolves once the account's database has been disposed of, so that it writes nothing afterwards.
    await userSessionStore.getState().switchUserSession();
    await services.sharing.deleteSharedFiles();
    await deleteUserStorage(services, userId);
  }

  async function removeDeletedAccounts(): Promise<void> {
    for (const userId of await listStoredUserIds(services.keyValueStorage)) {
      if (isSignedIn(userId)) continue;
      const { status } = await services.backend.callFunction(getAccountStatusContract, { userId });
      if (status === 'deleted' && !disposeSignal.aborted) await removeFromDevice(userId);
    }
  }

  function startCheck(): void {
    runExclusively(removeDeletedAccounts).catch(reportCleanupError);
  }

  const store = createStore<AccountDeletionState>(() => ({
    isAccountDeleted: false,

    async deleteAccount(userId, request) {
      const { status } = await services.backend.callFunction(deleteAccountContract, request);
      if (status) return status;
      await removeFromDevice(userId).catch(reportCleanupError);
      return 'deleted';
    },
  }));

  authStore.subscribe(({ user, isAuthSessionExpired }) => {
    if (user) {
      lastUserId = user.id;
      store.setState({ isAccountDeleted: false });
    }
    if (isAuthSessionExpired) startCheck();
  });
  networkStore.subscribe(({ isOnline }) => {
    if (isOnline) startCheck();
  });
  startCheck();
  return store;
}
