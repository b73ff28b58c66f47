import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { getPublishedCourseId } from '@/domain/catalog/catalogIds';
import {
  publishCourseContract,
  type PublishForm,
  type PublishOutcome,
  unpublishCourseContract,
} from '@/domain/catalog/publishing';
import { type CatalogEntryResult, useCatalogEntry } from '@/hooks/useCatalogEntry';
import { useUserData } from '@/hooks/useUserData';

export interface Publication extends CatalogEntryResult {
  /** Both actions reject if the server cannot be reached. */
  publishCourse(form: PublishForm): Promise<PublishOutcome>;
  unpublishCourse(): Promise<void>;
}

/** The catalog's copy of the own course `courseId`. */
export function usePublication(courseId: string): Publication {
  const { backend } = useServices();
  const { database, downloadsStore } = useUserStores();
  const userId = useUserData((state) => state.userId);
  const catalogCourseId = getPublishedCourseId(userId, courseId);

  return {
    ...useCatalogEntry(catalogCourseId),

    async publishCourse({ displayName, level }) {
      await database.updateProfile({ displayName });
      // The server publishes its own copy of the course, so every edit has to reach it first.
      const syncOutcome = await database.sync();
      if (syncOutcome.status === 'failed') throw new Error(`Sync failed with ${syncOutcome.errorCode}`);

      const outcome = await backend.callFunction(publishCourseContract, { courseId, level });
      if (outcome.status === 'published') await downloadsStore.getState().refreshEntry(catalogCourseId);
      return outcome;
    },

    async unpublishCourse() {
      await backend.callFunction(unpublishCourseContract, { courseId });
      downloadsStore.getState().cacheEntry(catalogCourseId, null);
    },
  };
}
