import { canReverseCourse } from '@/domain/studyDirection';

test.each([
  ['text', null, true],
  ['text', 'phrasebook', true],
  ['text', 'grammar', false],
  ['image', 'picture', false],
  ['video', 'film', false],
  ['kids', 'kids', false],
])('a course of %s cards in the series %s can be reversed: %s', (cardKind, series, expected) => {
  expect(canReverseCourse({ cardKind, series })).toBe(expected);
});
