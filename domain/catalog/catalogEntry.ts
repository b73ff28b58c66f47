import { z } from 'zod';

import { courseFieldsSchema, type CourseMetadata, courseMetadataSchema } from '@/domain/course';
import { timestampSchema } from '@/domain/localDate';

import { mediaIdSchema } from './media';

export const PREVIEW_CARD_COUNT = 5;
export const COURSE_ORIGINS = ['publisher', 'user'] as const;

export type CourseOrigin = (typeof COURSE_ORIGINS)[number];

export const previewCardSchema = z.object({
  front: z.string(),
  back: z.string(),
  phoneticReading: z.string().optional(),
  imageId: mediaIdSchema.optional(),
});

export type PreviewCard = Readonly<z.infer<typeof previewCardSchema>>;

/** What the app reads of a published `courses/{id}` document. Only the server writes it. */
export const catalogEntrySchema = courseMetadataSchema.extend({
  description: courseFieldsSchema.shape.description,
  source: z.enum(COURSE_ORIGINS),
  kids: z.boolean(),
  /** The store product that buys this course permanently. */
  productId: z.string().nullable(),
  /** Empty for a publisher course and for an author without a display name. */
  authorName: z.string(),
  credits: z.array(z.string()).readonly(),
  /** Text and media. The size of synthesized audio is an estimate. */
  sizeBytes: z.int().min(0),
  hasAudio: z.boolean(),
  previewCards: z.array(previewCardSchema).readonly(),
  updatedAt: timestampSchema,
});

export type CatalogEntry = Readonly<z.infer<typeof catalogEntrySchema>>;

/** Returns the part of a catalog entry or a user's course that an enrollment stores. */
export function toCourseMetadata(course: CourseMetadata): CourseMetadata {
  return courseMetadataSchema.parse(course);
}
