import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readCourseDirectory } from '@/scripts/admin/readCourseDirectory';
import { createCourseSource } from '@/tests/support/courseSources';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'course-'));
  mkdirSync(path.join(directory, 'media'));
  writeFileSync(path.join(directory, 'course.json'), JSON.stringify(createCourseSource().manifest));
});

afterEach(() => rmSync(directory, { recursive: true }));

function readCourse(files) {
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(directory, name), content);
  return readCourseDirectory(directory);
}

test("a spreadsheet's export is read with its byte order mark, quotes and empty cells", async () => {
  const { cards } = await readCourse({
    'cards.csv': '\uFEFFkey,front,back,note\r\nhi,"Hi, ""you""",Cześć,\r\n,,,\r\n',
  });

  expect(cards).toEqual([{ key: 'hi', front: 'Hi, "you"', back: 'Cześć' }]);
});

test('the speech columns override or remove the audio', async () => {
  const { cards } = await readCourse({
    'cards.csv': 'key,front,back,speechText,speechLang\n1,猫,kot,ねこ,ja\n2,a,b,-,\n3,ciao,b,,it\n4,a,b,,',
  });

  expect(cards.map((card) => card.speech)).toEqual([
    { text: 'ねこ', lang: 'ja' },
    null,
    { text: 'ciao', lang: 'it' },
    undefined,
  ]);
});

test('only the media files that a card names are read', async () => {
  const { mediaFiles } = await readCourse({
    'cards.csv': 'key,front,back,imageFile\n1,cat,kot,cat.png',
    'media/cat.png': 'cat',
    'media/dog.png': 'dog',
  });

  expect([...mediaFiles.keys()]).toEqual(['cat.png']);
});

test.each([
  [
    'a path outside media/',
    { 'cards.csv': 'key,front,back,imageFile\n1,a,b,../a.png', 'a.png': 'a' },
    /not among/,
  ],
  [
    'an extra cell',
    { 'cards.csv': 'key,front,back\n1,a,b\n2,a,b,c' },
    /cards\.csv: near card 2: Too many fields/,
  ],
  [
    'text that is not UTF-8',
    { 'cards.csv': Buffer.from('key,front,back\n1,café,b', 'latin1') },
    /cards\.csv.*utf-8/,
  ],
  ['a missing card file', {}, /cards\.csv: ENOENT/],
  ['a malformed manifest', { 'course.json': '{' }, /course\.json/],
])('%s is refused with its cause', async (_description, files, expectedMessage) => {
  await expect(readCourse(files)).rejects.toThrow(expectedMessage);
});
