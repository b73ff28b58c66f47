import { parseDigits } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import type { CallableContract } from '@/domain/callable';
import { emailSchema } from '@/domain/credentials';
import { MINUTE_MS } from '@/domain/localDate';
import { languageTagSchema } from '@/domain/validation';

import { parseMobileNumber } from './phoneNumber';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_DELAY_MS = 30_000;

const MAX_ADDRESS_LENGTH = 254;

const codeChannelSchema = z.enum(['email', 'phone']);

export type CodeChannel = z.infer<typeof codeChannelSchema>;

export interface CodeDestination {
  readonly channel: CodeChannel;
  /** An e-mail address in lower case, or a phone number in E.164 format. */
  readonly address: string;
}

/** `regionCode` applies to a phone number without a calling code. */
export function createDestinationSchema(regionCode?: string): z.ZodType<CodeDestination, CodeDestination> {
  const addressSchema = z.string().max(MAX_ADDRESS_LENGTH);
  return z.discriminatedUnion('channel', [
    z.object({ channel: z.literal('email'), address: addressSchema.toLowerCase().pipe(emailSchema) }),
    z.object({
      channel: z.literal('phone'),
      address: addressSchema
        .transform((text) => parseMobileNumber(text, regionCode))
        .pipe(z.string('invalid_phone_number')),
    }),
  ]);
}

/** Extracts the code from typed or pasted `text`, whose digits may be full-width or Arabic-Indic. */
export function normalizeCode(text: string): string {
  return parseDigits(text).slice(0, CODE_LENGTH);
}

const destinationSchema = createDestinationSchema();
const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

const rateLimitedSchema = z.object({
  status: z.literal('rate_limited'),
  retryAfterMs: z.number().optional(),
});
const codeRefusalSchema = z.union([
  z.object({ status: z.enum(['wrong_code', 'expired_code']) }),
  rateLimitedSchema,
]);
const verifiedSchema = z.object({ status: z.literal('verified'), customToken: z.string() });

export type RateLimited = z.infer<typeof rateLimitedSchema>;
export type CodeRefusal = z.infer<typeof codeRefusalSchema>;

export const sendSignInCodeContract = {
  name: 'sendSignInCode',
  requestSchema: z.object({ destination: destinationSchema, lang: languageTagSchema }),
  responseSchema: z.union([
    z.object({ status: z.literal('sent') }),
    z.object({ status: z.enum(['unsupported_region', 'delivery_failed']) }),
    rateLimitedSchema,
  ]),
} satisfies CallableContract;

export const signInWithCodeContract = {
  name: 'signInWithCode',
  requestSchema: z.object({ destination: destinationSchema, code: codeSchema }),
  responseSchema: z.union([verifiedSchema.extend({ isPasswordRevoked: z.boolean() }), codeRefusalSchema]),
} satisfies CallableContract;

/** Takes no address: the server uses the caller's own, so the token is always for the caller's account. */
export const reauthenticateWithCodeContract = {
  name: 'reauthenticateWithCode',
  requestSchema: z.object({ channel: codeChannelSchema, code: codeSchema }),
  responseSchema: z.union([verifiedSchema, codeRefusalSchema]),
} satisfies CallableContract;
