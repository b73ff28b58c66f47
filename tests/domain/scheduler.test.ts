import { scheduleReview, scheduleSchema } from '@/domain/scheduler';
import { createSchedule, START_TIME } from '@/tests/support/syncFixtures';

/** Reviews a new card on each due date, and returns the schedule after each grade. */
function applyGrades(grades) {
  let schedule = null;
  return grades.map((grade) => (schedule = scheduleReview(schedule, grade, schedule?.dueAt ?? START_TIME)));
}

test.each([
  { grades: [5, 5, 5], expected: [1, 6, 16] },
  { grades: [4, 4, 4], expected: [1, 6, 15] },
  { grades: [2, 1, 3, 4, 4, 3], expected: [1, 1, 1, 6, 9, 14] },
])('grades $grades give the intervals $expected', ({ grades, expected }) => {
  expect(applyGrades(grades).map((schedule) => schedule.intervalDays)).toEqual(expected);
});

test.each([
  [0, 1.7],
  [1, 1.96],
  [2, 2.18],
  [3, 2.36],
  [4, 2.5],
  [5, 2.6],
])('grade %i takes a new card to easiness %f', (grade, expected) => {
  expect(scheduleReview(null, grade, START_TIME).easiness).toBe(expected);
});

test('easiness stops at 1.3', () => {
  expect(applyGrades([0, 0]).at(-1).easiness).toBe(1.3);
});

test('twenty perfect grades stop at 36,500 days with a valid due date', () => {
  expect(scheduleSchema.parse(applyGrades(Array(20).fill(5)).at(-1)).intervalDays).toBe(36_500);
});

test('grade 2 is a lapse, due one day after the review', () => {
  expect(scheduleReview(createSchedule(), 2, START_TIME)).toEqual({
    repetitions: 0,
    easiness: 2.18,
    intervalDays: 1,
    dueAt: Date.parse('2026-03-03T09:00:00Z'),
    lastGrade: 2,
    lapses: 1,
    state: 'learning',
  });
});

test('grade 3 passes, with the easiness from before the grade', () => {
  expect(scheduleReview(createSchedule(), 3, START_TIME)).toMatchObject({
    repetitions: 4,
    intervalDays: 25,
    lapses: 0,
    state: 'review',
  });
});

test.each([-1, 6, 2.5, NaN])('refuses the grade %f', (grade) => {
  expect(() => scheduleReview(null, grade, START_TIME)).toThrow(RangeError);
});
