import type { CardText } from '@/domain/card';
import { getCatalogCardId, getPublishedCourseId } from '@/domain/catalog/catalogIds';
import {
  checkPublishedCardCount,
  containsEmailAddress,
  type PublishOutcome,
} from '@/domain/catalog/publishing';
import type { CourseFields } from '@/domain/course';
import type { Level } from '@/domain/level';
import { saveCatalogCourse } from '@/functions/src/catalog/saveCatalogCourse';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';

import { findObjectionableTerm } from './findObjectionableTerm';

export interface Publication {
  readonly userId: string;
  readonly authorName: string;
  readonly course: CourseFields & { readonly id: string };
  readonly level: Level | null;
  /** In study order. */
  readonly cards: readonly (CardText & { readonly id: string })[];
}

/** Each side is checked in its own language only: "slut" is Swedish for "end". */
function findTermInPublication({ authorName, course, cards }: Publication): string | null {
  const listedTexts = [course.title, course.description, authorName];
  const studiedTexts = cards.flatMap(({ front, example }) => [front, example]);
  const nativeTexts = cards.flatMap(({ back, note }) => [back, note]);
  return (
    findObjectionableTerm([...listedTexts, ...studiedTexts], course.langTo) ??
    findObjectionableTerm([...listedTexts, ...nativeTexts], course.langFrom)
  );
}

/** Checks a user's course and copies its text, and no other field, into the catalog. */
export async function publishCourseContent(
  dependencies: ServerDependencies,
  publication: Publication,
): Promise<PublishOutcome> {
  const { userId, authorName, course, level, cards } = publication;
  const countStatus = checkPublishedCardCount(cards.length);
  if (countStatus) return { status: countStatus };
  if (containsEmailAddress(authorName)) return { status: 'invalid_author_name' };
  const term = findTermInPublication(publication);
  if (term) return { status: 'objectionable_content', term };

  const catalogCourseId = getPublishedCourseId(userId, course.id);
  const outcome = await saveCatalogCourse(dependencies, {
    details: {
      id: catalogCourseId,
      title: course.title,
      description: course.description,
      langFrom: course.langFrom,
      langTo: course.langTo,
      level,
      ownerId: userId,
      authorName,
      source: 'user',
      series: null,
      cardKind: 'text',
      kids: false,
      premium: false,
      productId: null,
      credits: [],
    },
    cards: cards.map(({ id, front, back, example, note }) => ({
      id: getCatalogCardId(catalogCourseId, id),
      front,
      back,
      example,
      note,
    })),
    mediaSizeBytes: 0,
  });
  return 'version' in outcome ? { status: 'published', catalogCourseId, version: outcome.version } : outcome;
}
