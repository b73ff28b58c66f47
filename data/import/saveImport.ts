import type { UserDatabase } from '@/data/userDatabase';
import type { CardText } from '@/domain/card';
import type { CourseFields } from '@/domain/course';

import { ImportError } from './ImportError';
import type { PreviewCard } from './importPreview';
import type { ImportTask } from './ImportTask';

export type ImportDestination =
  | { readonly kind: 'existing'; readonly courseId: string }
  | { readonly kind: 'new'; readonly fields: CourseFields };

export interface ImportResult {
  readonly courseId: string;
  readonly addedCount: number;
  readonly existingCount: number;
}

function getTextKey({ front, back, example, note }: CardText): string {
  return [front, back, example, note].join('\u001f');
}

/** A typed card has no source key, so only its text shows that a course's own export is already in it. */
async function omitExistingTexts(
  database: UserDatabase,
  courseId: string,
  cards: readonly PreviewCard[],
  task: ImportTask,
): Promise<PreviewCard[]> {
  const existingKeys = new Set<string>();
  for (const card of await database.listCardsWithoutItems(courseId)) {
    existingKeys.add(getTextKey(card));
    if (task.isYieldDue()) await task.yieldIfDue('saving', 0);
  }
  const remainingCards: PreviewCard[] = [];
  for (const card of cards) {
    if (!existingKeys.has(getTextKey(card))) remainingCards.push(card);
    if (task.isYieldDue()) await task.yieldIfDue('saving', 0);
  }
  return remainingCards;
}

/** Counts the cards that an import into `courseId` would not add. */
export async function countExistingCards(
  database: UserDatabase,
  courseId: string,
  cards: readonly PreviewCard[],
  task: ImportTask,
): Promise<number> {
  const sourceKeys = (await omitExistingTexts(database, courseId, cards, task)).map((card) => card.sourceKey);
  return cards.length - sourceKeys.length + (await database.countExistingSourceKeys(courseId, sourceKeys));
}

async function addCards(
  database: UserDatabase,
  courseId: string,
  cards: readonly PreviewCard[],
  task: ImportTask,
): Promise<ImportResult> {
  const outcome = await database.importCards(
    courseId,
    await omitExistingTexts(database, courseId, cards, task),
    {
      signal: task.signal,
      onProgress: ({ completedCount, totalCount }) =>
        task.reportProgress('saving', completedCount / Math.max(1, totalCount)),
    },
  );
  if (outcome.status === 'cancelled') throw new ImportError('cancelled', 'The import was cancelled.');
  return { courseId, addedCount: outcome.addedCount, existingCount: cards.length - outcome.addedCount };
}

/** Adds all new cards or none. A failed or cancelled import leaves no empty course behind. */
export async function saveImport(
  database: UserDatabase,
  destination: ImportDestination,
  cards: readonly PreviewCard[],
  task: ImportTask,
): Promise<ImportResult> {
  if (destination.kind === 'existing') return addCards(database, destination.courseId, cards, task);
  const courseId = await database.createCourse(destination.fields);
  try {
    return await addCards(database, courseId, cards, task);
  } catch (error) {
    await database.deleteCourse(courseId);
    throw error;
  }
}
