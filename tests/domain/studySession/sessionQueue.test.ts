import {
  applyCourseLocks,
  createSessionQueue,
  getCurrentEntry,
  moveInQueue,
  removeCurrentEntry,
  requeueCurrentEntry,
} from '@/domain/studySession/sessionQueue';

/** Each letter is a card. Upper-case cards belong to the course "premium". */
function createQueue(letters) {
  return createSessionQueue(
    [...letters].map((cardId) => ({
      cardId,
      courseId: /[A-Z]/.test(cardId) ? 'premium' : 'free',
      kind: 'due',
    })),
  );
}

/** The order in which the cards appear if each one passes. */
function getStudyOrder(queue) {
  const entry = getCurrentEntry(queue);
  return entry ? entry.cardId + getStudyOrder(removeCurrentEntry(queue)) : '';
}

test.each([
  ['abcdefgh', 'bcdefagh'],
  ['abc', 'bca'],
  ['a', 'a'],
])('failing the first card of %s gives %s', (letters, expectedOrder) => {
  expect(getStudyOrder(requeueCurrentEntry(createQueue(letters)))).toBe(expectedOrder);
});

test('a failed last card returns after the skipped cards', () => {
  const queue = moveInQueue(moveInQueue(createQueue('abc'), 1), 1);
  expect(getStudyOrder(requeueCurrentEntry(queue))).toBe('abc');
});

test('a move past either end changes nothing', () => {
  const queue = createQueue('a');
  expect(moveInQueue(queue, -1)).toBe(queue);
  expect(moveInQueue(queue, 1)).toBe(queue);
});

test('the counts follow a card from due to repeat to done', () => {
  const queue = requeueCurrentEntry(createQueue('ab'));
  expect(queue.counts).toEqual({ due: 1, new: 0, repeat: 1 });
  expect(removeCurrentEntry(removeCurrentEntry(queue)).counts).toEqual({ due: 0, new: 0, repeat: 0 });
});

test('locking another course keeps the current card', () => {
  const queue = moveInQueue(moveInQueue(createQueue('aBcDe'), 1), 1);
  expect(getStudyOrder(applyCourseLocks(queue, ['premium']))).toBe('cea');
});

test('unlocking a course appends its cards', () => {
  const queue = applyCourseLocks(createQueue('AbCd'), ['premium']);
  expect(getStudyOrder(applyCourseLocks(queue, []))).toBe('bdAC');
});

test('grades read and copy as many entries in a queue of 50,000 as in a queue of 500', () => {
  function countWork(entryCount) {
    const work = { readCount: 0, copyCount: 0 };
    const initialQueue = createSessionQueue(
      Array.from({ length: entryCount }, (_, index) => ({
        cardId: `${index}`,
        courseId: 'free',
        kind: 'due',
      })),
    );
    const tail = new Proxy(initialQueue.tail, {
      get(target, property) {
        work.readCount++;
        return target[property];
      },
    });
    let queue = { ...initialQueue, tail };
    for (let gradeIndex = 0; gradeIndex < 100; gradeIndex++) {
      queue = applyCourseLocks(
        gradeIndex % 4 === 0 ? requeueCurrentEntry(queue) : removeCurrentEntry(queue),
        [],
      );
      work.copyCount += queue.head.length;
    }
    return work;
  }
  expect(countWork(50_000)).toEqual(countWork(500));
});
