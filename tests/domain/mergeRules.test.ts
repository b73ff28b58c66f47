import fc from 'fast-check';

import { applyReviewLog, applySuspension, createReviewItem } from '@/domain/reviewItem';
import { applyFieldPatch, createFieldPatch } from '@/domain/sync/fieldPatch';
import { createLog } from '@/tests/support/syncFixtures';

const ITEM = createReviewItem({ courseId: 'course-1', cardId: 'card-1' });
const CARD = { front: 'la olla', back: 'pot', fieldStamps: {} };
// A narrow range, so that stamps often tie.
const stampArbitrary = fc.integer({ min: 1, max: 3 });

test.each([
  {
    name: 'review logs',
    initialValue: ITEM,
    apply: applyReviewLog,
    changeArbitrary: fc
      .tuple(fc.nat(5), stampArbitrary)
      .map(([grade, reviewedAt]) => createLog({ id: `log-${grade}-${reviewedAt}`, grade, reviewedAt })),
  },
  {
    name: 'suspensions',
    initialValue: ITEM,
    apply: (item, [isSuspended, stamp]) => applySuspension(item, isSuspended, stamp),
    changeArbitrary: fc.tuple(fc.boolean(), stampArbitrary),
  },
  {
    name: 'field patches',
    initialValue: CARD,
    apply: applyFieldPatch,
    changeArbitrary: fc.record({
      fields: fc.record({ front: fc.string(), back: fc.string() }, { requiredKeys: [] }),
      stamp: stampArbitrary,
    }),
  },
])('the order and repetition of $name change nothing', ({ initialValue, apply, changeArbitrary }) => {
  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      const result = changes.reduce(apply, initialValue);

      expect([...changes].reverse().reduce(apply, initialValue)).toEqual(result);
      expect(changes.reduce(apply, result)).toBe(result);
    }),
    { seed: 1 },
  );
});

test('a patch holds only the changed fields, and outranks a stamp from a clock that was ahead', () => {
  const card = { ...CARD, fieldStamps: { back: 5000 } };

  expect(createFieldPatch(card, { front: 'la olla', back: 'pan' }, 100)).toEqual({
    fields: { back: 'pan' },
    stamp: 5001,
  });
});
