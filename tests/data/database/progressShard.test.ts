import fc from 'fast-check';

import { ProgressShard } from '@/data/checkpoint/ProgressShard';
import { MAX_TIMESTAMP } from '@/domain/localDate';
import { GRADES, MAX_INTERVAL_DAYS, REVIEW_STATES } from '@/domain/scheduler';

const timestampArbitrary = fc.integer({ min: 0, max: MAX_TIMESTAMP });

const itemArbitrary = fc.record({
  cardId: fc.uuid(),
  courseId: fc.constant('course-1'),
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

test('every review item is decoded as it was encoded', () => {
  fc.assert(
    fc.property(fc.uniqueArray(itemArbitrary, { selector: (item) => item.cardId }), (items) => {
      const updates = new Map(items.map((item) => [item.cardId, item]));
      const storedValue = new ProgressShard('course-1').applyUpdates(updates).encodeShard();
      const shard = ProgressShard.decodeShard('course-1', storedValue);

      expect(items.map(({ cardId }) => shard.getItem(cardId))).toEqual(items);
    }),
    { seed: 1 },
  );
});
