import type { CourseSource } from '@/domain/catalog/courseSource';

import { loadMediaFiles } from './mediaFiles';
import { buildDefinitionCourses } from './series/definitionCourses';
import { buildExamCourses } from './series/examCourses';
import { buildGrammarCourses } from './series/grammarCourses';
import { buildImageCourses } from './series/imageCourses';
import { buildPhraseCourses } from './series/phraseCourses';
import { buildVideoCourses } from './series/videoCourses';
import { buildVocabularyCourses } from './series/vocabularyCourses';

/** Combines the tables in sources/ into every publisher course. */
export async function buildPublisherCourses(): Promise<CourseSource[]> {
  const mediaFiles = await loadMediaFiles();
  const courses = [
    ...buildVocabularyCourses(),
    ...buildImageCourses(),
    ...buildPhraseCourses(),
    ...buildVideoCourses(),
    ...buildDefinitionCourses(),
    ...buildGrammarCourses(),
    ...buildExamCourses(),
  ];
  return courses.map((course) => ({ ...course, mediaFiles }));
}
