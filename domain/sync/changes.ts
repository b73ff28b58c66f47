import { z } from 'zod';

import { cardTextSchema } from '@/domain/card';
import { courseFieldsSchema } from '@/domain/course';
import { deviceDailyStatsSchema } from '@/domain/dailyStats';
import { idSchema } from '@/domain/ids';
import { timestampSchema } from '@/domain/localDate';
import { reviewProgressSchema } from '@/domain/reviewItem';
import { reviewLogSchema } from '@/domain/reviewLog';
import { scheduleSchema } from '@/domain/scheduler';
import { profileFieldsSchema } from '@/domain/user';

import { enrollmentSchema } from './documents';

const courseEditSchema = z.object({ courseId: idSchema });
const cardEditSchema = z.object({ courseId: idSchema, cardId: idSchema });
const cardFieldsSchema = cardTextSchema.extend({ position: z.int() });

const documentEditSchema = z.discriminatedUnion('type', [
  courseEditSchema.extend({
    type: z.literal('createCourse'),
    fields: courseFieldsSchema,
    createdAt: timestampSchema,
  }),
  courseEditSchema.extend({
    type: z.literal('updateCourse'),
    fields: courseFieldsSchema.extend({ isReversed: z.boolean() }).partial(),
    stamp: timestampSchema,
  }),
  courseEditSchema.extend({ type: z.literal('deleteCourse') }),
  cardEditSchema.extend({
    type: z.literal('createCard'),
    fields: cardFieldsSchema,
    createdAt: timestampSchema,
    importedItem: z.object({ schedule: scheduleSchema.nullable(), isSuspended: z.boolean() }).optional(),
  }),
  cardEditSchema.extend({
    type: z.literal('updateCard'),
    fields: cardFieldsSchema.partial(),
    stamp: timestampSchema,
  }),
  cardEditSchema.extend({ type: z.literal('deleteCard') }),
  cardEditSchema.extend({
    type: z.literal('setSuspension'),
    isSuspended: z.boolean(),
    stamp: timestampSchema,
  }),
]);

/** Carries the whole log, so that the server can void a log that has not arrived yet. */
const undoEditSchema = z.object({ type: z.literal('undoReview'), log: reviewLogSchema });

/** A change that goes to `syncEdits`. */
export const editSchema = z.discriminatedUnion('type', [documentEditSchema, undoEditSchema]);

/** A change of a document that the owner writes to Firestore without a function. */
const directChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('updateProfile'),
    fields: profileFieldsSchema.partial(),
    stamp: timestampSchema,
  }),
  z.object({
    type: z.literal('updateEnrollment'),
    /** The document to patch if the server has none. */
    enrollment: enrollmentSchema,
    fields: enrollmentSchema.pick({ course: true, isActive: true, isReversed: true }).partial(),
    stamp: timestampSchema,
  }),
  z.object({ type: z.literal('updateDailyStats'), stats: deviceDailyStatsSchema }),
]);

/** Anything that the outbox holds. Applying a change twice has the effect of applying it once. */
export const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addReview'), log: reviewLogSchema }),
  // The device keeps no log history, so it remembers the progress to return to.
  undoEditSchema.extend({ previousProgress: reviewProgressSchema }),
  documentEditSchema,
  directChangeSchema,
]);

export type DocumentEdit = z.infer<typeof documentEditSchema>;
export type Edit = z.infer<typeof editSchema>;
export type DirectChange = z.infer<typeof directChangeSchema>;
export type Change = z.infer<typeof changeSchema>;
export type ChangeOfType<Type extends Change['type']> = Extract<Change, { type: Type }>;
