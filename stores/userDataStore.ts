import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StudyOverview, UserDatabase, UserSnapshot } from '@/data/userDatabase';
import type { CancelTimer, Clock } from '@/services/clock';

export interface UserDataState extends UserSnapshot {
  readonly overview: StudyOverview;
  /** When `overview` was computed. It advances whenever a count, the date or the user's access changes. */
  readonly now: number;
  /** Reads the clock again. Timers do not run in the background, so the app calls this when it resumes. */
  refreshOverview(): void;
}

export type UserDataStore = StoreApi<UserDataState>;

/** Mirrors the database's snapshot, and keeps the study counts current as time passes. */
export function createUserDataStore(
  database: UserDatabase,
  clock: Clock,
  disposeSignal: AbortSignal,
): UserDataStore {
  let cancelRefreshTimer: CancelTimer | undefined;

  function readState(): UserDataState {
    const now = clock.getTime();
    const overview = database.getStudyOverview(now);
    cancelRefreshTimer?.();
    cancelRefreshTimer = clock.startTimer(refreshOverview, overview.validUntil - now);
    return { ...database.getSnapshot(), overview, now, refreshOverview };
  }

  function refreshOverview(): void {
    store.setState(readState());
  }

  const store = createStore<UserDataState>(readState);
  const unsubscribe = database.subscribe(() => {
    const snapshot = database.getSnapshot();
    store.setState(snapshot.revision === store.getState().revision ? snapshot : readState());
  });

  disposeSignal.addEventListener('abort', () => {
    unsubscribe();
    cancelRefreshTimer?.();
  });
  return store;
}
