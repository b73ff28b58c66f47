import type { UserDatabase } from '@/data/userDatabase';
import { UserDatabaseError } from '@/data/userDatabaseError';
import type { CardText, CardTextInput } from '@/domain/card';
import { getAppendPosition, getMovePositions } from '@/domain/cardOrder';
import { MAX_CARDS_PER_COURSE } from '@/domain/course';
import type { Change, ChangeOfType } from '@/domain/sync/changes';
import type { OwnCard } from '@/domain/sync/documents';
import { createFieldPatch } from '@/domain/sync/fieldPatch';

import { loadOwnCourseView, type OperationContext, requireCard } from './operationContext';

type CardOperations = Pick<UserDatabase, 'addCard' | 'updateCard' | 'deleteCards' | 'moveCard'>;

export function checkCardLimit(cardCount: number): void {
  if (cardCount > MAX_CARDS_PER_COURSE) {
    throw new UserDatabaseError(
      'card_limit_exceeded',
      `A course holds at most ${MAX_CARDS_PER_COURSE} cards, requested ${cardCount}`,
    );
  }
}

export function toCardText({ front, back, example = '', note = '' }: CardTextInput): CardText {
  return { front, back, example, note };
}

function listCardChanges(card: OwnCard, fields: ChangeOfType<'updateCard'>['fields'], now: number): Change[] {
  const patch = createFieldPatch(card, fields, now);
  return patch ? [{ type: 'updateCard', courseId: card.courseId, cardId: card.id, ...patch }] : [];
}

export function createCardOperations({ state, commitChanges }: OperationContext): CardOperations {
  const { clock } = state;

  return {
    addCard: (courseId, text) =>
      state.runExclusive(async (view) => {
        const courseView = await loadOwnCourseView(view, courseId);
        checkCardLimit(courseView.cardCount + 1);
        const cardId = state.createId();
        const fields = { ...toCardText(text), position: getAppendPosition(courseView.listCards()) };
        await commitChanges([{ type: 'createCard', courseId, cardId, fields, createdAt: clock.getTime() }]);
        return requireCard(courseView, cardId);
      }),

    updateCard: ({ courseId, cardId }, changes) =>
      state.runExclusive(async (view) => {
        const card = await requireCard(await loadOwnCourseView(view, courseId), cardId);
        await commitChanges(listCardChanges(card, changes, clock.getTime()));
      }),

    deleteCards: (courseId, cardIds) =>
      state.runExclusive(async (view) => {
        const courseView = await loadOwnCourseView(view, courseId);
        const existingCardIds = cardIds.filter((cardId) => courseView.getLiveCard(cardId));
        await commitChanges(existingCardIds.map((cardId) => ({ type: 'deleteCard', courseId, cardId })));
      }),

    moveCard: ({ courseId, cardId }, targetIndex) =>
      state.runExclusive(async (view) => {
        const courseView = await loadOwnCourseView(view, courseId);
        await requireCard(courseView, cardId);
        const now = clock.getTime();
        const changes: Change[] = [];
        for (const { id, position } of getMovePositions(courseView.listCards(), cardId, targetIndex)) {
          changes.push(...listCardChanges(await requireCard(courseView, id), { position }, now));
        }
        await commitChanges(changes);
      }),
  };
}
