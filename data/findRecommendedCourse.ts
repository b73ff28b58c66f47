import { type AccessContext, hasCourseAccess } from '@/domain/access';
import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import { type CatalogFilters, EMPTY_CATALOG_FILTERS } from '@/domain/catalog/catalogQuery';
import { selectFirstCourse } from '@/domain/catalog/recommendation';
import type { ProfileFields } from '@/domain/user';
import type { Catalog } from '@/services/catalog';

/** Looks for a publisher course at the user's level, then at any level. */
export async function findRecommendedCourse(
  catalog: Catalog,
  { nativeLang, targetLang, level }: Pick<ProfileFields, 'nativeLang' | 'targetLang' | 'level'>,
  accessContext: AccessContext,
): Promise<CatalogEntry | null> {
  const filters: CatalogFilters = {
    ...EMPTY_CATALOG_FILTERS,
    langFrom: nativeLang,
    langTo: targetLang,
    source: 'publisher',
  };

  async function findCourse(pageFilters: CatalogFilters): Promise<CatalogEntry | null> {
    const { entries } = await catalog.listEntries(pageFilters, null);
    return selectFirstCourse(entries, level, (entry) => !hasCourseAccess(entry, accessContext));
  }

  return (await findCourse({ ...filters, level })) ?? findCourse(filters);
}
