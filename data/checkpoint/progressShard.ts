import { groupItems } from '@/data/collections';
import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CardReference } from '@/domain/card';
import type { ReviewItem } from '@/domain/reviewItem';

import { ProgressSection } from './ProgressSection';

/** Sections by course id. */
export type ProgressShard = ReadonlyMap<string, ProgressSection>;

export interface ItemUpdate extends CardReference {
  /** Null removes the card's item. */
  readonly item: ReviewItem | null;
}

const LINES_PER_SECTION = 4;

/** A line with the length of the rest, then for each section a line with its course id and one for each column. */
export function encodeShard(shard: ProgressShard): string {
  const body = [...shard.values()]
    .map(({ courseId, columns }) => `\n${courseId}\n${columns.join('\n')}`)
    .join('');
  return body.length + body;
}

export function decodeShard(storedValue: string | null, key: string): ProgressShard {
  const text = storedValue?.trimEnd() ?? '';
  const lines = text.split('\n');
  if (lines[0] !== String(text.length - lines[0].length) || lines.length % LINES_PER_SECTION !== 1) {
    throw new UserDatabaseError(
      'corrupt_data',
      `Shard ${key} is missing or does not have its recorded length`,
    );
  }
  const shard = new Map<string, ProgressSection>();
  for (let index = 1; index < lines.length; index += LINES_PER_SECTION) {
    const courseId = lines[index];
    shard.set(
      courseId,
      new ProgressSection(courseId, [lines[index + 1], lines[index + 2], lines[index + 3]]),
    );
  }
  return shard;
}

export function updateShard(
  shard: ProgressShard,
  updates: readonly ItemUpdate[],
  deletedCourseIds: readonly string[],
): ProgressShard {
  const sections = new Map(shard);
  for (const [courseId, courseUpdates] of groupItems(updates, (update) => update.courseId)) {
    const itemsByCardId = new Map(courseUpdates.map(({ cardId, item }) => [cardId, item]));
    const section = (shard.get(courseId) ?? new ProgressSection(courseId)).applyUpdates(itemsByCardId);
    if (section.itemCount > 0) sections.set(courseId, section);
    else sections.delete(courseId);
  }
  for (const courseId of deletedCourseIds) sections.delete(courseId);
  return sections;
}
