import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { getCatalogCardId, getPublisherCourseId } from '@/domain/catalog/catalogIds';
import { type CardSource, type CourseSource, parseCourseSource } from '@/domain/catalog/courseSource';
import { hasGap, MEDIA_KINDS } from '@/domain/catalog/media';
import { isKidsCourse } from '@/domain/catalog/series';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { MediaUploader } from '@/functions/src/media/MediaUploader';
import type { SpeechRequest } from '@/functions/src/speech/speechSynthesizer';

import { getCatalogCollection, type StoredCard } from './catalogDocuments';
import {
  MAX_COURSE_TEXT_BYTES,
  MAX_PAGE_BYTES,
  saveCatalogCourse,
  type SaveOutcome,
} from './saveCatalogCourse';

const MAX_PARALLEL_IMPORTS = 8;

export type ImportResult = Exclude<SaveOutcome, { status: 'too_large' }> & { readonly courseId: string };

interface UploadedMedia {
  readonly mediaIdsByFileName: ReadonlyMap<string | undefined, string>;
  readonly sizeBytes: number;
}

function selectSpeech(card: CardSource, langTo: string): SpeechRequest | undefined {
  if (card.speech) return { text: card.speech.text, lang: card.speech.lang ?? langTo };
  const isFrontSpoken = card.speech !== null && !card.audioFile && !card.videoFile && !hasGap(card.front);
  return isFrontSpoken ? { text: card.front, lang: langTo } : undefined;
}

/** A purchase names only its product, so a product must identify one course. */
async function assertProductIsUnused(
  firestore: Firestore,
  productId: string,
  courseId: string,
): Promise<void> {
  const { docs } = await getCatalogCollection(firestore).where('productId', '==', productId).select().get();
  const otherCourse = docs.find(({ id }) => id !== courseId);
  if (otherCourse) throw new Error(`productId "${productId}" already belongs to course ${otherCourse.id}`);
}

async function uploadMedia(
  { cards, mediaFiles }: CourseSource,
  uploader: MediaUploader,
): Promise<UploadedMedia> {
  const usedFileNames = new Set(cards.flatMap((card) => MEDIA_KINDS.map((kind) => card[`${kind}File`])));
  const mediaIdsByFileName = new Map<string, string>();
  const countedMediaIds = new Set<string>();
  let sizeBytes = 0;

  const usedFiles = [...mediaFiles].filter(([fileName]) => usedFileNames.has(fileName));
  await Promise.all(
    usedFiles.map(async ([fileName, bytes]) => {
      const mediaId = await uploader.uploadFile(fileName, bytes);
      mediaIdsByFileName.set(fileName, mediaId);
      if (!countedMediaIds.has(mediaId)) sizeBytes += bytes.length;
      countedMediaIds.add(mediaId);
    }),
  );
  return { mediaIdsByFileName, sizeBytes };
}

/** Creates or updates a publisher course. A repeated import changes nothing, and an invalid one throws. */
export async function importCourse(
  dependencies: ServerDependencies,
  courseSource: CourseSource,
  uploader: MediaUploader = new MediaUploader(dependencies.firestore),
): Promise<ImportResult> {
  const source = parseCourseSource(courseSource);
  const { key, ...manifest } = source.manifest;
  const courseId = getPublisherCourseId(key);
  if (manifest.productId) await assertProductIsUnused(dependencies.firestore, manifest.productId, courseId);

  const { mediaIdsByFileName, sizeBytes } = await uploadMedia(source, uploader);
  const cards = source.cards.map((card): StoredCard => ({
    id: getCatalogCardId(courseId, card.key),
    front: card.front,
    back: card.back,
    example: card.example ?? '',
    note: card.note ?? '',
    phoneticReading: card.phoneticReading || undefined,
    speech: selectSpeech(card, manifest.langTo),
    audioId: mediaIdsByFileName.get(card.audioFile),
    imageId: mediaIdsByFileName.get(card.imageFile),
    videoId: mediaIdsByFileName.get(card.videoFile),
  }));

  const outcome = await saveCatalogCourse(dependencies, {
    details: {
      ...manifest,
      id: courseId,
      source: 'publisher',
      ownerId: null,
      authorName: '',
      kids: isKidsCourse(manifest),
    },
    cards,
    mediaSizeBytes: sizeBytes,
  });
  if (outcome.status === 'too_large') {
    throw new Error(
      `Course "${key}" exceeds ${MAX_COURSE_TEXT_BYTES} bytes of text, or ${MAX_PAGE_BYTES} in one page of cards`,
    );
  }
  return { ...outcome, courseId };
}

export function importCourses(
  dependencies: ServerDependencies,
  courseSources: readonly CourseSource[],
): Promise<ImportResult[]> {
  const uploader = new MediaUploader(dependencies.firestore);
  const limitConcurrency = pLimit(MAX_PARALLEL_IMPORTS);
  return Promise.all(
    courseSources.map((source) => limitConcurrency(() => importCourse(dependencies, source, uploader))),
  );
}
