import { z } from 'zod';

import type { CallableContract } from '@/domain/callable';
import { idSchema } from '@/domain/ids';
import { createOptionalTextSchema } from '@/domain/validation';

export const MAX_REPORT_COMMENT_LENGTH = 1000;
export const MAX_REPORTS_PER_HOUR = 20;
const MAX_REPORTED_REPLY_LENGTH = 20_000;

const reportCategorySchema = z.enum([
  'typo',
  'incorrect',
  'media',
  'offensive',
  'spam',
  'copyright',
  'other',
]);

type ReportCategory = z.infer<typeof reportCategorySchema>;

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('course'), courseId: idSchema }),
  z.object({ kind: z.literal('card'), courseId: idSchema, cardId: idSchema }),
  z.object({
    kind: z.literal('ai_reply'),
    text: z.string().min(1).max(MAX_REPORTED_REPLY_LENGTH),
    threadId: idSchema.optional(),
  }),
]);

export type ReportTarget = Readonly<z.infer<typeof reportTargetSchema>>;

/** The categories that the report form offers for each kind of target. */
export const REPORT_CATEGORIES: Record<ReportTarget['kind'], readonly ReportCategory[]> = {
  card: ['typo', 'incorrect', 'media', 'offensive', 'other'],
  course: ['incorrect', 'offensive', 'spam', 'copyright', 'other'],
  ai_reply: ['incorrect', 'offensive', 'other'],
};

export const reportFormSchema = z
  .object({ category: reportCategorySchema, comment: createOptionalTextSchema(MAX_REPORT_COMMENT_LENGTH) })
  .refine(({ category, comment }) => category !== 'other' || comment !== '', {
    path: ['comment'],
    error: 'required',
  });

export type ReportForm = z.infer<typeof reportFormSchema>;

export const reportContentContract = {
  name: 'reportContent',
  requestSchema: reportFormSchema.safeExtend({ target: reportTargetSchema }),
  responseSchema: z.object({ status: z.enum(['reported', 'rate_limited', 'not_found']) }),
} satisfies CallableContract;
