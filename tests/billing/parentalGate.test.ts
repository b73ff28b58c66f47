import { createGateQuestion, isCorrectGateAnswer } from '@/domain/billing/parentalGate';

test('questions range from 13 × 4 to 19 × 9', () => {
  expect(createGateQuestion(() => 0)).toEqual({ firstFactor: 13, secondFactor: 4 });
  expect(createGateQuestion(() => 0.999)).toEqual({ firstFactor: 19, secondFactor: 9 });
});

test.each([
  [' 91 ', true],
  ['٩١', true],
  ['९१', true],
  ['19', false],
  ['9x', false],
  ['', false],
])('"%s" is the answer to 13 × 7: %s', (answer, expected) => {
  expect(isCorrectGateAnswer({ firstFactor: 13, secondFactor: 7 }, answer)).toBe(expected);
});
