import type { Card } from './card';

/** The gap between appended cards. It can be halved 20 times before a neighbour has to move. */
export const POSITION_STEP = 2 ** 20;

type CardPosition = Pick<Card, 'id' | 'position'>;

/** The id breaks ties, which arise when two devices append offline. */
export function compareCardPositions(first: CardPosition, second: CardPosition): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

export function getAppendPosition(sortedCards: readonly CardPosition[]): number {
  return (sortedCards.at(-1)?.position ?? 0) + POSITION_STEP;
}

/**
 * Returns the positions to write so that `cardId` ends at `targetIndex`: that of the moved card alone, unless
 * no integer is free there, in which case the following cards move up to the first gap that is wide enough.
 */
export function getMovePositions(
  sortedCards: readonly CardPosition[],
  cardId: string,
  targetIndex: number,
): CardPosition[] {
  const otherCards = sortedCards.filter((card) => card.id !== cardId);
  const startIndex = Math.max(0, Math.min(targetIndex, otherCards.length));
  if (sortedCards[startIndex]?.id === cardId) return [];
  if (startIndex === 0) return [{ id: cardId, position: otherCards[0].position - POSITION_STEP }];

  const lowerPosition = otherCards[startIndex - 1].position;
  const movedIds = [cardId];
  let step = POSITION_STEP;
  for (const nextCard of otherCards.slice(startIndex)) {
    const availableStep = Math.floor((nextCard.position - lowerPosition) / (movedIds.length + 1));
    if (availableStep >= 1) {
      step = availableStep;
      break;
    }
    movedIds.push(nextCard.id);
  }
  return movedIds.map((id, index) => ({ id, position: lowerPosition + (index + 1) * step }));
}
