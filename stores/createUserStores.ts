import type { UserDatabase } from '@/data/userDatabase';

import { createDraftStore, type DraftStore } from './draftStore';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { createUserDataStore, type UserDataStore } from './userDataStore';
import type { UserStoreDependencies } from './userStoreDependencies';

export interface UserStores {
  readonly database: UserDatabase;
  readonly userDataStore: UserDataStore;
  readonly draftStore: DraftStore;
  readonly playbackStore: PlaybackStore;
}

export function createUserStores(baseDependencies: Omit<UserStoreDependencies, 'userDataStore'>): UserStores {
  const { database, services, disposeSignal } = baseDependencies;
  const userDataStore = createUserDataStore(database, services.clock, disposeSignal);
  const dependencies = { ...baseDependencies, userDataStore };
  return {
    database,
    userDataStore,
    draftStore: createDraftStore(dependencies),
    playbackStore: createPlaybackStore(dependencies),
  };
}
