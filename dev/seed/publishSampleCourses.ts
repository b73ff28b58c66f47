import pLimit from 'p-limit';

import type { CourseSource } from '@/domain/catalog/courseSource';
import { MIN_PUBLISHED_CARD_COUNT } from '@/domain/catalog/publishing';
import { MAX_COURSE_TITLE_LENGTH } from '@/domain/course';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { type Publication, publishCourseContent } from '@/functions/src/publishing/publishCourseContent';

const AUTHOR_COUNT = 199;
const MAX_EXTRA_CARD_COUNT = 30;
const MAX_PARALLEL_PUBLICATIONS = 8;

/** Samples are free, so they reuse only the cards of free courses. */
function isSampleSource({ manifest, cards }: CourseSource): boolean {
  const hasEnoughCards = cards.length > MIN_PUBLISHED_CARD_COUNT + MAX_EXTRA_CARD_COUNT;
  return hasEnoughCards && !manifest.premium && manifest.langFrom !== manifest.langTo;
}

/** A run of consecutive cards from one of `sources`. Every third sample swaps the languages. */
function createSample(sources: readonly CourseSource[], sampleIndex: number): Publication {
  const { manifest, cards: sourceCards } = sources[sampleIndex % sources.length];
  const roundIndex = Math.floor(sampleIndex / sources.length);
  const isSwapped = roundIndex % 3 === 2;
  const cardCount = MIN_PUBLISHED_CARD_COUNT + (sampleIndex % (MAX_EXTRA_CARD_COUNT + 1));
  const startIndex = (roundIndex * MAX_EXTRA_CARD_COUNT) % (sourceCards.length - cardCount);
  const cards = sourceCards.slice(startIndex, startIndex + cardCount).map(({ key, front, back }) => ({
    id: key,
    front: isSwapped ? back : front,
    back: isSwapped ? front : back,
    example: '',
    note: '',
  }));
  const authorNumber = (sampleIndex % AUTHOR_COUNT) + 1;

  return {
    userId: `sample-author-${authorNumber}`,
    authorName: `Sample author ${authorNumber}`,
    level: manifest.level,
    course: {
      id: `sample-${sampleIndex}`,
      title: `Sample: ${cards[0].front} · ${cards[1].front}`.slice(0, MAX_COURSE_TITLE_LENGTH),
      description: 'A sample course, generated for development.',
      langFrom: isSwapped ? manifest.langTo : manifest.langFrom,
      langTo: isSwapped ? manifest.langFrom : manifest.langTo,
    },
    cards,
  };
}

/** Publishes `sampleCount` user courses, and resolves to how many passed the publishing checks. */
export async function publishSampleCourses(
  dependencies: ServerDependencies,
  publisherCourses: readonly CourseSource[],
  sampleCount: number,
): Promise<number> {
  const sources = publisherCourses.filter(isSampleSource);
  const limitConcurrency = pLimit(MAX_PARALLEL_PUBLICATIONS);
  const outcomes = await Promise.all(
    Array.from({ length: sampleCount }, (_, sampleIndex) =>
      limitConcurrency(() => publishCourseContent(dependencies, createSample(sources, sampleIndex))),
    ),
  );
  return outcomes.filter(({ status }) => status === 'published').length;
}
