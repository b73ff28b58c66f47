import { getCardSound } from '@/app/study/card/cardSides';

function createStudyCard(front, courseOverrides): any {
  return {
    card: { front },
    course: { langTo: 'en', cardKind: 'text', isReversed: false, ...courseOverrides },
  };
}

test('a text card has its sound from the start', () => {
  const sound = getCardSound(createStudyCard('spoon', {}), 'file:///spoon.mp3', false);
  expect(sound).toEqual({ text: 'spoon', lang: 'en', uri: 'file:///spoon.mp3' });
});

test.each([
  ['a reversed card', 'spoon', { isReversed: true }, 'spoon'],
  ['an image card', 'spoon', { cardKind: 'image' }, 'spoon'],
  ['a card with a gap', 'I ___ a student.', {}, 'I … a student.'],
])('%s has its sound only with the answer', (_name, front, courseOverrides, expectedText) => {
  const studyCard = createStudyCard(front, courseOverrides);
  expect(getCardSound(studyCard, null, false)).toBeNull();
  expect(getCardSound(studyCard, null, true)).toMatchObject({ text: expectedText });
});

test.each([
  ['zamek (budowla; m)', 'zamek'],
  ['〜から', 'から'],
  ['비록 -지만', '비록 지만'],
  ['Lieblings-', 'Lieblings'],
  ['T-shirt', 'T-shirt'],
  ['I ___ a student.\n(be)', 'I … a student.'],
])('the publisher card "%s" is spoken without its notation', (front, expectedText) => {
  expect(getCardSound(createStudyCard(front, { ownerId: null }), null, true)?.text).toBe(expectedText);
});

test("a user's card is spoken with its parentheses", () => {
  expect(getCardSound(createStudyCard('(to) run', { ownerId: 'user' }), null, true)?.text).toBe('(to) run');
});
