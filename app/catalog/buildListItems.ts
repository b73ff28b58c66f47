import type { CatalogEntry } from '@/domain/catalog/catalogEntry';
import type { Level } from '@/domain/level';

/** Publisher courses are listed by level, and user courses together after them. */
export type CatalogSection = Level | 'user';

export type CatalogListItem =
  | { readonly type: 'header'; readonly section: CatalogSection }
  | { readonly type: 'course'; readonly entry: CatalogEntry };

/** Omits the courses of blocked authors, and puts a header before each section of the sorted `entries`. */
export function buildListItems(
  entries: readonly CatalogEntry[],
  blockedAuthorIds: readonly string[],
): CatalogListItem[] {
  const items: CatalogListItem[] = [];
  let previousSection: CatalogSection | null = null;
  for (const entry of entries) {
    if (entry.ownerId !== null && blockedAuthorIds.includes(entry.ownerId)) continue;
    const section = entry.source === 'user' ? 'user' : entry.level;
    if (section !== null && section !== previousSection) items.push({ type: 'header', section });
    items.push({ type: 'course', entry });
    previousSection = section;
  }
  return items;
}
