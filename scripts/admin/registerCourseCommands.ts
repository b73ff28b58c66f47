import type { Command } from 'commander';

import { buildPublisherCourses } from '@/content/buildPublisherCourses';
import type { CourseSource } from '@/domain/catalog/courseSource';
import {
  getCatalogCollection,
  listPageReferences,
  readCardPages,
  readPublishedCourse,
} from '@/functions/src/catalog/catalogDocuments';
import { importCourses } from '@/functions/src/catalog/importCourse';
import { revokeTakedown, withdrawCourse } from '@/functions/src/catalog/withdrawCourse';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { readCourseDirectory } from './readCourseDirectory';

const LISTED_FIELDS = ['title', 'langFrom', 'langTo', 'version', 'cardCount', 'premium', 'productId'];

async function importAndReport(
  dependencies: ServerDependencies,
  sources: readonly CourseSource[],
): Promise<void> {
  const results = await importCourses(dependencies, sources);
  results.forEach((result, index) => {
    const outcome =
      'version' in result ? `${result.status}, version ${result.version}` : 'skipped, taken down';
    console.log(`${result.courseId}  ${sources[index].manifest.key}: ${outcome}`);
  });
}

export function registerCourseCommands(program: Command, dependencies: ServerDependencies): void {
  const courses = program.command('courses').description('manage the catalog');

  courses
    .command('import <directories...>')
    .description('create or update publisher courses from course directories')
    .action(async (directories: string[]) => {
      await importAndReport(dependencies, await Promise.all(directories.map(readCourseDirectory)));
    });

  courses
    .command('import-content')
    .description('create or update the publisher courses that are built from content/')
    .action(async () => {
      await importAndReport(dependencies, await buildPublisherCourses());
    });

  courses
    .command('list')
    .description('list the publisher courses with their ids')
    .action(async () => {
      const query = getCatalogCollection(dependencies.firestore).where('source', '==', 'publisher');
      const { docs } = await query.select(...LISTED_FIELDS).get();
      console.table(Object.fromEntries(docs.map((course) => [course.id, course.data()])), LISTED_FIELDS);
    });

  courses
    .command('show <courseId>')
    .description("print a published course's details and cards")
    .action(async (courseId: string) => {
      const { firestore } = dependencies;
      const course = await readPublishedCourse(firestore, courseId);
      if (!course) throw new Error(`No published course has the id ${courseId}`);
      const { title, description, authorName, ownerId, version } = course;
      const cards = await readCardPages(firestore, listPageReferences(firestore, course));
      // console.dir escapes control characters, so a user's text cannot control the terminal.
      console.dir(
        { title, description, authorName, ownerId, version, cards },
        { depth: null, maxArrayLength: null },
      );
    });

  courses
    .command('take-down <courseId>')
    .description("delete the catalog's copy of a course and prevent publishing it again")
    .action(async (courseId: string) => {
      const wasFound = await withdrawCourse(dependencies.firestore, courseId, { isTakenDown: true });
      if (!wasFound) throw new Error(`No course has the id ${courseId}`);
      console.log(`Took down ${courseId}`);
    });

  courses
    .command('allow <courseId>')
    .description('let a course that was taken down be published or imported again')
    .action(async (courseId: string) => {
      if (!(await revokeTakedown(dependencies.firestore, courseId))) {
        throw new Error(`No course with the id ${courseId} was taken down`);
      }
      console.log(`${courseId} can be published again`);
    });
}
