import { collection, getDocs, limit, orderBy, query, startAfter, where } from 'firebase/firestore/lite';

import { catalogEntrySchema } from '@/domain/catalog/catalogEntry';
import { buildCatalogConditions, CATALOG_PAGE_SIZE, CATALOG_SORT_FIELD } from '@/domain/catalog/catalogQuery';
import { matchesSearchText } from '@/domain/catalog/searchTokens';
import type { Catalog } from '@/services/catalog';

import type { FirebaseClient } from './firebaseClient';
import { runBackendRequest } from './runBackendRequest';

export function createFirebaseCatalog(client: FirebaseClient): Catalog {
  const courses = collection(client.firestore, 'courses');

  return {
    async listEntries(filters, cursor) {
      const pageQuery = query(
        courses,
        ...buildCatalogConditions(filters).map(({ field, operator, value }) => where(field, operator, value)),
        orderBy(CATALOG_SORT_FIELD),
        ...(cursor === null ? [] : [startAfter(cursor)]),
        limit(CATALOG_PAGE_SIZE),
      );
      const { docs } = await runBackendRequest(client, getDocs(pageQuery));
      return {
        // An entry that this release cannot parse, such as one with a newer card kind, is not listed.
        entries: docs
          .flatMap((snapshot) => catalogEntrySchema.safeParse(snapshot.data()).data ?? [])
          .filter((entry) => matchesSearchText(entry.title, filters.searchText)),
        nextCursor: docs[CATALOG_PAGE_SIZE - 1]?.get(CATALOG_SORT_FIELD) ?? null,
      };
    },

    async getEntry(courseId) {
      // A query, because the rules answer a direct read of a missing or unpublished entry with an error.
      const entryQuery = query(courses, where('published', '==', true), where('id', '==', courseId));
      const { docs } = await runBackendRequest(client, getDocs(entryQuery));
      return docs.length === 0 ? null : catalogEntrySchema.parse(docs[0].data());
    },
  };
}
