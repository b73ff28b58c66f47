import fc from 'fast-check';

import { sortInSlices } from '@/data/collections';
import { FakeClock } from '@/dev/fakes/FakeClock';

const compareNumbers = (first, second) => first - second;

test('sortInSlices gives the order of Array.sort for every slice size', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.nat(20), { size: 'medium' }),
    fc.integer({ min: 1, max: 8 }),
    async (numbers, sliceSize) => {
      expect(await sortInSlices(new FakeClock(0), numbers, sliceSize, compareNumbers)).toEqual(
        [...numbers].sort(compareNumbers),
      );
    },
  );
  await fc.assert(property, { seed: 1 });
});
