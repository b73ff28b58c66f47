import { getStreakLength } from '@/domain/streak';

test.each([
  ['no reviews', [], 0],
  ['reviews through today', ['02-28', '03-01', '03-02'], 3],
  ['reviews through yesterday', ['02-28', '03-01'], 2],
  ['no review yesterday or today', ['02-27', '02-28'], 0],
  ['a gap', ['02-27', '03-01', '03-02'], 2],
  ['a review dated tomorrow, before travel to the west', ['03-01', '03-02', '03-03'], 3],
])('the streak on 2 March with %s', (_name, dates, expected) => {
  expect(getStreakLength(new Set(dates.map((date) => `2026-${date}`)), '2026-03-02')).toBe(expected);
});
