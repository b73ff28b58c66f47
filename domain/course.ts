import { z } from 'zod';

import { idSchema } from './ids';
import { levelSchema } from './level';
import { createOptionalTextSchema, createRequiredTextSchema, languageTagSchema } from './validation';

export const MAX_COURSE_TITLE_LENGTH = 80;
export const MAX_COURSE_DESCRIPTION_LENGTH = 1000;
export const MAX_CARDS_PER_COURSE = 100_000;

export const CARD_KINDS = ['text', 'image', 'video', 'kids'] as const;

export type CardKind = (typeof CARD_KINDS)[number];

/** What the user enters for an own course. */
export const courseFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_COURSE_TITLE_LENGTH),
  description: createOptionalTextSchema(MAX_COURSE_DESCRIPTION_LENGTH),
  /** The user's language: that of each card's back. */
  langFrom: languageTagSchema,
  /** The language being learned: that of each card's front. */
  langTo: languageTagSchema,
});

export type CourseFields = Readonly<z.infer<typeof courseFieldsSchema>>;

/** What a device needs to list, lock and study a course. An enrollment carries a copy. */
export const courseMetadataSchema = courseFieldsSchema.omit({ description: true }).extend({
  id: idSchema,
  level: levelSchema.nullable(),
  series: z.string().max(80).nullable(),
  cardKind: z.enum(CARD_KINDS),
  premium: z.boolean(),
  /** Null for a publisher course. */
  ownerId: z.string().max(128).nullable(),
  version: z.int().min(0),
  cardCount: z.int().min(0),
});

export type CourseMetadata = Readonly<z.infer<typeof courseMetadataSchema>>;

/** An own course or an enrolled catalog course. */
export interface UserCourse extends CourseMetadata {
  readonly kind: 'own' | 'catalog';
  /** Empty for a catalog course. */
  readonly description: string;
  /** Whether the back is the prompt. */
  readonly isReversed: boolean;
  /** When the user created the course or enrolled in it. */
  readonly startedAt: number;
  /** The version whose cards are on this device. Null for an own course and while no card is stored. */
  readonly storedVersion: number | null;
  /** Equals `cardCount` for an own course. */
  readonly storedCardCount: number;
  /** An estimate for the cards' text on this device, without media. */
  readonly storedSizeBytes: number;
}
