import { z } from 'zod';

import { cardTextSchema } from '@/domain/card';
import { courseFieldsSchema, courseMetadataSchema } from '@/domain/course';
import { idSchema } from '@/domain/ids';
import { timestampSchema } from '@/domain/localDate';
import { DEFAULT_PROFILE_FIELDS, userProfileSchema } from '@/domain/user';

import { fieldStampsSchema } from './fieldPatch';

export const profileDocumentSchema = userProfileSchema.extend({ fieldStamps: fieldStampsSchema });

const ownCourseSchema = courseFieldsSchema.extend({
  id: idSchema,
  isDeleted: z.literal(false),
  isReversed: z.boolean(),
  createdAt: timestampSchema,
  fieldStamps: fieldStampsSchema,
});

const ownCardSchema = cardTextSchema.extend({
  id: idSchema,
  courseId: idSchema,
  isDeleted: z.literal(false),
  position: z.int(),
  updatedAt: timestampSchema,
  fieldStamps: fieldStampsSchema,
});

/** Deletion is final, and a tombstone keeps none of the text. */
const tombstoneSchema = z.object({ id: idSchema, isDeleted: z.literal(true) });

export const courseDocumentSchema = z.discriminatedUnion('isDeleted', [ownCourseSchema, tombstoneSchema]);

export const cardDocumentSchema = z.discriminatedUnion('isDeleted', [
  ownCardSchema,
  tombstoneSchema.extend({ courseId: idSchema }),
]);

/** The document id is `courseId`. */
export const enrollmentSchema = z.object({
  courseId: idSchema,
  startedAt: timestampSchema,
  course: courseMetadataSchema,
  /** False after the user has left the course. */
  isActive: z.boolean(),
  isReversed: z.boolean(),
  fieldStamps: fieldStampsSchema,
});

export type ProfileDocument = Readonly<z.infer<typeof profileDocumentSchema>>;
export type OwnCourse = Readonly<z.infer<typeof ownCourseSchema>>;
export type OwnCard = Readonly<z.infer<typeof ownCardSchema>>;
export type CourseDocument = Readonly<z.infer<typeof courseDocumentSchema>>;
export type CardDocument = Readonly<z.infer<typeof cardDocumentSchema>>;
export type Enrollment = Readonly<z.infer<typeof enrollmentSchema>>;

/** A field that `data` lacks takes its default, so adding a profile field needs no migration. */
export function parseProfileDocument(userId: string, data: object): ProfileDocument {
  const defaults = { ...DEFAULT_PROFILE_FIELDS, introEndsAt: 0, createdAt: 0, fieldStamps: {} };
  return profileDocumentSchema.parse({ ...defaults, ...data, id: userId, authSubject: userId });
}

/**
 * Every transaction that writes a pulled collection reads this document and increments its `revision`. That
 * serialises one user's writes, so `committedAt` grows in commit order and no cursor skips a document. It also
 * lets a pull with nothing new skip its queries.
 */
export function getSyncHeadPath(userId: string): string {
  return `users/${userId}/syncState/head`;
}
