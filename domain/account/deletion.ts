import { z } from 'zod';

import type { CallableContract } from '@/domain/callable';
import { idSchema } from '@/domain/ids';
import { MINUTE_MS } from '@/domain/localDate';

export const deleteAccountContract = {
  name: 'deleteAccount',
  timeoutMs: MINUTE_MS,
  requestSchema: z.object({ removesPublishedCourses: z.boolean().default(false) }),
  /** Empty if the account was deleted. */
  responseSchema: z.object({ status: z.literal('reauthentication_required').optional() }),
} satisfies CallableContract;

/** Needs no sign-in, because a device asks after its auth session has ended. */
export const getAccountStatusContract = {
  name: 'getAccountStatus',
  requestSchema: z.object({ userId: idSchema }),
  responseSchema: z.object({ status: z.enum(['active', 'deleted']) }),
} satisfies CallableContract;
