import { buildCourseListItems } from '@/app/myCourses/buildCourseListItems';
import { rankOwnCourses } from '@/domain/courseList';

const COURSES = [
  { id: 'basics', kind: 'catalog', title: 'Español básico', langTo: 'es', startedAt: 1 },
  { id: 'kitchen', kind: 'own', title: 'Kitchen', langTo: 'es', startedAt: 2 },
  { id: 'verbs', kind: 'own', title: 'Verbs', langTo: 'es', startedAt: 3 },
  { id: 'cafe', kind: 'own', title: 'Au café', langTo: 'fr', startedAt: 4 },
];

function listKeys(options) {
  const defaults = {
    courses: COURSES,
    downloadedCourseIds: new Set(['basics']),
    collapsedSections: [],
    query: '',
  };
  return buildCourseListItems({ ...defaults, ...options }).map((item) => item.key);
}

test('lists each section with its courses, the newest first', () => {
  expect(listKeys({})).toEqual([
    ...['enrolled', 'enrolled:basics'],
    ...['own', 'own:cafe', 'own:verbs', 'own:kitchen'],
    ...['downloaded', 'downloaded:basics'],
  ]);
});

test('gives an empty section a row that explains it', () => {
  expect(listKeys({ downloadedCourseIds: new Set() }).slice(-2)).toEqual(['downloaded', 'downloaded/empty']);
});

test('keeps only the header of a collapsed section', () => {
  expect(listKeys({ collapsedSections: ['enrolled', 'own'] })).toEqual([
    'enrolled',
    'own',
    'downloaded',
    'downloaded:basics',
  ]);
});

test('a search ignores case, accents and collapsed sections', () => {
  expect(listKeys({ query: 'CAFE', collapsedSections: ['own'] })).toEqual(['own', 'own:cafe']);
});

test('ranks own courses in the preferred language first, then the newest', () => {
  expect(rankOwnCourses(COURSES, 'es').map((course) => course.id)).toEqual(['verbs', 'kitchen', 'cafe']);
});
