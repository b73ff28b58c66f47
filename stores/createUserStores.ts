import type { UserDatabase } from '@/data/userDatabase';

import { createUserDataStore, type UserDataStore } from './userDataStore';
import type { UserStoreDependencies } from './userStoreDependencies';

export interface UserStores {
  readonly database: UserDatabase;
  readonly userDataStore: UserDataStore;
}

export function createUserStores(baseDependencies: Omit<UserStoreDependencies, 'userDataStore'>): UserStores {
  const { database, services, disposeSignal } = baseDependencies;
  const userDataStore = createUserDataStore(database, services.clock, disposeSignal);
  const dependencies = { ...baseDependencies, userDataStore };
  return {
    database,
    userDataStore,
  };
}
