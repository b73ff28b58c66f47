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
