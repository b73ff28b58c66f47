import fc from 'fast-check';

import { selectImageChoices } from '@/domain/studySession/imageChoices';

function createCard(id, overrides = {}) {
  return {
    id,
    courseId: 'animals',
    position: 0,
    front: id,
    back: id,
    example: '',
    note: '',
    imageId: id,
    ...overrides,
  };
}

const CARDS = ['cat', 'dog', 'cow', 'hen'].map((id) => createCard(id));

test('offers the card and three others, whatever the random numbers', () => {
  const courseCards = [
    ...CARDS,
    createCard('kitten', { imageId: 'cat' }),
    createCard('tomcat', { front: 'cat' }),
    createCard('idea', { imageId: undefined }),
  ];
  const answerIndexes = new Set();
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat(999)), (numbers) => {
      const choices = selectImageChoices(CARDS[0], courseCards, () => numbers.next().value / 1000);
      expect(choices.map(({ id }) => id).sort()).toEqual(['cat', 'cow', 'dog', 'hen']);
      answerIndexes.add(choices.indexOf(CARDS[0]));
    }),
    { seed: 1 },
  );
  expect(answerIndexes).toEqual(new Set([0, 1, 2, 3]));
});

test('offers nothing in a course with three images', () => {
  expect(selectImageChoices(CARDS[0], CARDS.slice(0, 3), () => 0)).toEqual([]);
});

test('offers nothing for a card without an image', () => {
  expect(selectImageChoices(createCard('idea', { imageId: undefined }), CARDS, () => 0)).toEqual([]);
});
