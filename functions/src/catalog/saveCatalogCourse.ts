import type { Transaction } from 'firebase-admin/firestore';

import { type CatalogEntry, PREVIEW_CARD_COUNT, previewCardSchema } from '@/domain/catalog/catalogEntry';
import { createQueryFields } from '@/domain/catalog/catalogQuery';
import { CARDS_PER_PAGE } from '@/domain/catalog/courseCards';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { runUserTransaction } from '@/functions/src/common/runUserTransaction';
import type { ServerDependencies } from '@/functions/src/common/serverDependencies';
import { hashContent } from '@/functions/src/media/mediaIds';

import { getCatalogCollection, listPageReferences, type StoredCard } from './catalogDocuments';

// Firestore allows 1 MiB in a document and 10 MiB in a commit.
export const MAX_PAGE_BYTES = 1_000_000;
export const MAX_COURSE_TEXT_BYTES = 5_000_000;

// Synthesized MP3 at 32 kbit/s, as a linear function of the text's length.
const SPEECH_BASE_BYTES = 1200;
const SPEECH_BYTES_PER_TEXT_BYTE = 130;

/** The fields of an entry that do not derive from its cards. */
type CourseDetails = Omit<
  CatalogEntry,
  'version' | 'cardCount' | 'sizeBytes' | 'hasAudio' | 'previewCards' | 'updatedAt'
>;

interface CourseContent {
  readonly details: CourseDetails;
  readonly cards: readonly StoredCard[];
  /** The total size of the stored files that `cards` refer to. */
  readonly mediaSizeBytes: number;
}

export type SaveOutcome =
  | { readonly status: 'created' | 'updated' | 'unchanged'; readonly version: number }
  | { readonly status: 'too_large' }
  | { readonly status: 'taken_down' };

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function estimateSpeechBytes({ speech }: StoredCard): number {
  return speech ? SPEECH_BASE_BYTES + SPEECH_BYTES_PER_TEXT_BYTE * Buffer.byteLength(speech.text) : 0;
}

/**
 * Publishes the entry and its card pages in one transaction. The version grows only if the cards changed, so
 * a new title or price makes no device download the course again.
 */
export async function saveCatalogCourse(
  { firestore, getTime }: ServerDependencies,
  { details, cards, mediaSizeBytes }: CourseContent,
): Promise<SaveOutcome> {
  const pages = splitIntoChunks(cards, CARDS_PER_PAGE).map((pageCards) => JSON.stringify(pageCards));
  const pageSizes = pages.map((page) => Buffer.byteLength(page));
  const textSizeBytes = sumValues(pageSizes);
  if (textSizeBytes > MAX_COURSE_TEXT_BYTES || Math.max(...pageSizes) > MAX_PAGE_BYTES) {
    return { status: 'too_large' };
  }
  const cardsHash = hashContent(pages.join(''));
  const detailsHash = hashContent(JSON.stringify(details));
  const reference = getCatalogCollection(firestore).doc(details.id);

  async function writeCourse(transaction: Transaction): Promise<SaveOutcome> {
    const previous = (await transaction.get(reference)).data();
    if (previous?.isTakenDown) return { status: 'taken_down' };
    const hasSameCards = previous?.published && previous.cardsHash === cardsHash;
    if (hasSameCards && previous.detailsHash === detailsHash) {
      return { status: 'unchanged', version: previous.version };
    }

    const entry: CatalogEntry = {
      ...details,
      version: (previous?.version ?? 0) + (hasSameCards ? 0 : 1),
      cardCount: cards.length,
      sizeBytes: textSizeBytes + mediaSizeBytes + sumValues(cards.map(estimateSpeechBytes)),
      hasAudio: cards.some((card) => card.audioId ?? card.speech),
      previewCards: cards.slice(0, PREVIEW_CARD_COUNT).map((card) => previewCardSchema.parse(card)),
      updatedAt: getTime(),
    };
    const createdAt = previous?.createdAt ?? entry.updatedAt;
    transaction.set(reference, {
      ...entry,
      ...createQueryFields(entry, createdAt),
      published: true,
      isTakenDown: false,
      pageCount: pages.length,
      createdAt,
      cardsHash,
      detailsHash,
    });

    if (!hasSameCards) {
      if (previous) listPageReferences(firestore, previous).forEach((page) => transaction.delete(page));
      listPageReferences(firestore, { ...entry, pageCount: pages.length }).forEach((page, pageIndex) =>
        transaction.set(page, { cardsJson: pages[pageIndex] }),
      );
    }
    return { status: previous ? 'updated' : 'created', version: entry.version };
  }

  return details.ownerId === null
    ? firestore.runTransaction(writeCourse)
    : runUserTransaction(firestore, details.ownerId, writeCourse);
}
