import fc from 'fast-check';

import { compareCardPositions, getMovePositions, POSITION_STEP } from '@/domain/cardOrder';

function createCards(positions) {
  return positions.map((position, index) => ({ id: `card-${index}`, position })).sort(compareCardPositions);
}

test.each([0, 1, 3])('a move to index %i writes only the moved card', (targetIndex) => {
  const cards = createCards([1, 2, 3, 4].map((step) => step * POSITION_STEP));

  expect(getMovePositions(cards, 'card-2', targetIndex)).toMatchObject([{ id: 'card-2' }]);
});

test('a move gives the requested order even among adjacent and equal positions', () => {
  const positionsArbitrary = fc.array(fc.nat(6), { minLength: 1 });
  fc.assert(
    fc.property(positionsArbitrary, fc.nat(), fc.nat(), (positions, sourceChoice, targetChoice) => {
      const cards = createCards(positions);
      const targetIndex = targetChoice % cards.length;
      const expectedIds = cards.map((card) => card.id);
      const [movedId] = expectedIds.splice(sourceChoice % cards.length, 1);
      expectedIds.splice(targetIndex, 0, movedId);

      const writes = getMovePositions(cards, movedId, targetIndex);

      const movedCards = cards.map((card) => writes.find(({ id }) => id === card.id) ?? card);
      expect(movedCards.sort(compareCardPositions).map((card) => card.id)).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 500 },
  );
});
