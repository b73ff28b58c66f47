import { isBackRedundant, splitInstruction } from '@/domain/cardDisplay';

test.each([
  { back: 'no', langFrom: 'es', expected: true },
  { back: 'no', langFrom: 'en', expected: false },
  { back: 'negación', langFrom: 'es', expected: false },
])(
  'isBackRedundant is $expected for the back $back in $langFrom of the Spanish "no"',
  ({ back, langFrom, expected }) => {
    expect(isBackRedundant({ front: 'no', back }, { langFrom, langTo: 'es' })).toBe(expected);
  },
);

test('splitInstruction separates the instruction of a gap-fill task', () => {
  expect(splitInstruction('Choose the right word\n\nWe ___ money.\n(raise / rise)')).toEqual({
    instruction: 'Choose the right word',
    text: 'We ___ money.\n(raise / rise)',
  });
});

test.each(['We ___ money.\n(raise)', 'Dear Ana,\n\nThank you.', 'I ___ here.\n\nYou ___ there.'])(
  'splitInstruction finds no instruction in %j',
  (front) => {
    expect(splitInstruction(front)).toEqual({ text: front });
  },
);
