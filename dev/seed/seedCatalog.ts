import { buildPublisherCourses } from '@/content/buildPublisherCourses';
import { importCourses } from '@/functions/src/catalog/importCourse';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { publishSampleCourses } from './publishSampleCourses';

const SAMPLE_COURSE_COUNT = 1000;

/** Loads the publisher courses and the sample user courses once. An interrupted run is completed by the next. */
export async function seedCatalog(dependencies: ServerDependencies): Promise<void> {
  const completionMarker = dependencies.firestore.doc('devSeeds/catalog');
  if ((await completionMarker.get()).exists) return;

  console.log('Seeding the catalog');
  const publisherCourses = await buildPublisherCourses();
  await importCourses(dependencies, publisherCourses);
  const sampleCount = await publishSampleCourses(dependencies, publisherCourses, SAMPLE_COURSE_COUNT);
  await completionMarker.set({ seededAt: dependencies.getTime() });
  console.log(`Seeded ${publisherCourses.length} publisher courses and ${sampleCount} sample user courses`);
}
