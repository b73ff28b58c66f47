import { parseCardIndex } from '@/app/courseEditor/parseCardIndex';

test.each([
  ['1', 0],
  [' 12 ', 11],
  ['١٢', 11],
  ['१२', 11],
  ['１２', 11],
])('"%s" of 12 cards is index %i', (text, expectedIndex) => {
  expect(parseCardIndex(text, 12)).toBe(expectedIndex);
});

test.each(['', '0', '13', '-1', '1.5', '1e1', 'top'])('"%s" of 12 cards is refused', (text) => {
  expect(parseCardIndex(text, 12)).toBeNull();
});
