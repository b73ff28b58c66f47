import { forEachSlice } from '@/data/collections';
import type { ImportedCard, ImportOptions, UserDatabase } from '@/data/userDatabase';
import type { CourseView } from '@/data/view/CourseView';
import { getAppendPosition, POSITION_STEP } from '@/domain/cardOrder';
import { deriveId } from '@/domain/ids';
import { toHundredths } from '@/domain/scheduler';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import type { Change, ChangeOfType } from '@/domain/sync/changes';
import type { Clock } from '@/services/clock';

import { checkCardLimit, toCardText } from './cardOperations';
import { deriveImportedCardId } from './deriveImportedCardId';
import { loadOwnCourseView, type OperationContext } from './operationContext';

const IDS_PER_SLICE = 400;
const CARDS_PER_SLICE = 2000;

type ImportOperations = Pick<UserDatabase, 'importCards' | 'countExistingSourceKeys'>;

/** Stops early if `signal` is aborted. */
async function deriveCardIds(
  clock: Clock,
  courseId: string,
  sourceKeys: readonly string[],
  { signal, onProgress }: ImportOptions = {},
): Promise<string[]> {
  const cardIds: string[] = [];
  for (const slice of splitIntoChunks(sourceKeys, IDS_PER_SLICE)) {
    if (signal?.aborted) break;
    cardIds.push(...slice.map((sourceKey) => deriveImportedCardId(courseId, sourceKey)));
    onProgress?.({ completedCount: cardIds.length, totalCount: sourceKeys.length });
    await clock.yieldToEventLoop();
  }
  return cardIds;
}

/** A tombstone is final, so a card that was deleted and is imported again takes the next id of a fixed chain. */
function skipDeletedIds(courseView: CourseView, firstCardId: string): string {
  let cardId = firstCardId;
  while (courseView.getCard(cardId)?.isDeleted) cardId = deriveId(cardId);
  return cardId;
}

function getImportedItem({
  schedule,
  isSuspended = false,
}: ImportedCard): ChangeOfType<'createCard'>['importedItem'] {
  if (!schedule) return isSuspended ? { schedule: null, isSuspended } : undefined;
  return { schedule: { ...schedule, easiness: toHundredths(schedule.easiness) / 100 }, isSuspended };
}

async function listCreations(
  clock: Clock,
  courseView: CourseView,
  cards: readonly ImportedCard[],
  firstCardIds: readonly string[],
): Promise<Change[]> {
  const { courseId } = courseView;
  const createdAt = clock.getTime();
  const firstPosition = getAppendPosition(courseView.listCards());
  const changesByCardId = new Map<string, Change>();

  await forEachSlice(clock, [...cards.keys()], CARDS_PER_SLICE, (indexes) => {
    for (const index of indexes) {
      const cardId = skipDeletedIds(courseView, firstCardIds[index]);
      if (courseView.getCard(cardId) || changesByCardId.has(cardId)) continue;
      const fields = {
        ...toCardText(cards[index]),
        position: firstPosition + changesByCardId.size * POSITION_STEP,
      };
      const importedItem = getImportedItem(cards[index]);
      changesByCardId.set(cardId, { type: 'createCard', courseId, cardId, fields, createdAt, importedItem });
    }
  });
  return [...changesByCardId.values()];
}

export function createImportOperations({ state, commitChanges }: OperationContext): ImportOperations {
  const { clock } = state;

  return {
    async importCards(courseId, cards, options = {}) {
      checkCardLimit(cards.length);
      const sourceKeys = cards.map((card) => card.sourceKey);
      const cardIds = await deriveCardIds(clock, courseId, sourceKeys, options);
      if (options.signal?.aborted) return { status: 'cancelled' };

      return state.runExclusive(async (view) => {
        const courseView = await loadOwnCourseView(view, courseId);
        const changes = await listCreations(clock, courseView, cards, cardIds);
        checkCardLimit(courseView.cardCount + changes.length);
        if (options.signal?.aborted) return { status: 'cancelled' };
        await commitChanges(changes);
        return {
          status: 'imported',
          addedCount: changes.length,
          existingCount: cards.length - changes.length,
        };
      });
    },

    async countExistingSourceKeys(courseId, sourceKeys) {
      if (state.view.getCourseView(courseId).cardCount === 0) return 0;
      const cardIds = await deriveCardIds(clock, courseId, sourceKeys);

      return state.runExclusive(async (view) => {
        const courseView = await loadOwnCourseView(view, courseId);
        let existingCount = 0;
        await forEachSlice(clock, cardIds, CARDS_PER_SLICE, (slice) => {
          existingCount += slice.filter((cardId) =>
            courseView.getCard(skipDeletedIds(courseView, cardId)),
          ).length;
        });
        return existingCount;
      });
    },
  };
}
