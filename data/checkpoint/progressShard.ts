import { z } from 'zod';

import { groupItems } from '@/data/collections';
import { parseStoredJson } from '@/data/DatabaseStorage';
import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CardReference } from '@/domain/card';
import type { ReviewItem } from '@/domain/reviewItem';

import type { DueKey } from './progressRow';
import { ProgressSection } from './ProgressSection';

/** Sections by course id. */
export type ProgressShard = ReadonlyMap<string, ProgressSection>;

export interface ItemUpdate extends CardReference {
  /** Null removes the card's item. */
  readonly item: ReviewItem | null;
}

type SectionHeader = [
  courseId: string,
  dueKeys: readonly DueKey[],
  cardIdColumnLength: number,
  rowColumnLength: number,
];

function isSectionHeader(value: unknown): boolean {
  return Array.isArray(value) && typeof value[0] === 'string' && Array.isArray(value[1]);
}

const headerSchema = z.custom<SectionHeader[]>(
  (value) => Array.isArray(value) && value.every(isSectionHeader),
);

/** One line of JSON with the section headers, then each section's card id column and row column, one a line. */
export function encodeShard(shard: ProgressShard): string {
  const sections = [...shard.values()];
  const headers = sections.map(({ courseId, dueKeys, cardIdColumn, rowColumn }): SectionHeader => [
    courseId,
    dueKeys,
    cardIdColumn.length,
    rowColumn.length,
  ]);
  const columns = sections.flatMap((section) => [section.cardIdColumn, section.rowColumn]);
  return [JSON.stringify(headers), ...columns].join('\n');
}

export function decodeShard(text: string | null, key: string): ProgressShard {
  const lines = (text ?? '').trimEnd().split('\n');
  const shard = new Map<string, ProgressSection>();
  parseStoredJson(lines[0], headerSchema, key).forEach((header, index) => {
    const [courseId, dueKeys, cardIdColumnLength, rowColumnLength] = header;
    const cardIdColumn = lines[2 * index + 1];
    const rowColumn = lines[2 * index + 2];
    if (cardIdColumn?.length !== cardIdColumnLength || rowColumn?.length !== rowColumnLength) {
      throw new UserDatabaseError(
        'corrupt_data',
        `The columns of ${courseId} in ${key} do not match their header`,
      );
    }
    shard.set(courseId, new ProgressSection(courseId, dueKeys, cardIdColumn, rowColumn));
  });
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
    if (section.dueKeys.length > 0) sections.set(courseId, section);
    else sections.delete(courseId);
  }
  for (const courseId of deletedCourseIds) sections.delete(courseId);
  return sections;
}
