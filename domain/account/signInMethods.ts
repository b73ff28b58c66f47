import { z } from 'zod';

import type { CallableContract, ResponseOf } from '@/domain/callable';

import { passkeySummarySchema } from './passkeys';

export const getSignInMethodsContract = {
  name: 'getSignInMethods',
  requestSchema: z.object({}),
  responseSchema: z.object({
    email: z.string().nullable(),
    phoneNumber: z.string().nullable(),
    hasPassword: z.boolean(),
    /** The oldest first. */
    passkeys: z.array(passkeySummarySchema),
  }),
} satisfies CallableContract;

export type SignInMethods = Readonly<ResponseOf<typeof getSignInMethodsContract>>;

/** Why the server needs a credential from a signed-in user. Only an e-mailed code resolves `unverified_email`. */
export type ReauthenticationReason = 'reauthentication_required' | 'unverified_email';
