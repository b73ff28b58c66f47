import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Command } from 'commander';

import { getPublisherCourseId } from '@/domain/catalog/catalogIds';
import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import { registerCourseCommands } from '@/scripts/admin/registerCourseCommands';
import { publishTestCourse } from '@/tests/support/catalog';
import { createCourseSource } from '@/tests/support/courseSources';
import { server } from '@/tests/support/server';

let directory;
let courseId;

beforeEach(() => {
  const { manifest } = createCourseSource();
  courseId = getPublisherCourseId(manifest.key);
  directory = mkdtempSync(path.join(tmpdir(), 'course-'));
  writeFileSync(path.join(directory, 'course.json'), JSON.stringify(manifest));
  writeFileSync(path.join(directory, 'cards.csv'), 'key,front,back\ncat,cat,kot');
  jest.spyOn(console, 'log').mockImplementation(() => undefined);
});

afterEach(() => {
  rmSync(directory, { recursive: true });
  jest.restoreAllMocks();
});

function runCoursesCommand(...commandArguments) {
  const program = new Command();
  registerCourseCommands(program, server);
  return program.parseAsync(['courses', ...commandArguments], { from: 'user' });
}

test('import prints the id and whether the course changed', async () => {
  await runCoursesCommand('import', directory);
  await runCoursesCommand('import', directory);

  expect(console.log.mock.calls.flat()).toEqual([
    expect.stringMatching(`^${courseId} .*: created, version 1$`),
    expect.stringMatching(`^${courseId} .*: unchanged, version 1$`),
  ]);
});

test('import writes nothing if one of its directories is invalid', async () => {
  await expect(runCoursesCommand('import', directory, path.join(directory, 'missing'))).rejects.toThrow(
    'ENOENT',
  );

  expect(await readPublishedCourse(server.firestore, courseId)).toBeNull();
});

test('take-down withdraws a user course', async () => {
  const { id } = await publishTestCourse();

  await runCoursesCommand('take-down', id);

  expect(await readPublishedCourse(server.firestore, id)).toBeNull();
});

test.each(['show', 'take-down', 'allow'])('%s fails for an unknown id', async (commandName) => {
  await expect(runCoursesCommand(commandName, courseId)).rejects.toThrow(courseId);
});
