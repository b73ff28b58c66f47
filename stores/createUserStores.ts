import type { UserDatabase } from '@/data/userDatabase';

import { createAiStores, type AiStores } from './ai/createAiStores';
import { createBillingStore, type BillingStore } from './billing/billingStore';
import { createDownloadsStore, type DownloadsStore } from './downloadsStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { createRemindersStore, type RemindersStore } from './remindersStore';
import { createUserDataStore, type UserDataStore } from './userDataStore';
import type { UserStoreDependencies } from './userStoreDependencies';

export interface UserStores {
  readonly aiStores: AiStores;
  readonly billingStore: BillingStore;
  readonly database: UserDatabase;
  readonly downloadsStore: DownloadsStore;
  readonly draftStore: DraftStore;
  readonly playbackStore: PlaybackStore;
  readonly remindersStore: RemindersStore;
  readonly userDataStore: UserDataStore;
}

export function createUserStores(baseDependencies: Omit<UserStoreDependencies, 'userDataStore'>): UserStores {
  const { database, services, disposeSignal } = baseDependencies;
  const userDataStore = createUserDataStore(database, services.clock, disposeSignal);
  const dependencies = { ...baseDependencies, userDataStore };
  return {
    aiStores: createAiStores(dependencies),
    billingStore: createBillingStore(dependencies),
    database,
    downloadsStore: createDownloadsStore(dependencies),
    draftStore: createDraftStore(dependencies),
    playbackStore: createPlaybackStore(dependencies),
    remindersStore: createRemindersStore(dependencies),
    userDataStore,
  };
}
