import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { devMediaSettings } from '@/dev/functions/devMediaSettings';
import { readEmulatorPorts } from '@/dev/launcher/emulatorEnvironment';
import { catalogEntrySchema } from '@/domain/catalog/catalogEntry';
import { readPublishedCourse } from '@/functions/src/catalog/catalogDocuments';
import { createCatalogFunctions } from '@/functions/src/catalog/createCatalogFunctions';
import { importCourse } from '@/functions/src/catalog/importCourse';
import { publishCourseContent } from '@/functions/src/publishing/publishCourseContent';

import { createCardSources, createCourseSource } from './courseSources';
import { callAsUser, server } from './server';

async function readCatalogEntry(courseId) {
  return catalogEntrySchema.parse(await readPublishedCourse(server.firestore, courseId));
}

/** Imports a publisher course and resolves to its catalog entry. Takes the options of createCourseSource. */
export async function importTestCourse(options = {}) {
  const { courseId } = await importCourse(server, createCourseSource(options));
  return readCatalogEntry(courseId);
}

/** Publishes a course of 10 cards as another user, and resolves to its catalog entry. */
export async function publishTestCourse({ userId = randomUUID(), authorName = 'Ola', ...courseFields } = {}) {
  const { catalogCourseId } = await publishCourseContent(server, {
    userId,
    authorName,
    level: 'A1',
    course: {
      id: randomUUID(),
      title: 'Shared set',
      description: '',
      langFrom: 'pl',
      langTo: 'en',
      ...courseFields,
    },
    cards: createCardSources(10).map(({ key, ...sides }) => ({ ...sides, id: key, example: '', note: '' })),
  });
  return readCatalogEntry(catalogCourseId);
}

/** Runs getCourseCards or getPreviewImages in this process. Its URLs point to the emulator's getMedia. */
export function callCatalogFunction(name, request, { userId = randomUUID(), time = Date.now() } = {}) {
  const baseUrl = devMediaSettings.getBaseUrl(`${LOOPBACK_HOST}:${readEmulatorPorts().functions}`);
  const mediaSettings = { ...devMediaSettings, getBaseUrl: () => baseUrl };
  return callAsUser(
    createCatalogFunctions({ ...server, mediaSettings, getTime: () => time })[name],
    userId,
    request,
  );
}

/** Resolves to the first page of a course. Takes the options of callCatalogFunction. */
export async function fetchCards(courseId, options) {
  return (await callCatalogFunction('getCourseCards', { courseId, pageIndex: 0 }, options)).cards;
}
