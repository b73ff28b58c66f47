import type { Card } from '@/domain/card';
import type { Grade } from '@/domain/scheduler';

const IMAGE_CHOICE_COUNT = 4;

/** A correct choice can be a guess, so it gets the grade that leaves the easiness unchanged. */
const CORRECT_CHOICE_GRADE: Grade = 4;
const INCORRECT_CHOICE_GRADE: Grade = 2;

export function getChoiceGrade(isCorrect: boolean): Grade {
  return isCorrect ? CORRECT_CHOICE_GRADE : INCORRECT_CHOICE_GRADE;
}

function shuffleCards(cards: readonly Card[], getRandomNumber: () => number): Card[] {
  return cards
    .map((card) => ({ card, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ card }) => card);
}

/**
 * Returns `card` and three of `courseCards` in random order, no two with the same image or word.
 * Returns none if `card` has no image or the course has too few.
 */
export function selectImageChoices(
  card: Card,
  courseCards: readonly Card[],
  getRandomNumber: () => number,
): Card[] {
  if (!card.imageId) return [];

  const choices = [card];
  for (const candidate of shuffleCards(courseCards, getRandomNumber)) {
    const isDistinct = choices.every(
      ({ imageId, front }) => imageId !== candidate.imageId && front !== candidate.front,
    );
    if (candidate.imageId && isDistinct) choices.push(candidate);
    if (choices.length === IMAGE_CHOICE_COUNT) return shuffleCards(choices, getRandomNumber);
  }
  return [];
}
