import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { hasCourseAccess } from '@/domain/access';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import {
  CARDS_PER_PAGE,
  type getCourseCardsContract,
  type getPreviewImagesContract,
  type ServedCard,
} from '@/domain/catalog/courseCards';
import { MEDIA_URL_LIFETIME_MS } from '@/domain/catalog/media';
import type { Caller } from '@/functions/src/common/authenticateCaller';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { readApplicableEntitlements } from '@/functions/src/entitlements/entitlementDocuments';
import { getSpeechMediaId } from '@/functions/src/media/mediaIds';
import type { MediaSettings } from '@/functions/src/media/mediaSettings';
import { createMediaUrl } from '@/functions/src/media/mediaUrls';
import type { SpeechRequest } from '@/functions/src/speech/speechSynthesizer';

import {
  listPageReferences,
  type PublishedCourseDocument,
  readCardPages,
  readPublishedCourse,
  type StoredCard,
} from './catalogDocuments';

export interface CatalogDependencies extends ServerDependencies {
  readonly mediaSettings: MediaSettings;
}

type SignUrl = (mediaId: string, speech?: SpeechRequest) => string;

function createUrlSigner({ mediaSettings, getTime }: CatalogDependencies, { requestHost }: Caller): SignUrl {
  const baseUrl = mediaSettings.getBaseUrl(requestHost);
  const expiresAt = getTime() + MEDIA_URL_LIFETIME_MS;
  return (mediaId, speech) =>
    createMediaUrl(baseUrl, mediaSettings.signingKey, { mediaId, expiresAt, speech });
}

function addMediaUrls(
  { speech, ...card }: StoredCard,
  signUrl: SignUrl,
): Omit<ServedCard, 'courseId' | 'position'> {
  const audioId = speech ? getSpeechMediaId(speech) : card.audioId;
  return {
    ...card,
    audioId,
    audioUrl: audioId && signUrl(audioId, speech),
    imageUrl: card.imageId && signUrl(card.imageId),
    videoUrl: card.videoId && signUrl(card.videoId),
  };
}

async function requirePublishedCourse(
  firestore: Firestore,
  courseId: string,
): Promise<PublishedCourseDocument> {
  const course = await readPublishedCourse(firestore, courseId);
  if (!course) throw new HttpsError('not-found', `No published course has courseId ${courseId}`);
  return course;
}

export async function getCourseCards(
  dependencies: CatalogDependencies,
  { courseId, pageIndex, pageLimit }: RequestOf<typeof getCourseCardsContract>,
  caller: Caller,
): Promise<ResponseOf<typeof getCourseCardsContract>> {
  const { firestore, getTime } = dependencies;
  const { userId } = caller;
  const course = await requirePublishedCourse(firestore, courseId);
  const entitlements = course.premium ? await readApplicableEntitlements(firestore, userId, courseId) : [];
  if (!hasCourseAccess(course, { userId, entitlements, now: getTime() })) {
    throw new HttpsError('permission-denied', `No active entitlement covers courseId ${courseId}`);
  }

  const pageReferences = listPageReferences(firestore, course).slice(pageIndex, pageIndex + pageLimit);
  const storedCards = await readCardPages(firestore, pageReferences);
  if (!storedCards) throw new HttpsError('unavailable', `Version ${course.version} was replaced; retry`);

  const signUrl = createUrlSigner(dependencies, caller);
  const { version, pageCount, cardCount, sizeBytes } = course;
  const cards = storedCards.map((card, index) => ({
    ...addMediaUrls(card, signUrl),
    courseId,
    position: pageIndex * CARDS_PER_PAGE + index,
  }));
  return { cards, version, pageCount, cardCount, sizeBytes };
}

export async function getPreviewImages(
  dependencies: CatalogDependencies,
  { courseId }: RequestOf<typeof getPreviewImagesContract>,
  caller: Caller,
): Promise<ResponseOf<typeof getPreviewImagesContract>> {
  const { previewCards } = await requirePublishedCourse(dependencies.firestore, courseId);
  const signUrl = createUrlSigner(dependencies, caller);
  const imageIds = previewCards.flatMap((card) => card.imageId ?? []);
  return { imageUrlsById: Object.fromEntries(imageIds.map((imageId) => [imageId, signUrl(imageId)])) };
}
