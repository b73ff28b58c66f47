import { selectFirstCourse } from '@/domain/catalog/recommendation';

const ENTRIES = [
  { id: 'kids', series: 'kids', level: 'A1' },
  { id: 'travel', series: 'phrasebook', level: 'A1' },
  { id: 'beginner', series: 'comprehensive', level: 'A1', premium: true },
  { id: 'intensive', series: 'intensive', level: 'B1', premium: true },
  { id: 'exam', series: 'grammar', level: 'C2' },
];

test.each([
  ['A1', 'beginner'],
  ['B1', 'intensive'],
  ['C2', 'intensive'],
])('level %s gets the nearest general course', (level, expectedId) => {
  expect(selectFirstCourse(ENTRIES, level, () => false).id).toBe(expectedId);
});

test('a course that opens is preferred to a locked one of the same level', () => {
  expect(selectFirstCourse(ENTRIES, 'A1', (entry) => !!entry.premium).id).toBe('travel');
});

test("a children's course is never recommended", () => {
  expect(selectFirstCourse(ENTRIES.slice(0, 1), 'A1', () => false)).toBeNull();
});
