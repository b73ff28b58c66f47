import fc from 'fast-check';

import { decodeShard, encodeShard, updateShard } from '@/data/checkpoint/progressShard';
import { toItemUpdate } from '@/data/checkpoint/ProgressTable';
import { MAX_TIMESTAMP } from '@/domain/localDate';
import { applyReviewLog, createReviewItem } from '@/domain/reviewItem';
import { GRADES, MAX_INTERVAL_DAYS, REVIEW_STATES } from '@/domain/scheduler';
import { createLog } from '@/tests/support/syncFixtures';

const timestampArbitrary = fc.integer({ min: 0, max: MAX_TIMESTAMP });

const itemArbitrary = fc.record({
  cardId: fc.uuid(),
  courseId: fc.constantFrom('course-1', 'course-2'),
  orderStamp: timestampArbitrary,
  lastLogId: fc.constantFrom('', 'log.1:a_b-c'),
  isSuspended: fc.boolean(),
  suspensionStamp: timestampArbitrary,
  schedule: fc.option(
    fc.record({
      repetitions: fc.nat(1000),
      easiness: fc.integer({ min: 130, max: 2000 }).map((hundredths) => hundredths / 100),
      intervalDays: fc.nat(MAX_INTERVAL_DAYS),
      dueAt: timestampArbitrary,
      lastGrade: fc.constantFrom(null, ...GRADES),
      lapses: fc.nat(1000),
      state: fc.constantFrom(...REVIEW_STATES),
    }),
  ),
});

const encodeItems = (items) => encodeShard(updateShard(new Map(), items.map(toItemUpdate), []));

test('every review item is decoded as it was encoded', () => {
  fc.assert(
    fc.property(fc.uniqueArray(itemArbitrary, { selector: (item) => item.cardId }), (items) => {
      const shard = decodeShard(encodeItems(items), 'key');

      expect(items.map(({ courseId, cardId }) => shard.get(courseId).getItem(cardId))).toEqual(items);
    }),
    { seed: 1 },
  );
});

test('the stored format, which installed apps depend on, stays the same', () => {
  const item = applyReviewLog(createReviewItem({ courseId: 'course-1', cardId: 'card-1' }), createLog());

  expect(encodeItems([item])).toBe('51\ncourse-1\n  mmadn6o0\ncard-1\n0,log-1,0,1,6y,1,4,0,2,');
});
