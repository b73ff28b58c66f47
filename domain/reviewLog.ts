import { z } from 'zod';

import { idSchema } from './ids';
import { DAY_MS, localDateSchema, MAX_TIMESTAMP, MINUTE_MS, timestampSchema } from './localDate';
import { gradeSchema, MAX_INTERVAL_DAYS, scheduleSchema } from './scheduler';

/** A longer time on one card means that the user was away, so the device records this much instead. */
export const MAX_ELAPSED_MS = 2 * MINUTE_MS;

export const reviewLogSchema = z.object({
  id: idSchema,
  /** The card's id. */
  reviewItemId: idSchema,
  courseId: idSchema,
  grade: gradeSchema,
  /** Leaves room for the longest interval, so that the resulting `dueAt` is valid. */
  reviewedAt: timestampSchema.max(MAX_TIMESTAMP - MAX_INTERVAL_DAYS * DAY_MS),
  /** `reviewedAt`, raised above the item's `orderStamp` if another device's clock was ahead. */
  orderStamp: timestampSchema,
  localDate: localDateSchema,
  elapsedMs: z.number().min(0),
  previousSchedule: scheduleSchema.nullable(),
});

export type ReviewLog = Readonly<z.infer<typeof reviewLogSchema>>;
