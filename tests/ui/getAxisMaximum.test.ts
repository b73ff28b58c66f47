import { getAxisMaximum } from '@/app/statistics/getAxisMaximum';

test.each([
  [0, 2],
  [1, 2],
  [3, 4],
  [9, 10],
  [10, 10],
  [11, 12],
  [47, 50],
  [130, 160],
  [8100, 10_000],
])('the axis for a maximum of %d ends at %d', (maxValue, expectedMaximum) => {
  expect(getAxisMaximum(maxValue)).toBe(expectedMaximum);
});
