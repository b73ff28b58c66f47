import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { enrollWithFirstPage } from '@/data/downloads/courseText';
import { CourseTextLoader } from '@/data/downloads/CourseTextLoader';
import { createDownloadContext, listEnrolledCourses } from '@/data/downloads/downloadContext';
import { type Download, DownloadManager } from '@/data/downloads/DownloadManager';
import { type CardMediaUris, resolveCardMedia } from '@/data/downloads/resolveCardMedia';
import type { Card } from '@/domain/card';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import { MEDIA_KINDS } from '@/domain/catalog/media';
import type { CourseMetadata } from '@/domain/course';
import { HOUR_MS } from '@/domain/localDate';
import { BackendError } from '@/services/backend';

import type { UserStoreDependencies } from './userStoreDependencies';

const UPDATE_CHECK_INTERVAL_MS = HOUR_MS;

/** The content of catalog courses on this device. `getDownloadErrorCode` classifies an action's rejection. */
export interface DownloadsState {
  /** By course id. A course in the state `none` is absent. */
  readonly downloads: ReadonlyMap<string, Download>;
  /** The last known catalog entries by course id. Null marks a course that is no longer published. */
  readonly entries: ReadonlyMap<string, CatalogEntry | null>;
  /** The enrolled courses whose text is being fetched. */
  readonly loadingCourseIds: ReadonlySet<string>;

  cacheEntry(courseId: string, entry: CatalogEntry | null): void;
  /** Reads a catalog entry, and copies its version, title and price to the user's enrollment. */
  refreshEntry(courseId: string): Promise<void>;
  /** Enrolls, and resolves once the first page of cards is stored. The other pages follow in the background. */
  startCourse(course: CourseMetadata): Promise<void>;
  leaveCourse(courseId: string): Promise<void>;
  /** Also retries and updates. A failure becomes the download's state. */
  downloadCourse(course: CourseMetadata): Promise<void>;
  cancelDownload(courseId: string): Promise<void>;
  deleteDownload(courseId: string): Promise<void>;
  /** Fetches the text that enrolled courses lack, including that of loads that failed. */
  loadMissingCards(): void;
  resolveCardMedia(card: Card): Promise<CardMediaUris>;
}

export type DownloadsStore = StoreApi<DownloadsState>;

export function createDownloadsStore(dependencies: UserStoreDependencies): DownloadsStore {
  const { services, database, networkStore, userDataStore, disposeSignal } = dependencies;
  const context = createDownloadContext(services, database, disposeSignal);
  const manager = new DownloadManager(context, (downloads) => store.setState({ downloads }));
  const textLoader = new CourseTextLoader(context, manager, (loadingCourseIds) => {
    if (!shallow(loadingCourseIds, store.getState().loadingCourseIds)) store.setState({ loadingCourseIds });
  });
  const refreshTimesByCourseId = new Map<string, number>();

  function isWithdrawn(courseId: string): boolean {
    return store.getState().entries.get(courseId) === null;
  }

  function startTextLoads(): void {
    if (networkStore.getState().isOnline && !disposeSignal.aborted) textLoader.startLoads();
  }

  /** The next sync repeats background work, so a failed request needs no report. */
  function runInBackground(task: Promise<void>): void {
    task.catch((error: unknown) => {
      if (!disposeSignal.aborted && !(error instanceof BackendError))
        console.warn('Course update failed', error);
    });
  }

  function handleCompletedSync(): void {
    store.getState().loadMissingCards();
    runInBackground(manager.deleteOrphanedDownloads());
    for (const { id } of listEnrolledCourses(context)) {
      const entryAgeMs = services.clock.getTime() - (refreshTimesByCourseId.get(id) ?? -Infinity);
      if (entryAgeMs >= UPDATE_CHECK_INTERVAL_MS) runInBackground(store.getState().refreshEntry(id));
    }
  }

  const store: DownloadsStore = createStore<DownloadsState>((set, get) => ({
    downloads: new Map(),
    entries: new Map(),
    loadingCourseIds: new Set(),

    cacheEntry: (courseId, entry) => set({ entries: new Map(get().entries).set(courseId, entry) }),

    async refreshEntry(courseId) {
      const entry = await services.catalog.getEntry(courseId);
      refreshTimesByCourseId.set(courseId, services.clock.getTime());
      get().cacheEntry(courseId, entry);
      if (entry) await database.updateEnrollment(courseId, entry);
    },

    startCourse: (course) =>
      context.taskQueue.enqueueTask(course.id, (signal) => enrollWithFirstPage(context, course, signal)),
    leaveCourse: (courseId) => manager.leaveCourse(courseId),
    downloadCourse: (course) => manager.downloadCourse(course),
    // Both actions also abort a load of the course's text, which then has to start again.
    cancelDownload: (courseId) => manager.cancelDownload(courseId).finally(startTextLoads),
    deleteDownload: (courseId) => manager.deleteDownload(courseId).finally(startTextLoads),

    loadMissingCards() {
      for (const { id } of listEnrolledCourses(context)) {
        if (!isWithdrawn(id)) textLoader.clearFailure(id);
      }
      startTextLoads();
    },

    async resolveCardMedia(card) {
      const canUseServer = networkStore.getState().isOnline && !isWithdrawn(card.courseId);
      const uris = await resolveCardMedia(context, card, canUseServer);
      // The server lacks a stored card's media if the course has a newer version or was withdrawn.
      const isMediaMissing = MEDIA_KINDS.some((kind) => card[`${kind}Id`] && !uris[`${kind}Uri`]);
      if (canUseServer && isMediaMissing) runInBackground(get().refreshEntry(card.courseId));
      return uris;
    },
  }));

  const unsubscribeFromUserData = userDataStore.subscribe((state, previousState) => {
    const { isSyncing, errorCode } = state.syncStatus;
    if (previousState.syncStatus.isSyncing && !isSyncing && errorCode === null) handleCompletedSync();
    else if (state.courses !== previousState.courses) startTextLoads();
  });
  const unsubscribeFromNetwork = networkStore.subscribe(store.getState().loadMissingCards);
  disposeSignal.addEventListener('abort', () => {
    unsubscribeFromUserData();
    unsubscribeFromNetwork();
  });
  startTextLoads();
  return store;
}
