import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import type { CatalogFilters } from '@/domain/catalog/catalogQuery';

export interface CatalogPage {
  /** A search can leave a page short or empty although more pages follow. */
  readonly entries: readonly CatalogEntry[];
  /** Null after the last page. */
  readonly nextCursor: string | null;
}

/** Reads published catalog entries. A failed read rejects with a BackendError. */
export interface Catalog {
  listEntries(filters: CatalogFilters, cursor: string | null): Promise<CatalogPage>;
  /** Resolves to null if the course does not exist or is not published. */
  getEntry(courseId: string): Promise<CatalogEntry | null>;
}
