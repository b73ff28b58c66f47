import { z } from 'zod';

import type { CallableContract } from '@/domain/callable';
import { idSchema } from '@/domain/ids';

import { mediaIdSchema } from './media';

export const CARDS_PER_PAGE = 100;
export const MAX_PAGES_PER_REQUEST = 10;
export const MAX_CATALOG_CARD_COUNT = 10_000;

const servedCardSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  /** The card's index in its course. */
  position: z.int().min(0),
  front: z.string(),
  back: z.string(),
  example: z.string(),
  note: z.string(),
  phoneticReading: z.string().optional(),
  audioId: mediaIdSchema.optional(),
  imageId: mediaIdSchema.optional(),
  videoId: mediaIdSchema.optional(),
  audioUrl: z.string().optional(),
  imageUrl: z.string().optional(),
  videoUrl: z.string().optional(),
});

/** A card with a signed URL for each of its media ids. */
export type ServedCard = Readonly<z.infer<typeof servedCardSchema>>;

/** Fails with `not-found` for an unpublished course, and with `permission-denied` for a locked one. */
export const getCourseCardsContract = {
  name: 'getCourseCards',
  requestSchema: z.object({
    courseId: idSchema,
    /** A page past the last has no cards. */
    pageIndex: z.int().min(0),
    /** How many consecutive pages to return. They share one access check. */
    pageLimit: z.int().min(1).max(MAX_PAGES_PER_REQUEST).default(1),
  }),
  responseSchema: z.object({
    cards: z.array(servedCardSchema),
    version: z.int(),
    pageCount: z.int(),
    cardCount: z.int(),
    /** The estimated size of the whole course. */
    sizeBytes: z.int(),
  }),
} satisfies CallableContract;

/** Signs the images of a course's preview cards, which need no access to the course. */
export const getPreviewImagesContract = {
  name: 'getPreviewImages',
  requestSchema: z.object({ courseId: idSchema }),
  responseSchema: z.object({ imageUrlsById: z.record(z.string(), z.string()) }),
} satisfies CallableContract;

export function getPageIndex(cardIndex: number): number {
  return Math.floor(cardIndex / CARDS_PER_PAGE);
}
