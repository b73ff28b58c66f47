import { z } from 'zod';

import type { CallableContract, ResponseOf } from '@/domain/callable';
import { idSchema } from '@/domain/ids';
import { levelSchema } from '@/domain/level';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/user';
import { createRequiredTextSchema } from '@/domain/validation';

import { MAX_CATALOG_CARD_COUNT } from './courseCards';

export const MIN_PUBLISHED_CARD_COUNT = 10;
export const MAX_PUBLICATIONS_PER_DAY = 20;

export function containsEmailAddress(text: string): boolean {
  return /\S@\S/.test(text);
}

/** Returns why a course of `cardCount` cards cannot be published, or null if it can. */
export function checkPublishedCardCount(cardCount: number): 'insufficient_card_count' | 'too_large' | null {
  if (cardCount < MIN_PUBLISHED_CARD_COUNT) return 'insufficient_card_count';
  return cardCount > MAX_CATALOG_CARD_COUNT ? 'too_large' : null;
}

export const publishFormSchema = z.object({
  displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH).refine(
    (displayName) => !containsEmailAddress(displayName),
    'email_address',
  ),
  level: levelSchema,
  hasAcceptedTerms: z.boolean().refine((isAccepted) => isAccepted, 'required'),
});

export type PublishForm = z.infer<typeof publishFormSchema>;

/** `courseId` is the id of the caller's own course, which must be synced. The author's name is the profile's. */
export const publishCourseContract = {
  name: 'publishCourse',
  requestSchema: z.object({ courseId: idSchema, level: levelSchema.nullable().default(null) }),
  responseSchema: z.discriminatedUnion('status', [
    z.object({ status: z.literal('published'), catalogCourseId: idSchema, version: z.int() }),
    z.object({ status: z.literal('objectionable_content'), term: z.string() }),
    z.object({
      status: z.enum([
        'insufficient_card_count',
        'too_large',
        'invalid_author_name',
        'rate_limited',
        'taken_down',
        'not_found',
      ]),
    }),
  ]),
  timeoutMs: 60_000,
} satisfies CallableContract;

export type PublishOutcome = ResponseOf<typeof publishCourseContract>;

export const unpublishCourseContract = {
  name: 'unpublishCourse',
  requestSchema: z.object({ courseId: idSchema }),
  responseSchema: z.object({}),
} satisfies CallableContract;
