import { canReverseCourse, orientCardText } from '@/domain/studyDirection';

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

test.each([
  ['en/es', 'en/es', 'first'],
  ['en/es', 'es/en', 'second'],
  ['en/es', 'fr/en', 'first'],
  ['en/en', 'en/en', 'first'],
])(
  'a card in %s saved to a course in %s has its %s side as the front',
  (sourcePair, coursePair, expectedFront) => {
    const [source, course] = [sourcePair, coursePair].map((pair) => {
      const [langTo, langFrom] = pair.split('/');
      return { langTo, langFrom };
    });

    expect(orientCardText({ front: 'first', back: 'second' }, source, course).front).toBe(expectedFront);
  },
);
